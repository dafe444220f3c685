import os
import re
import signal
from pathlib import Path

from sqlalchemy import URL

from deployment_tests.documentation import read_command
from dev.settings import build_environment
from shorecall_server.live.client import MAX_QUEUED_MESSAGES
from shorecall_server.settings import Settings
from tests.live.messages import publish_payload, serialize_report
from tests.live.sockets import open_subscription, receive_message
from tests.polling import wait_until
from tests.reports.factories import SPOT_KEY
from tests.workers import run_worker


def read_documented_options() -> tuple[str, ...]:
    """Return the WebSocket and timeout options of the uvicorn command in docs/server.md."""
    command = " ".join(read_command("uvicorn"))
    options = re.findall(r"(--(?:ws|timeout)-\S+) (\S+)", command)
    return tuple(f"{name}={value}" for name, value in options)


def test_documented_command_stops_with_stalled_socket(
    database_url: URL, settings: Settings, tmp_path: Path
) -> None:
    environment, options = build_environment(database_url), read_documented_options()

    with (
        run_worker(environment, tmp_path / "log", options=options) as worker,
        open_subscription(worker, SPOT_KEY),
        open_subscription(worker, SPOT_KEY) as connection,
    ):
        # The total of 40 MB exceeds the buffers of the first socket, which is never read.
        for report_id in range(4 * MAX_QUEUED_MESSAGES):
            publish_payload(settings, serialize_report(report_id, "x" * 100_000))
            receive_message(connection)

        os.kill(worker.pid, signal.SIGTERM)

        wait_until(lambda: "Finished server process" in worker.log_path.read_text(), "an exit")
