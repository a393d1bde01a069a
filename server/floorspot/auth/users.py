from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.models import UserRow


async def get_or_create_user_id(session: AsyncSession, email: str) -> UUID:
    """`email` must be normalised, as `EmailAddress` and `normalize_email` return it."""
    await session.exec(insert(UserRow).values(id=uuid4(), email=email).on_conflict_do_nothing())
    return (await session.exec(select(UserRow.id).where(UserRow.email == email))).one()
