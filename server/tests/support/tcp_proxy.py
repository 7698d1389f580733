import socket
from contextlib import suppress
from threading import Thread

from tests.support.local_servers import LOOPBACK


class TcpProxy:
    """Forwards a loopback port to `target`, and can cut the connection without stopping it."""

    def __init__(self, target):
        self._target = target
        self._listener = socket.create_server((LOOPBACK, 0))
        self._connections = []
        self._is_cut = False
        self.port = self._listener.getsockname()[1]
        Thread(target=self._accept_connections, daemon=True).start()

    def cut(self):
        self._is_cut = True
        for connection in self._connections:
            _close_socket(connection)

    def restore(self):
        self._is_cut = False

    def close(self):
        self.cut()
        _close_socket(self._listener)

    def _accept_connections(self):
        with suppress(OSError):
            while True:
                client, _address = self._listener.accept()
                if self._is_cut:
                    client.close()
                    continue
                upstream = socket.create_connection(self._target)
                self._connections += [client, upstream]
                for pair in ((client, upstream), (upstream, client)):
                    Thread(target=_forward_bytes, args=pair, daemon=True).start()


def _forward_bytes(source, destination):
    with suppress(OSError):
        while chunk := source.recv(65536):
            destination.sendall(chunk)
    _close_socket(destination)


def _close_socket(connection):
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)
    connection.close()
