"""Run `gunicorn` in this directory. Options on the command line override these."""

wsgi_app = "watchpost.wsgi:app"
bind = "127.0.0.1:5000"
# Do not set preload_app: psycopg blocks the process if it is imported before gevent's patches.
worker_class = "gevent"
workers = 1
worker_connections = 10_000
graceful_timeout = 5
keepalive = 75


def post_worker_init(worker):
    from watchpost.maintenance.startup import start_worker

    start_worker(worker.wsgi, worker.cfg.workers)
