"""Serve the API for the app's tests, on a free loopback port and a temporary database."""

import os
import signal
import socket
import sys
from uuid import uuid4

import uvicorn
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from dev.database import drop_database, format_connection_error, prepare_database
from dev.settings import DevSettings, build_environment


def main() -> None:
    settings = DevSettings()
    name = f"shorecall_test_{uuid4().hex}"
    database_url = make_url(str(settings.database_url)).set(database=name)
    try:
        prepare_database(database_url)
    except OperationalError as error:
        sys.exit(format_connection_error(database_url, error))

    os.environ.update(build_environment(database_url))
    os.environ["CORS_ORIGINS"] = '["*"]'
    # Uvicorn raises SIGTERM again after its shutdown. The default action would skip `finally`.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    try:
        config = uvicorn.Config(
            "shorecall_server.app:create_app", factory=True, log_level="warning"
        )
        config.load()
        with socket.create_server(("127.0.0.1", 0)) as server_socket:
            port = server_socket.getsockname()[1]
            print(f"Listening on http://127.0.0.1:{port} with database {name}", flush=True)
            uvicorn.Server(config).run(sockets=[server_socket])
    finally:
        drop_database(database_url)


if __name__ == "__main__":
    main()
