import re

from watchpost.sites.models import ScanMethod

_ISO_15693_PREFIX = "E0"
_ISO_15693_BYTE_COUNT = 8


def normalize_nfc_uid(uid: str) -> str:
    """Returns uppercase hexadecimal with no separators, in one byte order for both platforms."""
    digits = re.sub(r"[\s:-]", "", uid).upper()
    byte_values = re.findall("..", digits)
    if len(digits) != 2 * _ISO_15693_BYTE_COUNT:
        return digits
    # Android reports an ISO 15693 UID in the reverse byte order of iOS.
    byte_orders = (digits, "".join(reversed(byte_values)))
    return min((uid for uid in byte_orders if uid.startswith(_ISO_15693_PREFIX)), default=digits)


def normalize_tag_value(method: ScanMethod, value: str) -> str:
    return normalize_nfc_uid(value) if method == ScanMethod.NFC else value.strip()


def is_random_uid(normalized_uid: str) -> bool:
    """ISO 14443 reserves 4-byte UIDs that start with 08 for tags that change it on each read."""
    return len(normalized_uid) == 8 and normalized_uid.startswith("08")
