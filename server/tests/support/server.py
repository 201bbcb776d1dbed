import socket
from contextlib import contextmanager
from threading import Thread

import uvicorn

from tests.support.waiting import wait_until


@contextmanager
def serve_in_thread(server):
    """Run a socketserver server until the block ends."""
    with server:
        Thread(target=server.serve_forever, args=(0.05,), daemon=True).start()
        try:
            yield server
        finally:
            server.shutdown()


@contextmanager
def run_server(app):
    """Serve `app` on loopback and yield its URL. In this process, tests can patch its clock."""
    config = uvicorn.Config(app, log_config=None, access_log=False, timeout_keep_alive=600)
    server = uvicorn.Server(config)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        thread = Thread(target=server.run, args=([listener],), daemon=True)
        thread.start()
        try:
            wait_until(lambda: server.started)
            yield base_url
        finally:
            server.should_exit = True
            thread.join()
