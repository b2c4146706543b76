import select
import socket
import socketserver
import threading
from contextlib import contextmanager, suppress


class RelayHandler(socketserver.BaseRequestHandler):
    def handle(self):
        with suppress(OSError), socket.create_connection(self.server.target) as upstream:
            peers = {self.request: upstream, upstream: self.request}
            disconnect_count = self.server.disconnect_count
            while self.server.is_open and disconnect_count == self.server.disconnect_count:
                for source in select.select(peers, [], [], 0.02)[0]:
                    data = source.recv(65536)
                    if not data or not self.server.is_open:
                        return
                    peers[source].sendall(data)


class TcpProxy(socketserver.ThreadingTCPServer):
    daemon_threads = True

    def __init__(self, target):
        super().__init__(("127.0.0.1", 0), RelayHandler)
        self.port = self.server_address[1]
        self.target = target
        self.is_open = True
        self.disconnect_count = 0

    def disconnect(self):
        """Close every connection, and each new one until `restore`."""
        self.is_open = False
        self.disconnect_count += 1

    def restore(self):
        self.is_open = True


@contextmanager
def run_tcp_proxy(host, port):
    with TcpProxy((host, port)) as proxy:
        threading.Thread(target=proxy.serve_forever, args=[0.02], daemon=True).start()
        yield proxy
        proxy.disconnect()
        proxy.shutdown()
