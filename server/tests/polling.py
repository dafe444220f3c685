import time
from collections.abc import Callable

TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.05


def wait_until(condition: Callable[[], object], description: str) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Expected within {TIMEOUT_SECONDS} s: {description}.")
        time.sleep(POLL_INTERVAL_SECONDS)
