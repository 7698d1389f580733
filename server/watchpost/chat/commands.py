from collections.abc import Iterator
from uuid import UUID

import click
from cryptography.fernet import InvalidToken
from flask.cli import with_appcontext
from sqlalchemy import select

from watchpost.accounts.models import Company
from watchpost.chat.encryption import create_cipher
from watchpost.chat.models import Message
from watchpost.core.database import cross_company_transaction, write_transaction
from watchpost.core.rows import list_rows

# Short transactions let the running server write in between.
ROTATION_BATCH_SIZE = 500


@click.command("rotate-chat-key")
@with_appcontext
def rotate_chat_key() -> None:
    """Encrypt every message again with the first key of CHAT_KEYS."""
    with cross_company_transaction():
        company_ids = list_rows(select(Company.id))
    outcomes = [is_rotated for row_id in company_ids for is_rotated in _rotate_company(row_id)]
    click.echo(f"Encrypted {outcomes.count(True)} messages with the first key.")
    if not all(outcomes):
        raise click.ClickException(
            f"No key in CHAT_KEYS decrypts {outcomes.count(False)} messages. "
            "Add their key and run the command again."
        )


def _rotate_company(company_id: UUID) -> Iterator[bool]:
    """Yields, for each message, whether one of the keys could decrypt it."""
    last_id = UUID(int=0)
    while True:
        with write_transaction(company_id):
            remaining = select(Message).where(Message.id > last_id).order_by(Message.id)
            messages = list_rows(remaining.limit(ROTATION_BATCH_SIZE).with_for_update())
            outcomes = [_rotate_message(message) for message in messages if message.ciphertext]
        if not messages:
            return
        yield from outcomes
        last_id = messages[-1].id


def _rotate_message(message: Message) -> bool:
    try:
        message.ciphertext = create_cipher().rotate(message.ciphertext or "").decode()
    except InvalidToken:
        return False
    return True
