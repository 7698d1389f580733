from tests.support.access import STAFF, AccessRule, Call
from tests.support.clock import START_TIME

ACCESS_RULES = [
    AccessRule("POST /sync", STAFF, lambda _: Call(json={"sent_at": START_TIME, "items": []})),
]
