import socket
import ssl

import pytest
import trustme

from tests.support.local_servers import LOOPBACK, run_smtp_server
from watchpost.core.dependencies import Attachment, MailError, MailMessage
from watchpost.core.mail import SmtpMailer

MESSAGE = MailMessage("jonas@example.com", "Shift", "Your shift has changed.")


@pytest.fixture
def send_mail(app):
    def send_message(port, message=MESSAGE, **settings):
        settings |= {"smtp_host": LOOPBACK, "smtp_port": port}
        credentials = {"smtp_username": "watchpost", "smtp_password": "smtp-secret"}
        config = app.extensions["dependencies"].config.model_copy(update=credentials | settings)
        with app.app_context():
            SmtpMailer(config).send(message)

    return send_message


@pytest.fixture
def authority():
    return trustme.CA()


@pytest.fixture
def untrusted_inbox(authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(LOOPBACK).configure_cert(context)
    with run_smtp_server(tls_context=context) as inbox:
        yield inbox


@pytest.fixture
def inbox(authority, untrusted_inbox, monkeypatch):
    with authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        yield untrusted_inbox


def test_long_line_in_any_script_arrives_intact(send_mail, inbox):
    text = "Łukasz Иван " * 500 + "."

    send_mail(inbox.port, MailMessage(MESSAGE.to, "Report", text))

    assert inbox.messages[0].get_content().rstrip() == text


def test_line_break_in_subject_adds_no_header(send_mail, inbox):
    send_mail(inbox.port, MailMessage(MESSAGE.to, "Süd\r\nBcc: spy@example.com", "Text"))

    assert inbox.messages[0]["Subject"] == "Süd Bcc: spy@example.com"


def test_attachment_arrives_intact(send_mail, inbox):
    attachment = Attachment("Süd report.pdf", "application/pdf", b"%PDF-\xff")

    send_mail(inbox.port, MailMessage(MESSAGE.to, "Report", "Text", [attachment]))

    [part] = inbox.messages[0].iter_attachments()
    assert (part.get_filename(), part.get_content()) == (attachment.file_name, attachment.content)


def test_self_signed_certificate_gets_no_password(send_mail, untrusted_inbox, caplog):
    with pytest.raises(MailError):
        send_mail(untrusted_inbox.port)

    assert (untrusted_inbox.passwords, "CERTIFICATE_VERIFY_FAILED" in caplog.text) == ([], True)


def test_silent_server_times_out(send_mail, caplog):
    with socket.create_server((LOOPBACK, 0)) as listener, pytest.raises(MailError):
        send_mail(listener.getsockname()[1], smtp_timeout_seconds=0.1)

    assert "timed out" in caplog.text
