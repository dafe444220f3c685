"""Serve the API for the app's tests, on a free loopback port and a temporary database."""

import os
import signal
import socket
import sys

import uvicorn

from dev.database import (
    create_temporary_database,
)
from dev.settings import build_environment


def main() -> None:
    # Uvicorn raises SIGTERM again after its shutdown. The default action would leave the database.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with (
        create_temporary_database() as database_url,
        socket.create_server(("127.0.0.1", 0)) as server_socket,
    ):
        os.environ.update(build_environment(database_url), CORS_ORIGINS='["*"]')
        config = uvicorn.Config(
            "shorecall_server.app:create_app", factory=True, log_level="warning"
        )
        config.load()
        url = f"http://127.0.0.1:{server_socket.getsockname()[1]}"
        print(f"Listening on {url} with database {database_url.database}", flush=True)
        uvicorn.Server(config).run(sockets=[server_socket])


if __name__ == "__main__":
    main()
