from typing import Literal
from uuid import UUID

from pydantic import Field

from floorspot.organisations.models import Role
from floorspot.schemas import EmailAddress, Schema

Language = Literal["en", "de"]


class CodeRequest(Schema):
    email: EmailAddress
    language: Language = "en"


class CodeVerification(Schema):
    email: EmailAddress
    code: str = Field(max_length=100)


class SessionToken(Schema):
    token: str


class Organisation(Schema):
    id: UUID
    name: str
    timezone: str
    max_booking_days: int
    auto_release_minutes: int


class HomeZone(Schema):
    id: UUID
    name: str
    floor_id: UUID
    floor_name: str


class Membership(Schema):
    id: UUID
    org_id: UUID
    user_id: UUID
    role: Role
    display_name: str
    team: str
    phone: str | None
    email: str
    share_location: bool
    home_zone_id: UUID | None
    home_zone: HomeZone | None
    organisation: Organisation


class Me(Schema):
    user_id: UUID
    email: str
    memberships: list[Membership]
