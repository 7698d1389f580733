import logging

from cryptography.fernet import Fernet, InvalidToken, MultiFernet

from watchpost.chat.models import Message
from watchpost.core.dependencies import get_config

logger = logging.getLogger(__name__)


def create_cipher() -> MultiFernet:
    """The first of `CHAT_KEYS` encrypts, and any of them decrypts."""
    return MultiFernet([Fernet(key.strip()) for key in get_config().chat_keys.split(",")])


def encrypt_text(text: str) -> str:
    return create_cipher().encrypt(text.encode()).decode()


def decrypt_message(message: Message) -> str | None:
    """Returns None if the message was removed, or if its key is no longer configured."""
    if message.ciphertext is None:
        return None
    try:
        return create_cipher().decrypt(message.ciphertext).decode()
    except InvalidToken:
        logger.error("No key in CHAT_KEYS decrypts message_id=%s", message.id)
        return None
