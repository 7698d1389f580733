from functools import cache

from flask_babel import gettext as _

from watchpost.core.discovery import import_domain_modules
from watchpost.core.errors import RuleError
from watchpost.core.field_items import ItemType


@cache
def get_item_types() -> dict[str, ItemType]:
    modules = import_domain_modules("sync_items")
    return {item_type.name: item_type for module in modules for item_type in module.ITEM_TYPES}


def get_item_type(name: str) -> ItemType:
    if name not in get_item_types():
        raise RuleError(
            "unknown_item_type",
            _("The server does not know this kind of record."),
            f"type={name!r} is not one of {sorted(get_item_types())}",
        )
    return get_item_types()[name]
