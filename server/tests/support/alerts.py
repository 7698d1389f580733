from collections import Counter


class PushLog:
    """Hands out each push once, so that a scenario accounts for all of them."""

    def __init__(self, pushes):
        self._pushes = pushes

    def take_pushes(self):
        """Returns how often each `(user_id, type)` was pushed since the last call."""
        counts = Counter((push["user_id"], push["payload"]["type"]) for push in self._pushes)
        self._pushes.clear()
        return counts

    def assert_pushed(self, push_type, *users):
        assert self.take_pushes() == Counter((user.id, push_type) for user in users)

    def assert_nothing_pushed(self):
        assert self.take_pushes() == Counter()


def get_only_alert(company):
    [alert] = company.admin.list_rows("/alerts")
    return alert
