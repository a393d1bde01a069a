"""Invitations. They commit before they send mail, so an SMTP failure keeps the membership."""

from uuid import UUID

from pydantic import ValidationError
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.identity import Member
from floorspot.mail import Mailer
from floorspot.organisations.address_list import AddressEntry, parse_address_list
from floorspot.organisations.errors import AlreadyMemberError, TooManyAddressesError
from floorspot.organisations.invitation_mail import build_invitation, send_invitations
from floorspot.organisations.member_queries import get_member
from floorspot.organisations.members import add_members
from floorspot.organisations.schemas import (
    BulkInvitation,
    InvitationResult,
    InvitationStatus,
    InvitedMember,
    MemberCreate,
)

MAX_ADDRESS_COUNT = 200


async def invite_member(
    session: AsyncSession, mailer: Mailer, admin: Member, body: MemberCreate
) -> InvitedMember:
    added = await add_members(session, admin.org_id, [body])
    if not added:
        raise AlreadyMemberError
    member = await get_member(session, admin.org_id, added[body.email].id)
    await session.commit()
    statuses = await send_invitations(mailer, admin, added)
    is_sent = statuses[body.email] == InvitationStatus.INVITED
    return InvitedMember(**dict(member), email_sent=is_sent)


async def resend_invitation(
    session: AsyncSession, mailer: Mailer, admin: Member, membership_id: UUID
) -> None:
    member = await get_member(session, admin.org_id, membership_id)
    await session.commit()
    await mailer.send(build_invitation(admin, member.email))


async def invite_address_list(
    session: AsyncSession, mailer: Mailer, admin: Member, body: BulkInvitation
) -> list[InvitationResult]:
    """Return one result per entry of `body.text`, in order."""
    results, invitees = _check_entries(body)
    added = await add_members(session, admin.org_id, invitees)
    await session.commit()
    statuses = await send_invitations(mailer, admin, added)
    for result in results:
        if result.status != InvitationStatus.INVITED:
            continue
        if result.email not in added:
            result.status = InvitationStatus.ALREADY_MEMBER
            continue
        result.membership_id = added[result.email].id
        result.status = statuses[result.email]
    return results


def _check_entries(body: BulkInvitation) -> tuple[list[InvitationResult], list[MemberCreate]]:
    """Return provisional results, and the people behind those that are marked as invited."""
    entries = parse_address_list(body.text)
    address_count = sum("@" in entry.address for entry in entries)
    if address_count > MAX_ADDRESS_COUNT:
        raise TooManyAddressesError(
            f"text has {address_count} addresses; the limit is {MAX_ADDRESS_COUNT}.",
            max_count=MAX_ADDRESS_COUNT,
        )
    results = []
    invitees: dict[str, MemberCreate] = {}
    for entry in entries:
        invitee = _validate_entry(entry, body)
        if invitee is None:
            results.append(InvitationResult(input=entry.text, status=InvitationStatus.INVALID))
            continue
        is_duplicate = invitee.email in invitees
        status = InvitationStatus.DUPLICATE if is_duplicate else InvitationStatus.INVITED
        results.append(InvitationResult(input=entry.text, status=status, email=invitee.email))
        invitees.setdefault(invitee.email, invitee)
    return results, list(invitees.values())


def _validate_entry(entry: AddressEntry, body: BulkInvitation) -> MemberCreate | None:
    try:
        return MemberCreate(
            email=entry.address, display_name=entry.name, role=body.role, team=body.team
        )
    except ValidationError:
        return None
