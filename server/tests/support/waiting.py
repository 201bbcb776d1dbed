import time
from concurrent.futures import ThreadPoolExecutor

TIMEOUT_SECONDS = 30


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"predicate is false after {TIMEOUT_SECONDS}s"
        time.sleep(0.01)


def run_concurrently(calls):
    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(lambda call: call(), calls))
