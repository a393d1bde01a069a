import asyncio
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from dev.server_process import find_free_port


class Mailbox:
    """An aiosmtpd handler that keeps messages, and withholds its reply while `is_stalled`."""

    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.recipients = []
        self.recipient_reply = "250 OK"
        self.is_stalled = False

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        self.recipients.append(address)
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        while self.is_stalled:  # noqa: ASYNC110 (another thread clears the flag)
            await asyncio.sleep(0.02)
        return "250 OK"


@contextmanager
def start_smtp_server(**options):
    mailbox = Mailbox()
    controller = Controller(
        mailbox, "127.0.0.1", mailbox.port, server_hostname="localhost", ready_timeout=30, **options
    )
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
