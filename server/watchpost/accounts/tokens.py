import time
from dataclasses import dataclass
from functools import lru_cache
from typing import Literal
from uuid import UUID

from flask_babel import gettext as _
from flask_jwt_extended import create_access_token, create_refresh_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from watchpost.accounts.models import Device, User
from watchpost.accounts.schemas import TokenPair
from watchpost.core.dependencies import get_config
from watchpost.core.errors import AuthenticationError

TokenType = Literal["access", "refresh"]


class InvalidTokenError(AuthenticationError):
    def __init__(self, detail: str) -> None:
        super().__init__("invalid_token", _("Please sign in again."), detail)


@dataclass(frozen=True)
class TokenClaims:
    token_id: UUID
    company_id: UUID
    device_id: UUID
    expires_at_seconds: float

    @property
    def is_expired(self) -> bool:
        return self.expires_at_seconds <= time.time()


def create_token_pair(user: User, device: Device) -> TokenPair:
    claims = {"role": user.role, "company_id": str(user.company_id), "device_id": str(device.id)}
    refresh_claims = claims | {"jti": str(device.refresh_token_id)}
    return TokenPair(
        access_token=create_access_token(str(user.id), additional_claims=claims),
        refresh_token=create_refresh_token(str(user.id), additional_claims=refresh_claims),
    )


def verify_token(token: str, expected_type: TokenType) -> TokenClaims:
    claims = _decode_claims(token, expected_type, get_config().secret_key)
    if claims.is_expired:
        raise InvalidTokenError(f"The token expired at exp={claims.expires_at_seconds}")
    return claims


# A phone sends one token many times, and checking its signature costs as much as a query.
@lru_cache(maxsize=10_000)
def _decode_claims(token: str, expected_type: TokenType, _secret_key: str) -> TokenClaims:
    try:
        claims = decode_token(token)
    except (JWTExtendedException, PyJWTError, UnicodeError) as error:
        raise InvalidTokenError(f"The token failed with {type(error).__name__}") from error
    if claims["type"] != expected_type:
        raise InvalidTokenError(f"The token has type={claims['type']}, expected {expected_type}")
    return TokenClaims(
        UUID(claims["jti"]), UUID(claims["company_id"]), UUID(claims["device_id"]), claims["exp"]
    )
