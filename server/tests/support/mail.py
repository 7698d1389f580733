import re


def find_last_code(app):
    """Returns the code in the link of the most recent mail."""
    message = app.extensions["dependencies"].mailer.messages[-1]
    return re.search(r"\?code=(\w+)", message.text)[1]
