"""Normal forms under which two spellings of a word or a name compare equal."""

import re
import unicodedata

_MAX_QUOTED_LENGTH = 60
# Text that is copied from a phone's contacts or a web page carries these.
_INVISIBLE_CHARACTERS = " \u200b\u200e\u200f\u202a\u202c\u202d\ufeff"


def trim_text(text: str) -> str:
    return text.strip().strip(_INVISIBLE_CHARACTERS)


def join_lines(text: str) -> str:
    """Replaces line breaks, tabs and no-break spaces with plain spaces."""
    return text if text.isprintable() else " ".join(text.split())


def fold_text(text: str) -> str:
    """Removes letter case, accents and repeated spaces."""
    decomposed = unicodedata.normalize("NFKD", " ".join(text.casefold().split()))
    return re.sub(r"[\u0300-\u036f]", "", decomposed)


def normalize_keyword(text: str) -> str:
    """Also removes punctuation and remarks in brackets, so `E-Mail (work)*` is `email`."""
    return re.sub(r"\([^()]*\)|[\W_]", "", fold_text(text))


def normalize_name(name: str) -> str:
    """Keeps accents, because Muller and Müller are different people."""
    return " ".join(unicodedata.normalize("NFC", name).casefold().split())


def shorten_text(text: str) -> str:
    return text if len(text) <= _MAX_QUOTED_LENGTH else f"{text[:_MAX_QUOTED_LENGTH]}…"
