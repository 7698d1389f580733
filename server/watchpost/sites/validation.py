import re
from collections.abc import Iterable

from flask_babel import gettext as _
from sqlalchemy import select

from watchpost.core.database import get_session
from watchpost.core.errors import RuleError
from watchpost.sites.models import Checkpoint, Site
from watchpost.sites.tags import is_random_uid


class NfcUidChecker:
    """Checks each of `uids` against the stored checkpoints and the UIDs accepted before it."""

    def __init__(self, uids: Iterable[str | None]) -> None:
        statement = (
            select(Checkpoint.nfc_uid, Checkpoint.name, Site.name)
            .join(Site, Site.id == Checkpoint.site_id)
            .where(Checkpoint.nfc_uid.in_({uid for uid in uids if uid}))
        )
        self._owner_names = {
            uid: (name, site_name) for uid, name, site_name in get_session().execute(statement)
        }

    def accept_uid(self, uid: str | None, checkpoint_name: str, site_name: str) -> None:
        self.check_uid(uid)
        self._owner_names[uid] = (checkpoint_name, site_name)

    def check_uid(self, uid: str | None) -> None:
        if uid is None:
            return
        if not re.fullmatch(r"([0-9A-F]{2}){4,10}", uid):
            raise RuleError(
                "invalid_nfc_uid",
                _("This is not the number of an NFC tag."),
                f"nfc_uid={uid!r} is not 4 to 10 hexadecimal bytes",
                field="nfc_uid",
            )
        if is_random_uid(uid):
            raise RuleError(
                "random_nfc_uid",
                _("This tag changes its number on every read. Use another tag or a QR code."),
                f"nfc_uid={uid} is a random UID",
                field="nfc_uid",
            )
        if uid in self._owner_names:
            name, site_name = self._owner_names[uid]
            raise RuleError(
                "nfc_uid_taken",
                _("This tag already belongs to %(name)s at %(site)s.", name=name, site=site_name),
                f"nfc_uid={uid} belongs to another checkpoint",
                field="nfc_uid",
            )
