"""An SMTP receiver on loopback that keeps messages in memory."""

import email
import email.policy
import re
from base64 import b64decode
from contextlib import suppress
from queue import Queue
from socketserver import StreamRequestHandler, ThreadingTCPServer

from tests.support.waiting import TIMEOUT_SECONDS


class SmtpHandler(StreamRequestHandler):
    is_encrypted = False

    def handle(self):
        # A client that does not trust the certificate aborts the handshake.
        with suppress(OSError):
            if self.server.security == "tls":
                self.start_tls()
            if not self.server.is_available:
                self.send_reply("421 unavailable")
                return
            self.send_reply("220 ready")
            while line := self.rfile.readline():
                self.run_command(line.decode().split())

    def finish(self):
        super().finish()
        self.request.close()

    def send_reply(self, *lines):
        self.wfile.write("".join(f"{line}\r\n" for line in lines).encode())

    def start_tls(self):
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.is_encrypted = True
        self.setup()

    def run_command(self, words):
        match words[0].upper():
            case "EHLO":
                extensions = ["250-STARTTLS"] if self.server.security == "starttls" else []
                self.send_reply("250-hello", *extensions, "250 AUTH PLAIN")
            case "STARTTLS":
                self.send_reply("220 ready")
                self.start_tls()
            case "AUTH":
                credentials = tuple(b64decode(words[2]).decode().split("\0")[1:])
                login = {"credentials": credentials, "is_encrypted": self.is_encrypted}
                self.server.logins.append(login)
                is_valid = credentials == self.server.credentials
                self.send_reply("235 authenticated" if is_valid else "535 invalid credentials")
            case "DATA":
                self.send_reply("354 continue")
                self.receive_message()
            case "QUIT":
                self.send_reply("221 closing")
            case _:
                self.send_reply("250 ok")

    def receive_message(self):
        content = b""
        for line in self.rfile:
            if line == b".\r\n":
                message = email.message_from_bytes(content, policy=email.policy.default)
                self.server.get_mailbox(message["To"]).put(message)
                self.send_reply("250 ok")
                return
            content += line


class SmtpReceiver(ThreadingTCPServer):
    daemon_threads = True
    request_queue_size = 64

    def __init__(self, security="none", tls_context=None, credentials=None):
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.security = security
        self.tls_context = tls_context
        self.credentials = credentials
        self.logins = []
        self.is_available = True
        self._mailbox_by_address = {}

    def get_mailbox(self, address):
        # Atomic, unlike defaultdict(Queue), with which two threads can each create a mailbox.
        return self._mailbox_by_address.setdefault(address, Queue())

    def wait_for_message(self, address):
        return self.get_mailbox(address).get(timeout=TIMEOUT_SECONDS)

    def wait_for_code(self, address):
        while not (match := re.match(r"\d{6}", self.wait_for_message(address)["Subject"])):
            pass
        return match[0]
