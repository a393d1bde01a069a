from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from floorspot.auth.identity import Member, User, authenticate_member, authenticate_user
from floorspot.auth.tokens import decode_token
from floorspot.dependencies import SessionDep, get_context
from floorspot.errors import ForbiddenError, UnauthenticatedError
from floorspot.organisations.models import Role

_Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def _get_auth_session_id(request: Request, credentials: _Credentials) -> UUID:
    if credentials is None:
        raise UnauthenticatedError
    return decode_token(credentials.credentials, get_context(request).settings.secret_key)


async def _get_user(request: Request, session: SessionDep, credentials: _Credentials) -> User:
    return await authenticate_user(session, _get_auth_session_id(request, credentials))


async def _get_member(
    request: Request,
    session: SessionDep,
    credentials: _Credentials,
    selected_org_id: Annotated[UUID | None, Header(alias="X-Org-Id")] = None,
) -> Member:
    auth_session_id = _get_auth_session_id(request, credentials)
    return await authenticate_member(session, auth_session_id, selected_org_id)


CurrentUser = Annotated[User, Depends(_get_user)]
CurrentMember = Annotated[Member, Depends(_get_member)]


async def _get_staff_member(member: CurrentMember) -> Member:
    if not member.is_staff:
        raise ForbiddenError("This operation requires the role housekeeper or admin.")
    return member


async def _get_admin(member: CurrentMember) -> Member:
    if member.role != Role.ADMIN:
        raise ForbiddenError("This operation requires the role admin.")
    return member


CurrentStaff = Annotated[Member, Depends(_get_staff_member)]
CurrentAdmin = Annotated[Member, Depends(_get_admin)]
