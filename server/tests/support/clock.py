from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

COMPANY_ZONE = ZoneInfo("Europe/Berlin")


def parse_local_time(text):
    """Returns the instant of a company-local `2027-01-11 22:00`, with a fixed offset."""
    return datetime.fromisoformat(
        datetime.fromisoformat(text).replace(tzinfo=COMPANY_ZONE).isoformat()
    )


START_TIME = parse_local_time("2027-01-11 08:00")


class FrozenClock:
    def __init__(self):
        self.reset()

    def get_time(self):
        return self._current_time.astimezone(UTC)

    def set_time(self, current_time):
        self._current_time = current_time

    def advance(self, **duration):
        self._current_time = self.get_time() + timedelta(**duration)

    def reset(self):
        self._current_time = START_TIME
