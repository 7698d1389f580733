from datetime import UTC, datetime

from watchpost.core.dependencies import get_dependencies


class SystemClock:
    def get_time(self) -> datetime:
        return datetime.now(UTC)


def get_current_time() -> datetime:
    return get_dependencies().clock.get_time()
