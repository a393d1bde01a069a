"""Runs the production entry as a child process, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import psutil

SERVER_DIRECTORY = Path(__file__).parent.parent
WORKER_READY_LINE = "Application startup complete"


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen[bytes]
    port: int
    worker_count: int
    log_path: Path

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"

    @property
    def websocket_url(self) -> str:
        return f"ws://127.0.0.1:{self.port}/ws"

    def read_log(self) -> str:
        return self.log_path.read_text()

    def list_workers(self) -> list[psutil.Process]:
        parent = psutil.Process(self.process.pid)
        if self.worker_count == 1:
            return [parent]
        return [child for child in parent.children() if "--multiprocessing-fork" in child.cmdline()]

    def is_ready(self) -> bool:
        log = self.read_log()
        if self.process.poll() is not None:
            raise RuntimeError(f"The server exited with code {self.process.returncode}:\n{log}")
        with socket.socket() as probe:
            is_listening = probe.connect_ex(("127.0.0.1", self.port)) == 0
        return is_listening and log.count(WORKER_READY_LINE) >= self.worker_count


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as probe:
        return probe.getsockname()[1]


def wait_until(predicate: Callable[[], object], timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was not met within {timeout_seconds} s.")
        time.sleep(0.05)


@contextmanager
def start_server(
    database_url: str, secret_key: str, worker_count: int = 1, **environment: str
) -> Iterator[ServerProcess]:
    """Start a server on a free loopback port; the caller waits until `is_ready`."""
    port = find_free_port()
    command = [sys.executable, "-m", "floorspot.cli", "serve"]
    command += [f"--port={port}", f"--workers={worker_count}"]
    variables = {
        **os.environ,
        "DATABASE_URL": database_url,
        "SECRET_KEY": secret_key,
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(find_free_port()),
        "SMTP_SENDER": "Floorspot <floorspot@example.com>",
        **environment,
    }
    with TemporaryDirectory() as directory:
        log_path = Path(directory, "server.log")
        with log_path.open("wb") as log:
            process = subprocess.Popen(
                command, cwd=SERVER_DIRECTORY, env=variables, stdout=log, stderr=log
            )
        try:
            yield ServerProcess(process, port, worker_count, log_path)
        finally:
            process.terminate()
            process.wait()
