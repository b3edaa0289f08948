"""Loopback stand-ins for servers that answer, refuse connections or hang."""

import socket
import threading
from contextlib import contextmanager
from dataclasses import dataclass
from email.message import Message
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


@contextmanager
def open_refusing_port():
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@contextmanager
def open_hanging_port():
    """The kernel completes each connection, and nothing ever answers."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield listener.getsockname()[1]


@dataclass(frozen=True)
class RecordedRequest:
    path: str
    headers: Message
    body: bytes


class StubHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"]))
        self.server.requests.append(RecordedRequest(self.path, self.headers, body))
        status, text = self.server.response
        self.send_response(status)
        self.end_headers()
        self.wfile.write(text.encode())

    def log_message(self, *args):
        pass


@contextmanager
def run_http_stub(status, text):
    """Yield a server that has `url`, records `requests` and answers POST with `response`."""
    with ThreadingHTTPServer(("127.0.0.1", 0), StubHandler) as server:
        server.url = f"http://127.0.0.1:{server.server_port}"
        server.requests = []
        server.response = (status, text)
        threading.Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
        try:
            yield server
        finally:
            server.shutdown()
