from watchpost.accounts.actor import Actor
from watchpost.accounts.models import ALL_ROLES
from watchpost.accounts.socket_auth import SocketEvent
from watchpost.core.database import write_transaction
from watchpost.notifications import service
from watchpost.notifications.schemas import DeliveryReceipt


def confirm_delivery(actor: Actor, receipt: DeliveryReceipt) -> None:
    with write_transaction(actor.company_id):
        service.mark_received(actor.id, receipt.id)


SOCKET_EVENTS = [SocketEvent("notification:received", ALL_ROLES, DeliveryReceipt, confirm_delivery)]
