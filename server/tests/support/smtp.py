"""An SMTP receiver on loopback that keeps messages in memory."""

import email
import email.policy
import re
from collections import defaultdict
from queue import Queue
from socketserver import StreamRequestHandler, ThreadingTCPServer

from tests.support.waiting import TIMEOUT_SECONDS


class SmtpHandler(StreamRequestHandler):
    def handle(self):
        if not self.server.is_available:
            self.wfile.write(b"421 unavailable\r\n")
            return
        self.wfile.write(b"220 ready\r\n")
        for line in self.rfile:
            command = line[:4].upper()
            if command == b"DATA":
                self.wfile.write(b"354 continue\r\n")
                content = b"".join(iter(self.rfile.readline, b".\r\n"))
                message = email.message_from_bytes(content, policy=email.policy.default)
                self.server.mailboxes[message["To"]].put(message)
            self.wfile.write(b"221 closing\r\n" if command == b"QUIT" else b"250 ok\r\n")


class SmtpReceiver(ThreadingTCPServer):
    daemon_threads = True

    def __init__(self):
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.is_available = True
        self.mailboxes = defaultdict(Queue)

    def wait_for_message(self, address):
        return self.mailboxes[address].get(timeout=TIMEOUT_SECONDS)

    def wait_for_code(self, address):
        while not (match := re.match(r"\d{6}", self.wait_for_message(address)["Subject"])):
            pass
        return match[0]
