"""Typed access to the objects passed to `create_app`."""

from flask import Flask, current_app

from milkslate.config import Config
from milkslate.mail import Mailer

_CONFIG_KEY = "milkslate.config"
_MAILER_KEY = "milkslate.mailer"


def register_dependencies(app: Flask, config: Config, mailer: Mailer) -> None:
    app.extensions[_CONFIG_KEY] = config
    app.extensions[_MAILER_KEY] = mailer


def get_config() -> Config:
    config: Config = current_app.extensions[_CONFIG_KEY]
    return config


def get_mailer() -> Mailer:
    mailer: Mailer = current_app.extensions[_MAILER_KEY]
    return mailer
