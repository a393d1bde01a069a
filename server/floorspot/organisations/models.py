from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import event, func
from sqlmodel import Field, Index, SQLModel, UniqueConstraint, text

from floorspot.database import create_enum_column
from floorspot.text_search import build_search_text, fold_text


class Role(StrEnum):
    EMPLOYEE = "employee"
    HOUSEKEEPER = "housekeeper"
    ADMIN = "admin"


class OrganisationRow(SQLModel, table=True):
    __tablename__ = "organisations"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    timezone: str
    max_booking_days: int = 14
    auto_release_minutes: int = 15


class MembershipRow(SQLModel, table=True):
    """Removal sets `deleted_at`; inviting the same user again revives the row."""

    __tablename__ = "memberships"
    __table_args__ = (
        UniqueConstraint("user_id", "org_id", name="uq_memberships_user_org"),
        Index(
            "ix_memberships_sort_name",
            "org_id",
            "sort_name",
            "id",
            postgresql_where=text("deleted_at IS NULL"),
        ),
        Index(
            "ix_memberships_search_text",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
        Index("ix_memberships_role", "org_id", "role", postgresql_where=text("deleted_at IS NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisations.id")
    user_id: UUID = Field(foreign_key="users.id")
    role: Role = Field(default=Role.EMPLOYEE, sa_column=create_enum_column(Role))
    email: str
    display_name: str = ""
    team: str = ""
    phone: str | None = None
    share_location: bool = False
    home_zone_id: UUID | None = Field(
        default=None, foreign_key="zones.id", ondelete="SET NULL", index=True
    )
    # Since the invitation. Per membership, so that it reveals no use in another organisation.
    has_signed_in: bool = False
    sort_name: str = ""
    search_text: str = ""
    deleted_at: datetime | None = None

    def update_search_columns(self) -> None:
        name = self.display_name or self.email
        self.sort_name = fold_text(name)
        self.search_text = build_search_text(f"{name} {self.team}")


MEMBER_NAME = func.coalesce(func.nullif(MembershipRow.display_name, ""), MembershipRow.email)
"""The name that other members see: the display name, or else the e-mail address."""


@event.listens_for(MembershipRow, "before_insert")
@event.listens_for(MembershipRow, "before_update")
def _update_search_columns(_mapper: object, _connection: object, row: MembershipRow) -> None:
    row.update_search_columns()
