from datetime import datetime

from watchpost.accounts import service
from watchpost.accounts.socket_auth import disconnect_unauthorized_sockets, get_open_sockets
from watchpost.core.database import cross_company_transaction
from watchpost.core.jobs import DEADLINE_INTERVAL_SECONDS, Job


def check_socket_access(_current_time: datetime) -> None:
    disconnect_unauthorized_sockets()


def record_planner_presence(_current_time: datetime) -> None:
    user_ids = {
        socket.actor.id for socket in get_open_sockets().values() if socket.actor.is_planner
    }
    if user_ids:
        with cross_company_transaction(is_write=True):
            service.record_presence(user_ids)


def delete_expired_credentials(current_time: datetime) -> None:
    with cross_company_transaction(is_write=True):
        service.delete_expired_credentials(current_time)


JOBS = [
    Job(check_socket_access, DEADLINE_INTERVAL_SECONDS),
    Job(record_planner_presence, 10),
    Job(delete_expired_credentials, interval_seconds=3600),
]
