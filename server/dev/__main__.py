"""Prepare the development database, then serve the API and reload it on source changes."""

import os
import sys

import uvicorn
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from dev.database import format_connection_error, prepare_database
from dev.settings import DevSettings, build_environment


def main() -> None:
    settings = DevSettings()
    database_url = make_url(str(settings.database_url))
    try:
        prepare_database(database_url)
    except OperationalError as error:
        sys.exit(f"Server not started. {format_connection_error(database_url, error)}")

    # The reloader runs the application in a subprocess, which reads these variables.
    os.environ.update(build_environment(database_url))
    # The app's browser preview is served from another origin.
    os.environ.setdefault("CORS_ORIGINS", '["*"]')
    uvicorn.run(
        "shorecall_server.app:create_app",
        factory=True,
        # A phone connects over the local network.
        host="0.0.0.0",
        port=settings.server_port,
        reload=True,
        reload_dirs=["shorecall_server"],
    )


if __name__ == "__main__":
    main()
