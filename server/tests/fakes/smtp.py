"""A real SMTP server on loopback that keeps what it receives."""

import asyncio
from contextlib import asynccontextmanager
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP


class Mailbox:
    def __init__(self):
        self.port = None
        self.stop_server = None
        self.messages = []
        # The SMTP reply by recipient address, instead of "250 OK".
        self.refusals = {}

    def list_subjects(self):
        return [message["Subject"] for message in self.messages]

    # aiosmtpd finds its hooks by these names.
    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address not in self.refusals:
            envelope.rcpt_tos.append(address)
        return self.refusals.get(address, "250 OK")

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@asynccontextmanager
async def serve_mailbox():
    mailbox = Mailbox()
    loop = asyncio.get_running_loop()
    server = await loop.create_server(lambda: SMTP(mailbox, hostname="localhost"), "127.0.0.1", 0)
    async with server:
        mailbox.port = server.sockets[0].getsockname()[1]
        mailbox.stop_server = server.close
        yield mailbox
