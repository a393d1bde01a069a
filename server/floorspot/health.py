from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from floorspot.dependencies import SessionDep
from floorspot.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(session: SessionDep) -> Health:
    """Answers 503 while the database is unreachable."""
    await session.exec(select(1))
    return Health()
