from pathlib import Path
from urllib.parse import quote
from uuid import uuid4

from milkslate.mail import Mail


class ConsoleMailer:
    """Prints each mail and, given `output_directory`, keeps each address's last one there."""

    def __init__(self, output_directory: Path | None) -> None:
        self._output_directory = output_directory

    def send_mail(self, mail: Mail) -> None:
        print(f"Mail to {mail.recipient}: {mail.subject}", flush=True)
        if self._output_directory is not None:
            _write_mail(self._output_directory, mail)


def _write_mail(output_directory: Path, mail: Mail) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    # A valid address can contain "/".
    file_name = quote(f"{mail.recipient}.txt", safe="@+")
    # Renaming is atomic, so a test that polls the file never reads half a mail.
    temporary_path = output_directory / f"{uuid4()}.tmp"
    temporary_path.write_text(f"{mail.subject}\n\n{mail.body}", encoding="utf-8")
    temporary_path.replace(output_directory / file_name)
