from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, Index, SQLModel


class UserRow(SQLModel, table=True):
    """One per address. An invitation or the first sign-in creates it."""

    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)


class SignInCodeRow(SQLModel, table=True):
    """One per code request, so the rows also count towards the rate limits."""

    __tablename__ = "sign_in_codes"
    __table_args__ = (
        Index("ix_sign_in_codes_email", "email", "created_at"),
        Index("ix_sign_in_codes_client_ip", "client_ip", "created_at"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str
    client_ip: str
    code_hash: str
    attempt_count: int = 0
    is_used: bool = False
    created_at: datetime


class AuthSessionRow(SQLModel, table=True):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    expires_at: datetime
