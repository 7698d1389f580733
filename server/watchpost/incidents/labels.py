"""Names in the current locale, for notifications and reports."""

from flask_babel import gettext as _

from watchpost.incidents.models import IncidentCategory


def get_category_label(category: IncidentCategory) -> str:
    labels: dict[IncidentCategory, str] = {
        IncidentCategory.THEFT: _("Theft"),
        IncidentCategory.DAMAGE: _("Damage"),
        IncidentCategory.INTRUSION: _("Intrusion"),
        IncidentCategory.FIRE: _("Fire"),
        IncidentCategory.MEDICAL: _("Medical"),
        IncidentCategory.OTHER: _("Other"),
    }
    return labels[category]


def get_severity_label(severity: int) -> str:
    labels: dict[int, str] = {1: _("Low severity"), 2: _("Medium severity"), 3: _("High severity")}
    return labels[severity]
