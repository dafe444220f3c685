"""Run the API in real uvicorn processes."""

import os
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from pathlib import Path
from typing import NamedTuple, Protocol

import httpx2

from tests.polling import POLL_INTERVAL_SECONDS
from tests.ports import find_free_ports

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
STARTUP_TIMEOUT_SECONDS = 60
WEBSOCKET_OPTIONS = ("--ws-max-size=4096", "--ws-per-message-deflate=false")


class Worker(NamedTuple):
    url: str
    pid: int
    log_path: Path


class StartWorker(Protocol):
    def __call__(self, **environment: str) -> Worker: ...


@contextmanager
def run_worker(
    environment: Mapping[str, str],
    log_path: Path,
    factory: str = "shorecall_server.app:create_app",
    options: tuple[str, ...] = (),
) -> Iterator[Worker]:
    """Run one worker on a free loopback port. Its stdout and stderr go to `log_path`."""
    [port] = find_free_ports(1)
    command = [sys.executable, "-m", "uvicorn", "--factory", factory, f"--port={port}", *options]
    with (
        log_path.open("w") as log_file,
        subprocess.Popen(
            command,
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment},
            stdout=log_file,
            stderr=subprocess.STDOUT,
        ) as process,
    ):
        try:
            worker = Worker(f"http://127.0.0.1:{port}", process.pid, log_path)
            _wait_until_listening(worker, process)
            yield worker
        finally:
            process.kill()


def _wait_until_listening(worker: Worker, process: subprocess.Popen[bytes]) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    with httpx2.Client(trust_env=False, timeout=STARTUP_TIMEOUT_SECONDS) as client:
        while process.poll() is None and time.monotonic() < deadline:
            try:
                client.get(f"{worker.url}/health")
            except httpx2.ConnectError:
                time.sleep(POLL_INTERVAL_SECONDS)
            else:
                return
    raise RuntimeError(f"uvicorn did not listen on {worker.url}:\n{worker.log_path.read_text()}")
