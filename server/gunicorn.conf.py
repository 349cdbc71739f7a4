"""Production settings. Command-line options such as --bind and --workers override them."""

wsgi_app = "milkslate.wsgi:proxied_app"

# A reverse proxy on the same host terminates TLS.
bind = "127.0.0.1:8000"

workers = 4
# Threads keep a worker available while a request waits for PostgreSQL or SMTP.
threads = 4

accesslog = "-"
control_socket_disable = True
