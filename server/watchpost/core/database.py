"""The engine and the transactions. Every query runs inside one of the transactions below."""

import logging
import sqlite3
import threading
from collections.abc import Callable, Iterator
from contextlib import AbstractContextManager, ExitStack, contextmanager
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from flask import Flask, current_app, g
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import QueuePool, event, make_url
from sqlalchemy.orm import Session

_WRITE_LOCK_TIMEOUT_SECONDS = 30

logger = logging.getLogger(__name__)

db = SQLAlchemy(session_options={"expire_on_commit": False})


@dataclass
class Transaction:
    session: Session
    company_id: UUID | None
    """None in a transaction that spans all companies."""
    rows: list[object] = field(default_factory=list)
    after_commit_callbacks: list[Callable[[], object]] = field(default_factory=list)


def init_database(app: Flask, database_url: str) -> None:
    url = make_url(database_url)
    is_sqlite = url.get_backend_name() == "sqlite"
    # Bound parameters hold positions and message text, so they stay out of logged errors.
    engine_options: dict[str, Any] = {"hide_parameters": True}
    # The default of 500 is below the number of distinct statements, and a miss recompiles.
    engine_options["query_cache_size"] = 2_000
    if not is_sqlite:
        url = url.set(drivername="postgresql+psycopg")
        engine_options |= {"pool_pre_ping": True, "pool_size": 10}
    elif url.query.get("mode") == "memory":
        # Each connection to an in-memory database has its own data, so all requests share one.
        engine_options |= {"poolclass": QueuePool, "pool_size": 1, "max_overflow": 0}
        engine_options["connect_args"] = {"check_same_thread": False}

    app.config.update(SQLALCHEMY_DATABASE_URI=url, SQLALCHEMY_ENGINE_OPTIONS=engine_options)
    db.init_app(app)
    if is_sqlite:
        # SQLite's busy handler blocks the whole process, so greenlets queue on this lock instead.
        app.extensions["sqlite_write_lock"] = threading.Lock()
        with app.app_context():
            event.listen(db.engine, "connect", _configure_sqlite_connection)


@event.listens_for(db.session, "loaded_as_persistent")
@event.listens_for(db.session, "pending_to_persistent")
def _retain_row(_session: Session, row: object) -> None:
    # The identity map is weak. With this reference, `get_row` reads a row once per transaction.
    get_transaction().rows.append(row)


def _configure_sqlite_connection(connection: sqlite3.Connection, _record: object) -> None:
    # `_run_transaction` issues BEGIN itself.
    connection.isolation_level = None
    for pragma in ("busy_timeout=10000", "journal_mode=WAL", "synchronous=FULL", "foreign_keys=ON"):
        connection.execute(f"PRAGMA {pragma}")


def read_transaction(company_id: UUID) -> AbstractContextManager[None]:
    return _run_transaction(company_id, is_write=False)


def write_transaction(company_id: UUID) -> AbstractContextManager[None]:
    return _run_transaction(company_id, is_write=True)


def cross_company_transaction(*, is_write: bool = False) -> AbstractContextManager[None]:
    """Opts out of company scoping. Only for sign-in and for finding the work of a job."""
    return _run_transaction(None, is_write=is_write)


@contextmanager
def _run_transaction(company_id: UUID | None, *, is_write: bool) -> Iterator[None]:
    if "transaction" in g:
        raise RuntimeError("Transactions cannot be nested")

    transaction = Transaction(db.session(), company_id)
    sqlite_write_lock = current_app.extensions.get("sqlite_write_lock")
    with ExitStack() as cleanup:
        if sqlite_write_lock and is_write:
            if not sqlite_write_lock.acquire(timeout=_WRITE_LOCK_TIMEOUT_SECONDS):
                raise TimeoutError(f"The write lock was held for {_WRITE_LOCK_TIMEOUT_SECONDS} s")
            cleanup.callback(sqlite_write_lock.release)
        g.transaction = transaction
        cleanup.callback(g.pop, "transaction")
        cleanup.callback(transaction.session.close)
        if sqlite_write_lock:
            begin_statement = "BEGIN IMMEDIATE" if is_write else "BEGIN"
            transaction.session.connection().connection.execute(begin_statement)
        yield
        if is_write:
            transaction.session.commit()

    for callback in transaction.after_commit_callbacks:
        try:
            callback()
        except Exception:
            # The write is durable, so the caller must not see a failure.
            logger.exception("After-commit callback failed")


def get_transaction() -> Transaction:
    transaction: Transaction | None = g.get("transaction")
    if transaction is None:
        raise RuntimeError("A query needs an open transaction that names its company")
    return transaction


def get_session() -> Session:
    return get_transaction().session


def get_company_id() -> UUID:
    company_id = get_transaction().company_id
    if company_id is None:
        raise RuntimeError("A cross-company transaction has no company_id")
    return company_id


def run_after_commit(callback: Callable[[], object]) -> None:
    """Runs `callback` once the connection and the write lock are released."""
    get_transaction().after_commit_callbacks.append(callback)
