import asyncio
from collections.abc import Collection

from floorspot.auth.identity import Member
from floorspot.mail import Mail, Mailer, MailUnavailableError, RecipientRefusedError
from floorspot.organisations.schemas import InvitationStatus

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


async def send_invitations(
    mailer: Mailer, inviter: Member, emails: Collection[str]
) -> dict[str, InvitationStatus]:
    """Return the outcome of the delivery by address."""
    semaphore = asyncio.Semaphore(MAX_PARALLEL_SENDS)

    async def send_invitation(email: str) -> InvitationStatus:
        try:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS), semaphore:
                await mailer.send(build_invitation(inviter, email))
        except RecipientRefusedError:
            return InvitationStatus.RECIPIENT_REFUSED
        except (MailUnavailableError, TimeoutError):
            return InvitationStatus.EMAIL_NOT_SENT
        return InvitationStatus.INVITED

    statuses = await asyncio.gather(*map(send_invitation, emails))
    return dict(zip(emails, statuses, strict=True))
