import re

from watchpost.core.dependencies import MailError


def find_last_code(app):
    """Returns the code in the link of the most recent mail."""
    message = app.extensions["dependencies"].mailer.messages[-1]
    return re.search(r"\?code=(\w+)", message.text)[1]


def fail_mail_delivery(app, monkeypatch):
    def refuse_message(_message):
        raise MailError("SMTP delivery failed")

    monkeypatch.setattr(app.extensions["dependencies"].mailer, "send", refuse_message)
