import logging
import signal
import socket
from pathlib import Path
from tempfile import TemporaryDirectory

import click
import gevent
from gevent.pywsgi import WSGIServer

from dev.app import create_dev_app
from dev.seed import seed_database
from watchpost.core.jobs import get_job_runner


@click.command()
@click.option("--port", default=5000, show_default=True, help="0 takes a free port.")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--seed/--no-seed", default=True, help="Start with the sample companies.")
def run_server(port: int, host: str, seed: bool) -> None:
    logging.basicConfig(level=logging.WARNING)
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    listener = socket.create_server((host, port), backlog=1024)
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    url = f"http://{host}:{listener.getsockname()[1]}"

    with TemporaryDirectory(prefix="watchpost-") as data_directory:
        app = create_dev_app(Path(data_directory), url)
        with app.app_context():
            if seed:
                seed_database()
            get_job_runner().start()
        server = WSGIServer(listener, app, log=None)
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            gevent.signal_handler(signal_number, server.stop, 0)
        click.echo(f"Listening on {url}")
        server.serve_forever()
