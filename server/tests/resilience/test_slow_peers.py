"""A stalled SMTP server or WebSocket client affects nobody else."""

import json
import socket
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

import httpx2
from sqlalchemy import text
from websockets import ConnectionClosed

from dev.server_process import wait_until
from floorspot.realtime.hub import MAX_QUEUED_MESSAGES
from floorspot.realtime.publishing import CHANNEL, Envelope
from tests.support.smtp import start_smtp_server

BATCH_SIZE = 500


def test_stalled_smtp_server_holds_no_database_connection(start_servers, employee_headers):
    with start_smtp_server() as mailbox, ThreadPoolExecutor(6) as pool:
        [server] = start_servers(
            DATABASE_POOL_SIZE="2", SMTP_PORT=str(mailbox.port), SMTP_SECURITY="none"
        )
        mailbox.is_stalled = True
        code_requests = [
            pool.submit(
                httpx2.post,
                f"{server.url}/auth/code",
                json={"email": f"{name}@example.com"},
                timeout=30,
            )
            for name in "abcdef"
        ]
        wait_until(lambda: len(mailbox.messages) == len(code_requests))

        response = httpx2.get(f"{server.url}/me", headers=employee_headers)

        assert response.status_code == 200
        assert not any(request.done() for request in code_requests)
        mailbox.is_stalled = False


def test_stalled_websocket_is_dropped_while_others_get_every_event(
    start_servers, subscribe, engine, employee, employee_headers, admin_headers
):
    [server] = start_servers()
    stalled_socket = socket.create_connection(("127.0.0.1", server.port))
    stalled_socket.setsockopt(socket.SOL_SOCKET, socket.SO_RCVBUF, 128 * 1024)
    stalled = subscribe(server, admin_headers, sock=stalled_socket, max_queue=1)
    healthy = subscribe(server, employee_headers)
    # Enough data to fill the kernel's socket buffers and then the subscriber's queue.
    message = json.dumps({"type": "padding", "text": "x" * 2000})
    payload = Envelope(org_id=employee.org_id, message=message).model_dump_json()
    batch_count = 2 * MAX_QUEUED_MESSAGES // BATCH_SIZE

    for _ in range(batch_count):
        with engine.begin() as connection:
            # PostgreSQL merges equal payloads, so each gets its own amount of trailing space.
            connection.execute(
                text(
                    "SELECT pg_notify(:channel, :payload || repeat(' ', n)) "
                    "FROM generate_series(1, :count) AS n"
                ),
                {"channel": CHANNEL, "payload": payload, "count": BATCH_SIZE},
            )
        assert count_messages(healthy, message, BATCH_SIZE) == BATCH_SIZE

    assert count_messages(stalled, message, batch_count * BATCH_SIZE) < MAX_QUEUED_MESSAGES


def count_messages(websocket, message, limit):
    """Read until `message` has arrived `limit` times or the connection has closed."""
    message_count = 0
    with suppress(ConnectionClosed):
        while message_count < limit:
            message_count += websocket.recv(timeout=30) == message
    return message_count
