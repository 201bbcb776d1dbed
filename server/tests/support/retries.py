"""Sends a write as the app does, repeating it until the server answers."""

import time

import httpx2

from tests.support.api import generate_id, read_json

RETRY_DELAY_SECONDS = 0.1
RETRY_TIMEOUT_SECONDS = 180


def send_until_answered(send_request):
    """Repeat after a 503 or a lost connection, under one Idempotency-Key. Return the response."""
    headers = {"Idempotency-Key": generate_id()}
    deadline = time.monotonic() + RETRY_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        try:
            response = send_request(headers=headers)
        except (httpx2.NetworkError, httpx2.RemoteProtocolError):
            pass
        else:
            if response.status_code != 503:
                return response
        time.sleep(RETRY_DELAY_SECONDS)
    raise TimeoutError(f"no acknowledgement within timeout={RETRY_TIMEOUT_SECONDS}s")


def send_with_retries(send_request):
    """Return the acknowledged record. A refusal or a 500 fails the test."""
    return read_json(send_until_answered(send_request))
