"""The production entry point: `app` for the `flask` command, `proxied_app` for gunicorn."""

import os

from dotenv import load_dotenv
from werkzeug.middleware.proxy_fix import ProxyFix

from milkslate import create_app
from milkslate.config import load_config, load_smtp_config
from milkslate.mail import SmtpMailer

load_dotenv()
config = load_config(os.environ)
app = create_app(config, SmtpMailer(load_smtp_config(os.environ)))
proxied_app = ProxyFix(app, x_for=config.trusted_proxy_count, x_proto=0)
