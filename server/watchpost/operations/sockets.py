from watchpost.accounts.actor import Actor
from watchpost.accounts.models import Role
from watchpost.accounts.socket_auth import SocketEvent
from watchpost.core.database import write_transaction
from watchpost.operations import service
from watchpost.operations.schemas import PositionUpdate


def update_position(actor: Actor, body: PositionUpdate) -> None:
    with write_transaction(actor.company_id):
        service.update_position(actor.id, body)


SOCKET_EVENTS = [SocketEvent("position:update", (Role.GUARD,), PositionUpdate, update_position)]
