import re
from contextlib import contextmanager

from flask.testing import FlaskClient

from milkslate import create_app
from milkslate.database import db
from milkslate.dependencies import get_mailer
from tests.helpers.contract import validate_response

EMAIL = "home@example.com"
PASSWORD = "correct horse battery"
# A generated code has only digits, so this value never matches by chance.
WRONG_CODE = "00000x"


class RecordingMailer:
    def __init__(self):
        self.mails = []

    def send_mail(self, mail):
        self.mails.append(mail)


class ApiClient(FlaskClient):
    """Validates every response against openapi.yaml."""

    token = None
    user_id = None

    def open(self, *args, **kwargs):
        response = super().open(*args, **kwargs)
        request = response.request
        if request.method != "OPTIONS" and response.content_encoding is None:
            validate_response(request.method, request.path, response)
        return response

    def get_last_mail(self):
        with self.application.app_context():
            return get_mailer().mails[-1]

    def post_code(self, email=EMAIL):
        return self.post("/auth/code", json={"email": email})

    def request_code(self, email=EMAIL):
        assert self.post_code(email).status_code == 204
        return extract_code(self.get_last_mail().body)

    def post_verify(self, code, email=EMAIL):
        return self.post("/auth/verify", json={"email": email, "code": code})

    def post_signup(self, code, password=PASSWORD):
        return self.post("/auth/signup", json={"email": EMAIL, "code": code, "password": password})

    def post_password(self, password=PASSWORD, email=EMAIL):
        return self.post("/auth/password", json={"email": email, "password": password})

    def set_token(self, token):
        self.token = token
        self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"

    def sign_in(self, email=EMAIL):
        auth_session = self.post_verify(self.request_code(email), email).json
        self.user_id = auth_session["user"]["id"]
        self.set_token(auth_session["token"])

    def delete_record(self, path, updated_at):
        return self.delete(path, query_string={"updatedAt": updated_at})

    def pull_page(self, since=None):
        response = self.get("/sync", query_string={"since": since})
        assert response.status_code == 200
        return response.json

    def pull_changes(self, since=None):
        return self.pull_page(since)["changes"]


@contextmanager
def open_app(config, mailer=None):
    app = create_app(config, mailer or RecordingMailer())
    app.test_client_class = ApiClient
    try:
        yield app
    finally:
        with app.app_context():
            db.engine.dispose()


def extract_code(mail_body):
    return re.search(r"\b\d{6}\b", mail_body).group()


def get_error(response):
    return response.status_code, response.json["code"]
