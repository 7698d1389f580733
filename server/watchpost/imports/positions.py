import re

from flask_babel import gettext as _

from watchpost.imports.rows import ImportRow

# No coordinate reaches 1,000, so a single point or comma is always the decimal separator.
_COORDINATE = re.compile(r"([+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:[eE][+-]?\d+)?)\s*°?", re.ASCII)


def parse_position(row: ImportRow) -> dict[str, float]:
    """Returns `lat` and `lng` where they are readable, and adds a problem where they are not."""
    position = {}
    for key, text in row.get_cells("lat", "lng").items():
        if match := _COORDINATE.fullmatch(text.replace("\N{MINUS SIGN}", "-")):
            position[key] = float(match[1].replace(",", "."))
        else:
            message = _("Write decimal degrees with one point or comma, such as 53.5352.")
            row.add_problem("invalid_number", message, key)
    return position
