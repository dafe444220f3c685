"""Run an operator's command on a local database: `python -m dev.admin DATABASE remove ID`."""

import os
import sys

from sqlalchemy import make_url

from dev.settings import DevSettings, build_environment
from shorecall_server.admin import main as run_admin_command


def main() -> None:
    database_url = make_url(str(DevSettings().database_url)).set(database=sys.argv.pop(1))
    os.environ.update(build_environment(database_url))
    run_admin_command()


if __name__ == "__main__":
    main()
