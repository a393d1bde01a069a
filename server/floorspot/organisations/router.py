from uuid import UUID

from fastapi import APIRouter

from floorspot.auth.dependencies import CurrentAdmin
from floorspot.auth.schemas import Organisation
from floorspot.dependencies import MailerDep, Now, SessionDep
from floorspot.organisations import invitations, member_queries, members, service, timezones
from floorspot.organisations.schemas import (
    AdminMember,
    AdminMemberPage,
    BulkInvitation,
    BulkInvitationResponse,
    InvitedMember,
    MemberCreate,
    MemberUpdate,
    OrganisationUpdate,
    TimezoneOption,
)
from floorspot.pagination import DEFAULT_LIMIT, Cursor, Limit
from floorspot.schemas import Line

router = APIRouter(prefix="/admin", tags=["admin"])


@router.patch("/organisation")
async def update_organisation(
    body: OrganisationUpdate, admin: CurrentAdmin, session: SessionDep
) -> Organisation:
    return await service.update_organisation(session, admin.org_id, body)


@router.get("/timezones")
async def list_timezones(_admin: CurrentAdmin, now: Now) -> list[TimezoneOption]:
    return timezones.list_timezones(now)


@router.get("/members")
async def list_members(
    admin: CurrentAdmin,
    session: SessionDep,
    q: Line = "",
    cursor: Cursor = None,
    limit: Limit = DEFAULT_LIMIT,
) -> AdminMemberPage:
    """`q` matches name, team and e-mail address."""
    return await member_queries.list_members(session, admin.org_id, q, cursor, limit)


@router.post("/members", status_code=201)
async def invite_member(
    body: MemberCreate, admin: CurrentAdmin, session: SessionDep, mailer: MailerDep
) -> InvitedMember:
    return await invitations.invite_member(session, mailer, admin, body)


@router.post("/members/bulk")
async def invite_address_list(
    body: BulkInvitation, admin: CurrentAdmin, session: SessionDep, mailer: MailerDep
) -> BulkInvitationResponse:
    results = await invitations.invite_address_list(session, mailer, admin, body)
    return BulkInvitationResponse(results=results)


@router.get("/members/{membership_id}")
async def get_member(membership_id: UUID, admin: CurrentAdmin, session: SessionDep) -> AdminMember:
    return await member_queries.get_member(session, admin.org_id, membership_id)


@router.patch("/members/{membership_id}")
async def update_member(
    membership_id: UUID, body: MemberUpdate, admin: CurrentAdmin, session: SessionDep
) -> AdminMember:
    return await members.update_member(session, admin.org_id, membership_id, body)


@router.delete("/members/{membership_id}", status_code=204)
async def remove_member(
    membership_id: UUID, admin: CurrentAdmin, session: SessionDep, now: Now
) -> None:
    """Ends the member's running and future bookings and keeps their history."""
    await members.remove_member(session, admin.org_id, membership_id, now)


@router.post("/members/{membership_id}/resend", status_code=204)
async def resend_invitation(
    membership_id: UUID, admin: CurrentAdmin, session: SessionDep, mailer: MailerDep
) -> None:
    await invitations.resend_invitation(session, mailer, admin, membership_id)
