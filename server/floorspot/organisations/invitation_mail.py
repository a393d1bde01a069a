import asyncio
from collections.abc import Iterable
from contextlib import suppress

from floorspot.auth.identity import Member
from floorspot.mail import Mail, Mailer, MailUnavailableError

MAX_PARALLEL_SENDS = 8
# Below the app's 15-second request timeout, so that the admin always receives the results.
SEND_TIMEOUT_SECONDS = 11


def build_invitation(inviter: Member, email: str) -> Mail:
    return Mail(
        to=email,
        subject=f"You are invited to {inviter.org_name} on Floorspot",
        text=(
            f"{inviter.display_name or inviter.email} has invited you to {inviter.org_name} on "
            "Floorspot, the app for booking desks, rooms and equipment from the floor plan.\n\n"
            f"Open the Floorspot app and sign in with {email}. "
            "You will get a code by e-mail, so there is no password to set.\n"
        ),
    )


async def send_invitations(mailer: Mailer, inviter: Member, emails: Iterable[str]) -> set[str]:
    """Return the addresses whose invitation the SMTP server accepted in time."""
    sent_emails: set[str] = set()
    semaphore = asyncio.Semaphore(MAX_PARALLEL_SENDS)

    async def send_invitation(email: str) -> None:
        with suppress(MailUnavailableError, TimeoutError):
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS), semaphore:
                await mailer.send(build_invitation(inviter, email))
                sent_emails.add(email)

    await asyncio.gather(*map(send_invitation, emails))
    return sent_emails
