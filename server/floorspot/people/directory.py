from datetime import datetime
from enum import IntEnum
from functools import lru_cache
from operator import itemgetter
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    ColumnElement,
    Select,
    Text,
    and_,
    bindparam,
    func,
    literal,
    select,
    true,
    tuple_,
)
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.identity import Member
from floorspot.database import fetch_dicts
from floorspot.errors import NotFoundError
from floorspot.organisations.models import MembershipRow
from floorspot.pagination import CursorText, Page, decode_cursor, split_page
from floorspot.people.schemas import PeopleFilter, Person
from floorspot.people.shared_desks import IS_IN_TODAY, SHARED_DESK, build_today_parameters
from floorspot.text_search import escape_like, split_query


class Rank(IntEnum):
    """Whether every word of the query starts a word: "an" ranks Anna before Alan."""

    WORD_START = 0
    INSIDE_WORD = 1


# The shortest word that yields a trigram. At the start of a word, the preceding space counts.
TRIGRAM_WORD_LENGTHS = {Rank.WORD_START: 2, Rank.INSIDE_WORD: 3}

_CURSOR_KEY = TypeAdapter(tuple[Rank, CursorText, UUID])
_FIRST_KEY = (Rank.WORD_START, "", UUID(int=0))
_SORT_KEY = (col(MembershipRow.sort_name), col(MembershipRow.id))
_TEAM = col(MembershipRow.team)

_SELECT_PEOPLE: Select[Any] = select(
    *_SORT_KEY,
    col(MembershipRow.display_name),
    _TEAM,
    col(MembershipRow.phone),
    col(MembershipRow.email),
    SHARED_DESK,
).where(col(MembershipRow.org_id) == bindparam("org_id"), col(MembershipRow.deleted_at).is_(None))
_SELECT_PERSON = _SELECT_PEOPLE.where(col(MembershipRow.id) == bindparam("membership_id"))

_CONDITIONS_BY_FILTER: dict[PeopleFilter, ColumnElement[bool]] = {
    PeopleFilter.EVERYONE: true(),
    PeopleFilter.IN_TODAY: IS_IN_TODAY,
    PeopleFilter.MY_TEAM: and_(_TEAM != "", func.lower(_TEAM) == func.lower(bindparam("own_team"))),
}


async def search_people(
    session: AsyncSession,
    viewer: Member,
    now: datetime,
    *,
    query: str,
    people_filter: PeopleFilter,
    cursor: str | None,
    limit: int,
) -> Page[Person]:
    """Return the members whose name or team contains every word of `query`, by rank and name.

    Each rank is read on its own, so that the name index supplies the order and a short query
    does not sort thousands of matches.
    """
    words = [escape_like(word) for word in split_query(query)]
    first_rank, *last_key = decode_cursor(cursor, _CURSOR_KEY) if cursor else _FIRST_KEY
    parameters = {
        **build_today_parameters(viewer, now),
        **{f"word_start_{index}": f"% {word}%" for index, word in enumerate(words)},
        **{f"inside_word_{index}": f"%{word}%" for index, word in enumerate(words)},
        "own_team": viewer.team,
    }
    rows: list[dict[str, Any]] = []
    for rank in list(Rank)[first_rank:]:
        if len(rows) > limit:
            break
        parameters["last_name"], parameters["last_id"] = (
            last_key if rank == first_rank else _FIRST_KEY[1:]
        )
        parameters["row_limit"] = limit + 1 - len(rows)
        has_trigram = any(len(word) >= TRIGRAM_WORD_LENGTHS[rank] for word in words)
        statement = _build_search(rank, len(words), has_trigram, people_filter)
        rows += await fetch_dicts(session, statement, parameters)

    page_rows, next_cursor = split_page(rows, limit, itemgetter("rank", "sort_name", "id"))
    return Page[Person].model_validate({"items": page_rows, "next_cursor": next_cursor})


async def get_person(
    session: AsyncSession, viewer: Member, now: datetime, membership_id: UUID
) -> Person:
    parameters = {**build_today_parameters(viewer, now), "membership_id": membership_id}
    rows = await fetch_dicts(session, _SELECT_PERSON, parameters)
    if not rows:
        raise NotFoundError(f"Membership {membership_id} does not exist.")
    return Person.model_validate(rows[0])


@lru_cache
def _build_search(
    rank: Rank, word_count: int, has_trigram: bool, people_filter: PeopleFilter
) -> Select[Any]:
    def match_all(prefix: str) -> ColumnElement[bool]:
        patterns = (bindparam(f"{prefix}_{index}", type_=Text) for index in range(word_count))
        return and_(true(), *map(col(MembershipRow.search_text).like, patterns))

    has_rank = match_all("word_start")
    if rank == Rank.INSIDE_WORD:
        has_rank = match_all("inside_word") & ~has_rank
    # Appending "" hides the name index, so PostgreSQL sorts what the trigram index finds. It would
    # otherwise walk all members in name order in search of a rare word.
    name, membership_id = _SORT_KEY
    sort_key = (name + "" if has_trigram else name, membership_id)
    return (
        _SELECT_PEOPLE.add_columns(literal(rank.value).label("rank"))
        .where(
            has_rank,
            _CONDITIONS_BY_FILTER[people_filter],
            tuple_(*sort_key) > tuple_(bindparam("last_name"), bindparam("last_id")),
        )
        .order_by(*sort_key)
        .limit(bindparam("row_limit"))
    )
