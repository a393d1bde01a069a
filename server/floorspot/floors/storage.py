from collections.abc import Sequence

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.floors.errors import DuplicateIdError
from floorspot.floors.models import ZoneRow
from floorspot.resources.models import ResourceRow


async def save_rows(session: AsyncSession, rows: Sequence[ResourceRow | ZoneRow]) -> None:
    session.add_all(rows)
    try:
        await session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise DuplicateIdError from error
        raise
