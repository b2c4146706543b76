"""A local HTTP server that answers as gorush 1.23 does with `core.sync: true`."""

import json
import threading
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


class PushHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        relay = self.server
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        relay.notifications.extend(body["notifications"])
        if not relay.is_responding:
            self.rfile.read()  # Returns when the client disconnects.
            return
        logs = (
            [{"type": "failed-push", "token": "****", "error": relay.error}] if relay.error else []
        )
        result = {"success": "ok", "counts": relay.target_count, "logs": logs}
        self.send_response(relay.status_code if self.path == "/api/push" else 404)
        self.end_headers()
        self.wfile.write(json.dumps(result).encode())

    def log_message(self, *_arguments):
        pass


class PushRelay(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), PushHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.notifications = []
        self.status_code = 200
        self.error = None
        self.target_count = 1
        self.is_responding = True

    def list_pushes(self, token):
        return [item for item in self.notifications if item["tokens"] == [token]]


@contextmanager
def run_push_relay():
    with PushRelay() as relay:
        threading.Thread(target=relay.serve_forever, args=[0.01], daemon=True).start()
        try:
            yield relay
        finally:
            relay.shutdown()
