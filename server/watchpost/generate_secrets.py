"""Prints new secrets in the format of `.env`: `python -m watchpost.generate_secrets`.

It is not a `flask` command, because those need the secrets in order to start.
"""

from secrets import token_urlsafe

from cryptography.fernet import Fernet

if __name__ == "__main__":
    print(f"SECRET_KEY={token_urlsafe(48)}")
    print(f"CHAT_KEYS={Fernet.generate_key().decode()}")
