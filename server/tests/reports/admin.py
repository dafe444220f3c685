import os
import subprocess
import sys

from tests.workers import SERVER_DIRECTORY


def run_admin(environment: dict[str, str], *arguments: str) -> subprocess.CompletedProcess[str]:
    return subprocess.run(
        [sys.executable, "-m", "shorecall_server.admin", *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        capture_output=True,
        text=True,
    )
