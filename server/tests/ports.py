import socket
from contextlib import ExitStack


def find_free_ports(count: int) -> list[int]:
    with ExitStack() as stack:
        sockets = [
            stack.enter_context(socket.create_server(("127.0.0.1", 0))) for _ in range(count)
        ]
        return [server_socket.getsockname()[1] for server_socket in sockets]
