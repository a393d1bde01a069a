"""Who is calling. Read from the database on every request, so a revocation acts at once."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import SQLColumnExpression, bindparam, join, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.models import AuthSessionRow, UserRow
from floorspot.errors import DomainError, ForbiddenError, UnauthenticatedError
from floorspot.organisations.models import MembershipRow, OrganisationRow, Role

STAFF_ROLES = (Role.HOUSEKEEPER, Role.ADMIN)


class NoMembershipError(ForbiddenError):
    code = "no_membership"
    message = "The user is not a member of the selected organisation."


class OrganisationRequiredError(DomainError):
    code = "organisation_required"
    message = "The user has several memberships, so X-Org-Id is required."


@dataclass(frozen=True, slots=True)
class User:
    id: UUID
    email: str
    auth_session_id: UUID


@dataclass(frozen=True, slots=True)
class Member:
    """A membership with its organisation's settings. `id` is the membership's id."""

    id: UUID
    org_id: UUID
    user_id: UUID
    role: Role
    email: str
    display_name: str
    team: str
    share_location: bool
    home_zone_id: UUID | None
    org_name: str
    timezone: ZoneInfo
    max_booking_days: int
    auto_release_minutes: int

    @property
    def is_staff(self) -> bool:
        return self.role in STAFF_ROLES


_MEMBERS = join(MembershipRow, OrganisationRow)
_MEMBER_COLUMNS: tuple[SQLColumnExpression[Any], ...] = (
    col(MembershipRow.id),
    col(MembershipRow.org_id),
    col(MembershipRow.user_id),
    col(MembershipRow.role),
    col(MembershipRow.email),
    col(MembershipRow.display_name),
    col(MembershipRow.team),
    col(MembershipRow.share_location),
    col(MembershipRow.home_zone_id),
    col(OrganisationRow.name).label("org_name"),
    col(OrganisationRow.timezone),
    col(OrganisationRow.max_booking_days),
    col(OrganisationRow.auto_release_minutes),
)
_IS_GIVEN_SESSION = col(AuthSessionRow.id) == bindparam("auth_session_id")

_SELECT_SESSION_USER = (
    select(col(UserRow.id), col(UserRow.email)).join(AuthSessionRow).where(_IS_GIVEN_SESSION)
)
# A session without memberships yields one row of NULLs; a revoked session yields none.
_SELECT_SESSION_MEMBERS = (
    select(*_MEMBER_COLUMNS)
    .select_from(AuthSessionRow)
    .outerjoin(
        _MEMBERS,
        (col(MembershipRow.user_id) == col(AuthSessionRow.user_id))
        & col(MembershipRow.deleted_at).is_(None),
    )
    .where(_IS_GIVEN_SESSION)
)


async def authenticate_user(session: AsyncSession, auth_session_id: UUID) -> User:
    connection = await session.connection()
    result = await connection.execute(_SELECT_SESSION_USER, {"auth_session_id": auth_session_id})
    row = result.first()
    if row is None:
        raise UnauthenticatedError
    return User(row.id, row.email, auth_session_id)


async def authenticate_member(
    session: AsyncSession, auth_session_id: UUID, org_id: UUID | None
) -> Member:
    """Return the session's membership in `org_id`, or its only one if `org_id` is None."""
    connection = await session.connection()
    result = await connection.execute(_SELECT_SESSION_MEMBERS, {"auth_session_id": auth_session_id})
    rows = result.all()
    if not rows:
        raise UnauthenticatedError
    matches = [row for row in rows if row.id is not None and org_id in (None, row.org_id)]
    if not matches:
        raise NoMembershipError
    if len(matches) > 1:
        raise OrganisationRequiredError
    [row] = matches
    return Member(**{**row._asdict(), "timezone": ZoneInfo(row.timezone)})
