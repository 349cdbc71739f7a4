from dev.server.console_mailer import ConsoleMailer
from milkslate.mail import Mail


def test_subject_is_printed(capsys):
    ConsoleMailer(output_directory=None).send_mail(Mail("home@example.com", "481906", "Body"))

    assert capsys.readouterr().out == "Mail to home@example.com: 481906\n"


def test_file_holds_the_last_mail_of_an_address(tmp_path):
    mailer = ConsoleMailer(tmp_path)

    mailer.send_mail(Mail("home@example.com", "First", "Body"))
    mailer.send_mail(Mail("home@example.com", "Second", "Body"))

    assert (tmp_path / "home@example.com.txt").read_text() == "Second\n\nBody"


def test_slash_in_an_address_is_escaped(tmp_path):
    ConsoleMailer(tmp_path).send_mail(Mail("a/b@example.com", "Subject", "Body"))

    assert [path.name for path in tmp_path.iterdir()] == ["a%2Fb@example.com.txt"]
