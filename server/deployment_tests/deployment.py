"""Run the documented processes behind deploy/nginx.conf, with other ports and paths."""

import os
import ssl
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from signal import SIGKILL

import httpx2
from websockets.sync.client import ClientConnection, connect

from deployment_tests.documentation import apply_replacements, read_command
from tests.polling import TIMEOUT_SECONDS, wait_until
from tests.ports import find_free_ports

CLIENT_ADDRESS = "127.0.0.2"
CERTIFICATE_COMMAND = (
    "openssl req -x509 -noenc -newkey ec -pkeyopt ec_paramgen_curve:P-256 -subj /CN=127.0.0.1"
    " -addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem"
)


@dataclass(frozen=True)
class Installation:
    """A copy of server/ with only the main packages, and its documented settings."""

    directory: Path
    environment: dict[str, str]

    def run_command(self, command: list[str]) -> None:
        subprocess.run(command, cwd=self.directory, env=self.environment, check=True)


class Deployment:
    def __init__(self, installation: Installation, output_directory: Path) -> None:
        self.installation = installation
        self.output_directory = output_directory
        self.processes: dict[str, subprocess.Popen[bytes]] = {}
        self.api_port, self.proxy_port, self.second_proxy_port = find_free_ports(3)
        subprocess.run(CERTIFICATE_COMMAND.split(), cwd=output_directory, check=True)
        self.ssl_context = ssl.create_default_context(cafile=output_directory / "fullchain.pem")

    def start_all(self) -> None:
        uvicorn_command = read_command("uvicorn")
        uvicorn_command[uvicorn_command.index("--port") + 1] = str(self.api_port)
        self._start_process("uvicorn", uvicorn_command)
        self._start_process("worker", read_command("worker worker"))
        self._start_process("beat", read_command("worker beat"))
        self._start_nginx()
        worker_count = int(uvicorn_command[uvicorn_command.index("--workers") + 1])
        self.wait_for_log("uvicorn", "Application startup complete", worker_count)
        self.wait_for_log("worker", " ready.")
        self.wait_for_log("beat", "Sending due task")

    def stop_processes(self, *names: str) -> dict[str, int]:
        """Send SIGTERM, as a supervisor does, and return the exit codes."""
        for name in names:
            self.processes[name].terminate()
        return {name: self.processes[name].wait(TIMEOUT_SECONDS) for name in names}

    def kill_all(self) -> None:
        for process in self.processes.values():
            with suppress(ProcessLookupError):
                os.killpg(process.pid, SIGKILL)
            process.wait()

    def read_logs(self) -> dict[str, str]:
        return {path.stem: path.read_text() for path in self.output_directory.glob("*.log")}

    def wait_for_log(self, name: str, text: str, count: int = 1) -> None:
        def is_logged() -> bool:
            log = self.read_logs()[name]
            if self.processes[name].poll() is not None:
                raise RuntimeError(f"{name} exited:\n{log}")
            return log.count(text) >= count

        wait_until(is_logged, f"{text!r} in the log of {name}")

    def create_client(self) -> httpx2.Client:
        """Connect from CLIENT_ADDRESS, which differs from the address of nginx."""
        return httpx2.Client(
            base_url=f"https://127.0.0.1:{self.proxy_port}",
            transport=httpx2.HTTPTransport(verify=self.ssl_context, local_address=CLIENT_ADDRESS),
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
        )

    @contextmanager
    def open_subscription(self, spot_key: str) -> Iterator[ClientConnection]:
        url = f"wss://127.0.0.1:{self.proxy_port}/reports/live"
        with connect(url, ssl=self.ssl_context, proxy=None) as connection:
            connection.send(f'{{"spotKeys": ["{spot_key}"]}}')
            assert "subscribed" in str(connection.recv(TIMEOUT_SECONDS))
            yield connection

    def _start_nginx(self) -> None:
        configuration = apply_replacements(
            (self.installation.directory / "deploy" / "nginx.conf").read_text(),
            {
                "listen 443": f"listen 127.0.0.1:{self.proxy_port}",
                # A CI machine may have no IPv6.
                "listen [::]:443": f"listen 127.0.0.1:{self.second_proxy_port}",
                "127.0.0.1:8000": f"127.0.0.1:{self.api_port}",
                "/run/": f"{self.output_directory}/",
                "/var/log/nginx/": f"{self.output_directory}/",
                "/etc/ssl/shorecall/": f"{self.output_directory}/",
            },
        )
        path = self.output_directory / "nginx.conf"
        path.write_text(configuration)
        self._start_process(
            "nginx", ["nginx", "-e", "stderr", "-c", str(path), "-g", "daemon off;"]
        )

    def _start_process(self, name: str, command: list[str]) -> None:
        with (self.output_directory / f"{name}.log").open("w") as log_file:
            self.processes[name] = subprocess.Popen(
                command,
                cwd=self.installation.directory,
                env=self.installation.environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )
