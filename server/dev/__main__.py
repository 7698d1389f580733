"""Starts the in-memory server: `python -m dev --port N`."""

from gevent import monkey

monkey.patch_all()

from dev.server import run_server  # noqa: E402

run_server()
