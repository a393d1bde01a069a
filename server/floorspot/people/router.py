from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from floorspot.auth.dependencies import CurrentMember
from floorspot.auth.profile import get_membership
from floorspot.auth.schemas import Membership
from floorspot.dependencies import Now, SessionDep
from floorspot.pagination import DEFAULT_LIMIT, Cursor, Limit, Page
from floorspot.people import directory, own_membership, shared_desks
from floorspot.people.schemas import MembershipUpdate, PeopleCount, PeopleFilter, Person
from floorspot.schemas import Line

router = APIRouter(tags=["people"])


@router.get("/people")
async def search_people(
    session: SessionDep,
    viewer: CurrentMember,
    now: Now,
    q: Line = "",
    people_filter: Annotated[PeopleFilter, Query(alias="filter")] = PeopleFilter.EVERYONE,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_LIMIT,
) -> Page[Person]:
    """Matches `q` against name and team, ignoring case, accents and word order."""
    return await directory.search_people(
        session, viewer, now, query=q, people_filter=people_filter, cursor=cursor, limit=limit
    )


@router.get("/people/in-today-count")
async def count_people_in_today(
    session: SessionDep, viewer: CurrentMember, now: Now
) -> PeopleCount:
    """Counts only the members who share their location."""
    return PeopleCount(count=await shared_desks.count_people_in_today(session, viewer, now))


@router.get("/people/{membership_id}")
async def get_person(
    session: SessionDep, viewer: CurrentMember, now: Now, membership_id: UUID
) -> Person:
    return await directory.get_person(session, viewer, now, membership_id)


@router.patch("/me/membership")
async def update_own_membership(
    session: SessionDep, member: CurrentMember, update: MembershipUpdate
) -> Membership:
    await own_membership.update_membership(session, member, update)
    return await get_membership(session, member.id)
