from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from floorspot.organisations.models import Role
from floorspot.pagination import Page
from floorspot.schemas import EmailAddress, Line, Name, PhoneNumber, Schema, Timezone


class OrganisationUpdate(Schema):
    name: Name | None = None
    timezone: Timezone | None = None
    max_booking_days: Annotated[int, Field(ge=1, le=365)] | None = None
    auto_release_minutes: Annotated[int, Field(ge=5, le=120)] | None = None


class TimezoneOption(Schema):
    """`country` is in English; `utcOffsetMinutes` is the current offset."""

    name: str
    country: str
    utc_offset_minutes: int


class AdminMember(Schema):
    """A membership as admins see it."""

    id: UUID
    org_id: UUID
    user_id: UUID
    email: str
    role: Role
    display_name: str
    team: str
    phone: str | None
    has_signed_in: bool


class AdminMemberPage(Page[AdminMember]):
    total_count: int


class MemberCreate(Schema):
    email: EmailAddress
    role: Role
    display_name: Line = ""
    team: Line = ""
    phone: PhoneNumber | None = None


class MemberUpdate(Schema):
    """`null` clears `phone` and leaves any other field unchanged."""

    role: Role | None = None
    display_name: Line | None = None
    team: Line | None = None
    phone: PhoneNumber | None = None


class InvitedMember(AdminMember):
    email_sent: bool


class BulkInvitation(Schema):
    """`text` holds addresses as pasted from a mail program or a spreadsheet."""

    text: str = Field(max_length=50_000)
    role: Role
    team: Line = ""


class InvitationStatus(StrEnum):
    INVITED = "invited"
    EMAIL_NOT_SENT = "emailNotSent"
    RECIPIENT_REFUSED = "recipientRefused"
    ALREADY_MEMBER = "alreadyMember"
    DUPLICATE = "duplicate"
    INVALID = "invalid"


class InvitationResult(Schema):
    """`membershipId` is set when this entry created a membership."""

    input: str
    status: InvitationStatus
    email: str | None = None
    membership_id: UUID | None = None


class BulkInvitationResponse(Schema):
    results: list[InvitationResult]
