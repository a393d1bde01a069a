from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class IdempotencyKeyRow(SQLModel, table=True):
    __tablename__ = "idempotency_keys"

    membership_id: UUID = Field(foreign_key="memberships.id", primary_key=True)
    path: str = Field(primary_key=True)
    key: str = Field(primary_key=True)
    # None only inside the transaction that runs the operation.
    response_json: str | None = None
    # None keeps the key indefinitely.
    expires_at: datetime | None = Field(default=None, index=True)
