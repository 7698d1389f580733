from datetime import timedelta

_FIRST_DELAY = timedelta(minutes=3)
_MAX_DELAY = timedelta(hours=1)
_MAX_DOUBLING_COUNT = 5


def get_retry_delay(earlier_attempt_count: int) -> timedelta:
    """The first delay outlasts a rendering, so that no other process repeats a running attempt."""
    factor: int = 2 ** min(earlier_attempt_count, _MAX_DOUBLING_COUNT)
    return min(_FIRST_DELAY * factor, _MAX_DELAY)
