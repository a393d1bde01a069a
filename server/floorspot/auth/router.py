from fastapi import APIRouter, Request

from floorspot.auth.code_mail import build_code_mail
from floorspot.auth.codes import InvalidCodeError, create_code, discard_code, redeem_code
from floorspot.auth.dependencies import CurrentUser
from floorspot.auth.profile import list_memberships
from floorspot.auth.schemas import CodeRequest, CodeVerification, Me, SessionToken
from floorspot.auth.sessions import create_auth_session, revoke_auth_session
from floorspot.dependencies import MailerDep, SessionDep, get_context
from floorspot.mail import MailUnavailableError

router = APIRouter(tags=["auth"])


@router.post("/auth/code", status_code=204)
async def request_code(
    body: CodeRequest, request: Request, session: SessionDep, mailer: MailerDep
) -> None:
    """Sends a code to any address, so the reply does not reveal who is a member."""
    secret_key = get_context(request).settings.secret_key
    client_ip = request.client.host if request.client else ""
    code = await create_code(session, body.email, client_ip, secret_key)
    # Returns the connection to the pool, so that a slow SMTP server delays no other request.
    await session.commit()
    try:
        await mailer.send(build_code_mail(body.email, code, body.language))
    except MailUnavailableError:
        # The code of a refused recipient stays, so the rate limit also bounds guessing mailboxes.
        await discard_code(session, body.email, code, secret_key)
        await session.commit()
        raise


@router.post("/auth/verify")
async def verify_code(
    body: CodeVerification, request: Request, session: SessionDep
) -> SessionToken:
    secret_key = get_context(request).settings.secret_key
    if not await redeem_code(session, body.email, body.code, secret_key):
        # The error would otherwise roll the counted attempt back.
        await session.commit()
        raise InvalidCodeError
    return SessionToken(token=await create_auth_session(session, body.email, secret_key))


@router.post("/auth/logout", status_code=204)
async def sign_out(user: CurrentUser, session: SessionDep) -> None:
    await revoke_auth_session(session, user.auth_session_id)


@router.get("/me")
async def get_me(user: CurrentUser, session: SessionDep) -> Me:
    memberships = await list_memberships(session, user.id)
    return Me(user_id=user.id, email=user.email, memberships=memberships)
