from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from flask import current_app

from watchpost.core.database import db


def is_schema_current() -> bool:
    scripts = ScriptDirectory(current_app.extensions["migrate"].directory)
    with db.engine.connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    return revision == scripts.get_current_head()
