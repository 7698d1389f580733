from importlib import import_module
from pathlib import Path
from types import ModuleType

_PACKAGE_DIRECTORY = Path(__file__).parent.parent


def import_domain_modules(suffix: str) -> list[ModuleType]:
    """Imports each `watchpost/<domain>/*<suffix>.py`, such as `routes` and `client_routes`."""
    return [
        import_module(f"watchpost.{path.parent.name}.{path.stem}")
        for path in sorted(_PACKAGE_DIRECTORY.glob(f"*/*{suffix}.py"))
        if path.parent.name not in ("core", "workflows")
    ]
