import logging
import smtplib
import ssl
from email import charset
from email.utils import formataddr

from flask_mail import Connection, Mail, Message

from watchpost.config import Config
from watchpost.core.dependencies import MailError, MailMessage

logger = logging.getLogger(__name__)

# Flask-Mail registers UTF-8 with no body encoding, and SMTP servers refuse its long lines.
charset.add_charset("utf-8", charset.SHORTEST, charset.QP, "utf-8")


class _VerifiedConnection(Connection):
    """Flask-Mail's own connection verifies no certificate and has no timeout."""

    def __init__(self, config: Config, tls_context: ssl.SSLContext) -> None:
        super().__init__(Mail().init_mail({}))  # type: ignore[arg-type]
        self._config = config
        self._tls_context = tls_context

    def configure_host(self) -> smtplib.SMTP:
        config, context = self._config, self._tls_context
        address = (config.smtp_host, config.smtp_port)
        host: smtplib.SMTP
        if config.smtp_security == "tls":
            host = smtplib.SMTP_SSL(*address, timeout=config.smtp_timeout_seconds, context=context)
        else:
            host = smtplib.SMTP(*address, timeout=config.smtp_timeout_seconds)
        if config.smtp_security == "starttls":
            host.starttls(context=context)
        if config.smtp_username and config.smtp_password:
            host.login(config.smtp_username, config.smtp_password)
        return host


class SmtpMailer:
    def __init__(self, config: Config) -> None:
        self._config = config
        # Created once, because loading the root certificates blocks every other request.
        self._tls_context = ssl.create_default_context()

    def send(self, message: MailMessage) -> None:
        try:
            with _VerifiedConnection(self._config, self._tls_context) as connection:
                connection.send(self._build_message(message))
        except OSError as error:
            logger.error("SMTP delivery through host=%s failed: %r", self._config.smtp_host, error)
            raise MailError(f"SMTP delivery failed with {type(error).__name__}") from error

    def _build_message(self, message: MailMessage) -> Message:
        smtp_message = Message(
            subject=" ".join(message.subject.split()),
            sender=formataddr(("Watchpost", self._config.mail_sender)),
            recipients=[message.to],
            body=message.text,
        )
        for attachment in message.attachments:
            smtp_message.attach(attachment.file_name, attachment.content_type, attachment.content)
        return smtp_message
