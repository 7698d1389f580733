from base64 import b64encode
from functools import cache
from hashlib import sha256
from unicodedata import normalize

import bcrypt

from watchpost.core.dependencies import get_config
from watchpost.core.tasks import run_in_thread


def hash_password(password: str) -> str:
    salt = bcrypt.gensalt(get_config().bcrypt_rounds)
    return run_in_thread(lambda: bcrypt.hashpw(_prehash_password(password), salt)).decode()


def verify_password(password: str, password_hash: str | None) -> bool:
    """Takes as long without a hash as with one, so timing does not reveal an account."""
    compared_hash = (password_hash or _get_placeholder_hash()).encode()
    is_match = run_in_thread(lambda: bcrypt.checkpw(_prehash_password(password), compared_hash))
    return is_match and password_hash is not None


def _prehash_password(password: str) -> bytes:
    # bcrypt refuses more than 72 bytes, and keyboards differ in how they compose accents.
    return b64encode(sha256(normalize("NFKC", password).encode()).digest())


@cache
def _get_placeholder_hash() -> str:
    return hash_password("")
