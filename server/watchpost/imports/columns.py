"""The words of the file format. They are not in the message catalogs, because a saved file must
stay readable when a translation changes.
"""

from dataclasses import dataclass

from flask_babel import get_locale

from watchpost.accounts.models import Role
from watchpost.core.languages import Language
from watchpost.imports.schemas import ImportKind
from watchpost.imports.text import normalize_keyword


@dataclass(frozen=True)
class Term:
    english: str
    german: str
    spanish: str
    aliases: str = ""
    """Further spellings that are read but never written, separated by commas."""

    def get_label(self) -> str:
        labels = {Language.GERMAN: self.german, Language.SPANISH: self.spanish}
        return labels.get(Language(str(get_locale())), self.english)

    def list_keywords(self) -> list[str]:
        spellings = [self.english, self.german, self.spanish, *self.aliases.split(",")]
        return [normalize_keyword(spelling) for spelling in spellings if spelling]


@dataclass(frozen=True)
class Layout:
    """A column's key is the name of the schema field that it fills, where there is one."""

    title: Term
    columns: dict[str, Term]
    required_keys: tuple[str, ...]
    input_only_keys: tuple[str, ...] = ()

    def list_headers(self) -> list[str]:
        return [
            term.get_label()
            for key, term in self.columns.items()
            if key not in self.input_only_keys
        ]


def index_terms(terms: dict[str, Term]) -> dict[str, str]:
    """Returns the key of each term by each of its keywords."""
    return {keyword: key for key, term in terms.items() for keyword in term.list_keywords()}


ROLE_TERMS: dict[str, Term] = {
    Role.GUARD: Term(
        "Guard", "Wachkraft", "Vigilante", "Security guard,Officer,Wachmann,Wachfrau,Guardia"
    ),
    Role.SUPERVISOR: Term(
        "Supervisor", "Einsatzleitung", "Supervisor", "Einsatzleiter,Einsatzleiterin,Supervisora"
    ),
    Role.ADMIN: Term("Admin", "Admin", "Administrador", "Administrator,Administradora"),
}

_EMAIL_ALIASES = "Email address,Mail,E-Mail-Adresse,Correo"
_SITE_ALIASES = "Site name,Location,Objektname,Standort,Einsatzort,Sitio,Nombre del centro"
_CLIENT = Term("Client", "Kunde", "Cliente", "Client name,Customer,Kundenname,Auftraggeber")
_SITE = Term("Site", "Objekt", "Centro", _SITE_ALIASES)
_LATITUDE = Term("Latitude", "Breitengrad", "Latitud", "Lat,Breite")
_LONGITUDE = Term("Longitude", "Längengrad", "Longitud", "Lng,Lon,Long,Länge,Laengengrad")

_STAFF_COLUMNS = {
    "first_name": Term("First name", "Vorname", "Nombre de pila", "Given name"),
    "full_name": Term(
        "Name", "Name", "Nombre", "Full name,Employee,Mitarbeiter,Nombre completo,Empleado"
    ),
    "last_name": Term("Last name", "Nachname", "Apellidos", "Surname,Familienname,Apellido"),
    "email": Term("E-mail", "E-Mail", "Correo electrónico", _EMAIL_ALIASES),
    "role": Term("Role", "Rolle", "Rol", "Funktion,Función"),
    "phone": Term(
        "Phone", "Telefon", "Teléfono", "Phone number,Mobile,Tel,Telefonnummer,Handy,Mobil,Móvil"
    ),
    "employee_number": Term(
        "Employee number",
        "Personalnummer",
        "Número de empleado",
        "Employee no,Employee ID,Staff number,Personalnr,Pers.-Nr.,N.º de empleado",
    ),
}
_SITE_COLUMNS = {
    "client_id": _CLIENT,
    "contact_email": Term(
        "Client e-mail",
        "E-Mail des Kunden",
        "Correo del cliente",
        f"Contact e-mail,Kunden-E-Mail,E-mail,Correo electrónico,{_EMAIL_ALIASES}",
    ),
    "name": Term("Site", "Objekt", "Centro", f"Name,Nombre,{_SITE_ALIASES}"),
    "address": Term("Address", "Adresse", "Dirección", "Anschrift"),
    "lat": _LATITUDE,
    "lng": _LONGITUDE,
}
_CHECKPOINT_COLUMNS = {
    "client_id": _CLIENT,
    "site_id": _SITE,
    "name": Term("Checkpoint", "Kontrollpunkt", "Punto de control", "Checkpoint name,Name,Nombre"),
    "lat": _LATITUDE,
    "lng": _LONGITUDE,
    "instruction": Term("Instruction", "Anweisung", "Instrucción", "Instructions,Instrucciones"),
    "nfc_uid": Term("NFC tag", "NFC-Tag", "Etiqueta NFC", "NFC,NFC UID,UID"),
}
_SHIFT_COLUMNS = {
    "client_id": _CLIENT,
    "site_id": _SITE,
    "date": Term("Date", "Datum", "Fecha", "Start date,Shift date,Startdatum"),
    "start_at": Term("Start", "Beginn", "Inicio", "Start time,Start at,From,Von,Anfang,Desde"),
    "end_at": Term("End", "Ende", "Fin", "End time,End at,To,Until,Bis,Hasta"),
    "guard_id": Term(
        "Guard", "Wachkraft", "Vigilante", "Guard name,Employee,Mitarbeiter,Empleado,Name,Nombre"
    ),
    "route_id": Term("Route", "Route", "Ruta", "Rundgang,Ronda"),
    "notes": Term("Notes", "Notizen", "Notas", "Note,Comment,Notiz,Bemerkung,Observaciones"),
}

LAYOUTS = {
    ImportKind.STAFF: Layout(
        Term("Staff", "Personal", "Personal"),
        _STAFF_COLUMNS,
        required_keys=("email",),
        input_only_keys=("first_name", "last_name"),
    ),
    ImportKind.SITES: Layout(
        Term("Sites", "Objekte", "Centros"),
        _SITE_COLUMNS,
        required_keys=("client_id", "name", "address", "lat", "lng"),
    ),
    ImportKind.CHECKPOINTS: Layout(
        Term("Checkpoints", "Kontrollpunkte", "Puntos de control"),
        _CHECKPOINT_COLUMNS,
        required_keys=("site_id", "name"),
    ),
    ImportKind.SHIFTS: Layout(
        Term("Shifts", "Schichten", "Turnos"),
        _SHIFT_COLUMNS,
        required_keys=("site_id", "start_at", "end_at"),
    ),
}
