from concurrent.futures import ThreadPoolExecutor, wait
from unittest.mock import patch

# A competing request that is still running after this time is waiting for a lock.
_LOCK_WAIT_SECONDS = 1


def run_interleaved(first_request, competing_request, *, before):
    """Starts `competing_request` when `first_request` is about to call the function `before`.

    Returns the competing request's result.
    """
    futures = []

    def call_after_competitor(*arguments):
        # The competing request can reach the same function.
        if not futures:
            futures.append(executor.submit(competing_request))
            wait(futures, timeout=_LOCK_WAIT_SECONDS)
        return before(*arguments)

    target = f"{before.__module__}.{before.__name__}"
    with patch(target, call_after_competitor), ThreadPoolExecutor() as executor:
        first_request()
    return futures[0].result()
