import logging
from pathlib import Path

import pytest
from cryptography.fernet import Fernet
from sqlalchemy import select

from tests.support.chat import build_message, emit_event, list_texts, open_direct, send_message
from watchpost.chat import commands
from watchpost.core.database import db, get_session
from watchpost.core.models import Base

SECRET_TEXT = "The safe code is 4711-quokka"


@pytest.fixture
def conversation(admin, guard):
    return open_direct(admin, guard)


@pytest.fixture
def config(app):
    return app.extensions["dependencies"].config


@pytest.fixture
def set_keys(config, monkeypatch):
    return lambda *keys: monkeypatch.setattr(config, "chat_keys", ",".join(keys))


def create_key():
    return Fernet.generate_key().decode()


def read_database_content(company):
    """Returns the bytes of SQLite's files, or on PostgreSQL the text of every row."""
    with company.open_transaction():
        if db.engine.dialect.name == "sqlite":
            path = Path(db.engine.url.database)
            return b"".join(file.read_bytes() for file in path.parent.glob(f"{path.name}*"))
        tables = Base.metadata.sorted_tables
        return repr([get_session().execute(select(table)).all() for table in tables]).encode()


def test_database_holds_no_message_text(company, admin, guard, conversation):
    message_id = send_message(admin, conversation, SECRET_TEXT)
    guard.create_row("/message-reports", message_id=message_id, reason="other")

    content = read_database_content(company)

    assert guard.full_name.encode() in content
    assert b"quokka" not in content


def test_logs_and_pushes_hold_no_message_text(admin, guard, conversation, caplog, pushes):
    caplog.set_level(logging.DEBUG)

    send_message(admin, conversation, SECRET_TEXT)
    emit_event(admin, "message:send", build_message(conversation, SECRET_TEXT * 200))
    list_texts(guard, conversation)

    assert "quokka" not in caplog.text + repr(pushes)


def test_old_key_decrypts_until_rotation(admin, conversation, config, set_keys):
    send_message(admin, conversation, SECRET_TEXT)

    set_keys(create_key(), config.chat_keys)

    assert list_texts(admin, conversation) == [SECRET_TEXT]


def test_rotation_makes_old_key_unnecessary(
    app, admin, conversation, config, set_keys, monkeypatch
):
    monkeypatch.setattr(commands, "ROTATION_BATCH_SIZE", 2)
    for text in "abc":
        send_message(admin, conversation, text)
    new_key = create_key()
    set_keys(new_key, config.chat_keys)

    app.test_cli_runner().invoke(args=["rotate-chat-key"], catch_exceptions=False)

    set_keys(new_key)
    assert list_texts(admin, conversation) == ["c", "b", "a"]


def test_rotation_fails_without_old_key(app, admin, conversation, set_keys):
    send_message(admin, conversation)
    set_keys(create_key())

    result = app.test_cli_runner().invoke(args=["rotate-chat-key"])

    assert result.exit_code == 1
    assert "No key in CHAT_KEYS decrypts 1 messages" in result.output


def test_lost_key_leaves_later_messages_readable(admin, conversation, set_keys):
    send_message(admin, conversation, "Old")
    set_keys(create_key())
    send_message(admin, conversation, "New")

    assert list_texts(admin, conversation) == ["New", None]
