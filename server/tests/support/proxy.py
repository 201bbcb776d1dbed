"""A TCP proxy on loopback, through which a test interrupts a service without stopping it."""

import socket
from contextlib import contextmanager, suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Lock, Thread

BUFFER_BYTES = 65_536


def shut_down_socket(connection):
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)


def forward_bytes(source, target):
    with suppress(OSError):
        while data := source.recv(BUFFER_BYTES):
            target.sendall(data)
    shut_down_socket(target)


def connect_to_address(address):
    """`address` is (host, port), or the path of a Unix socket."""
    if isinstance(address, tuple):
        connection = socket.create_connection(address)
        connection.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, True)
    else:
        connection = socket.socket(socket.AF_UNIX)
        connection.connect(address)
    return connection


class ProxyHandler(BaseRequestHandler):
    def handle(self):
        with self.server.lock:
            if not self.server.is_available:
                return
            self.server.client_sockets.append(self.request)
        self.request.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, True)
        with connect_to_address(self.server.upstream_address) as upstream:
            thread = Thread(target=forward_bytes, args=(upstream, self.request), daemon=True)
            thread.start()
            forward_bytes(self.request, upstream)
            thread.join()


class TcpProxy(ThreadingTCPServer):
    daemon_threads = True
    request_queue_size = 64

    def __init__(self, upstream_address):
        super().__init__(("127.0.0.1", 0), ProxyHandler)
        self.upstream_address = upstream_address
        self.port = self.server_address[1]
        self.lock = Lock()
        self.is_available = True
        self.client_sockets = []

    @contextmanager
    def interrupt_connections(self):
        """Close the open connections, and each new one until the block ends."""
        with self.lock:
            self.is_available = False
            while self.client_sockets:
                shut_down_socket(self.client_sockets.pop())
        try:
            yield
        finally:
            self.is_available = True
