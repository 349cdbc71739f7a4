"""Production settings. Command-line options such as --bind and --workers override them."""

wsgi_app = "milkslate.wsgi:proxied_app"

# A reverse proxy on the same host terminates TLS and keeps the access log.
bind = "127.0.0.1:8000"

workers = 4
# Threads keep a worker available while a request waits for PostgreSQL or SMTP.
threads = 4

# Workers share the loaded code. This is safe because `create_app` opens no database connection.
preload_app = True

control_socket_disable = True
