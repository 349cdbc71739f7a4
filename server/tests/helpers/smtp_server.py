"""An SMTP server on the loopback interface, with STARTTLS and selectable faults."""

import base64
import email
import email.policy
import socketserver
import ssl
import subprocess
import threading
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from enum import Enum, auto
from pathlib import Path

from support.http_client import LOOPBACK_HOST


@dataclass(frozen=True)
class Certificate:
    path: Path
    key_path: Path


class SmtpFault(Enum):
    NO_GREETING = auto()
    NO_STARTTLS = auto()
    REJECTED_MESSAGE = auto()


class SmtpHandler(socketserver.BaseRequestHandler):
    def handle(self):
        if self.server.fault is SmtpFault.NO_GREETING:
            self.request.recv(1)
            return
        self.request.sendall(b"220 ready\r\n")
        # A client that refuses the certificate aborts the handshake.
        with suppress(ssl.SSLError, ConnectionError):
            if self.answer_commands(self.request) == b"STARTTLS":
                with self.server.tls_context.wrap_socket(self.request, server_side=True) as tls:
                    self.answer_commands(tls)

    def answer_commands(self, connection):
        """Answer until STARTTLS or the end of the stream, and return the last verb."""
        verb = None
        with connection.makefile("rb") as reader:
            while verb != b"STARTTLS" and (line := reader.readline()):
                verb, *arguments = line.split()
                reply = self.answer_command(verb.upper(), arguments, connection, reader)
                connection.sendall(reply + b"\r\n")
        return verb

    def answer_command(self, verb, arguments, connection, reader):
        match verb:
            case b"EHLO" if self.server.fault is SmtpFault.NO_STARTTLS:
                return b"250-localhost\r\n250 AUTH PLAIN"
            case b"EHLO":
                return b"250-localhost\r\n250-STARTTLS\r\n250 AUTH PLAIN"
            case b"STARTTLS":
                return b"220 ready"
            case b"AUTH":
                _, username, password = base64.b64decode(arguments[1]).decode().split("\0")
                self.server.logins.append((username, password))
                return b"235 authenticated"
            case b"DATA":
                connection.sendall(b"354 continue\r\n")
                return self.receive_message(reader)
            case b"QUIT":
                return b"221 closing"
            case _:
                return b"250 ok"

    def receive_message(self, reader):
        content = b"".join(iter(reader.readline, b".\r\n"))
        message = email.message_from_bytes(content, policy=email.policy.default)
        self.server.messages.append(message)
        if self.server.fault is SmtpFault.REJECTED_MESSAGE:
            return f"554 rejected: {message['Subject']}".encode()
        return b"250 accepted"


def create_certificate(output_directory):
    """Return a new self-signed certificate for the loopback address."""
    certificate = Certificate(output_directory / "certificate.pem", output_directory / "key.pem")
    command = ["openssl", "req", "-x509", "-newkey", "rsa:2048", "-nodes", "-subj", "/CN=localhost"]
    command += ["-addext", f"subjectAltName=IP:{LOOPBACK_HOST}"]
    command += ["-out", certificate.path, "-keyout", certificate.key_path]
    subprocess.run(command, check=True, capture_output=True)
    return certificate


@contextmanager
def run_smtp_server(certificate):
    with socketserver.ThreadingTCPServer((LOOPBACK_HOST, 0), SmtpHandler) as server:
        server.port = server.server_address[1]
        server.fault, server.messages, server.logins = None, [], []
        server.tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        server.tls_context.load_cert_chain(certificate.path, certificate.key_path)
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()
