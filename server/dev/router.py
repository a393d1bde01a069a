"""Routes with which end-to-end tests read mail, set the clock and create organisations."""

from ipaddress import ip_address

from fastapi import APIRouter, Depends, Request

from dev.jobs import run_all_jobs
from floorspot.auth.profile import get_membership
from floorspot.auth.schemas import Organisation
from floorspot.dependencies import SessionDep, get_context
from floorspot.errors import ForbiddenError
from floorspot.organisations.creation import OrganisationCreate, create_organisation
from floorspot.schemas import EmailAddress, Instant, Schema


async def require_loopback_client(request: Request) -> None:
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise ForbiddenError("The /dev routes accept loopback clients only.")


router = APIRouter(
    prefix="/dev", dependencies=[Depends(require_loopback_client)], include_in_schema=False
)


class SentMail(Schema):
    subject: str
    text: str


class ClockState(Schema):
    now: Instant | None


@router.get("/mail")
async def list_mail(to: EmailAddress, request: Request) -> list[SentMail]:
    outbox = get_context(request).mailer.outbox
    return [SentMail.model_validate(mail) for mail in reversed(outbox) if mail.to == to]


@router.put("/clock")
async def set_clock(body: ClockState, request: Request) -> ClockState:
    context = get_context(request)
    if body.now is None:
        context.clock.resume()
    else:
        context.clock.freeze(body.now)
    await run_all_jobs(context)
    return ClockState(now=context.clock.now())


@router.post("/organisations", status_code=201)
async def add_organisation(body: OrganisationCreate, session: SessionDep) -> Organisation:
    admin = await create_organisation(session, body)
    return (await get_membership(session, admin.id)).organisation
