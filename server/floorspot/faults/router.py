from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Query

from floorspot.auth.dependencies import CurrentMember, CurrentStaff
from floorspot.dependencies import Now, SessionDep
from floorspot.faults import queries, service
from floorspot.faults.models import FaultStatus
from floorspot.faults.queries import FaultFilter
from floorspot.faults.schemas import Fault, FaultCounts, FaultCreate, FaultDetail, FaultUpdate
from floorspot.files.processing import MAX_UPLOAD_BODY_BYTES, process_photo
from floorspot.idempotency.service import IdempotencyDep
from floorspot.pagination import DEFAULT_LIMIT, Cursor, Limit, Page

router = APIRouter(prefix="/faults", tags=["faults"])

FloorIdQuery = Annotated[UUID | None, Query(alias="floorId")]
StatusesQuery = Annotated[
    list[FaultStatus] | None, Query(alias="status", max_length=len(FaultStatus))
]


@router.get("")
async def list_faults(
    session: SessionDep,
    member: CurrentMember,
    statuses: StatusesQuery = None,
    floor_id: FloorIdQuery = None,
    resource_id: Annotated[UUID | None, Query(alias="resourceId")] = None,
    mine: bool = False,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_LIMIT,
) -> Page[Fault]:
    """Newest first. Several `status` values group the list by status."""
    fault_filter = FaultFilter(statuses or (), floor_id, resource_id, is_mine=mine)
    return await queries.list_faults(session, member, fault_filter, cursor, limit)


@router.get("/counts")
async def count_faults(
    session: SessionDep, member: CurrentStaff, floor_id: FloorIdQuery = None
) -> FaultCounts:
    return await queries.count_faults(session, member, FaultFilter(floor_id=floor_id))


@router.get("/{fault_id}")
async def get_fault(fault_id: UUID, session: SessionDep, member: CurrentMember) -> FaultDetail:
    return await queries.get_fault_detail(session, member, fault_id)


@router.post("", status_code=201, max_body_size=MAX_UPLOAD_BODY_BYTES)
async def create_fault(
    report: Annotated[FaultCreate, Form(media_type="multipart/form-data")],
    session: SessionDep,
    member: CurrentMember,
    idempotency: IdempotencyDep,
    now: Now,
) -> FaultDetail:
    """The `Idempotency-Key` never expires, because a phone can resend a report at any time."""
    photo = None
    if report.photo:
        await session.commit()  # Frees the connection while the photo is decoded.
        photo = await process_photo(report.photo.file)
    return await idempotency.run_once(
        FaultDetail,
        lambda: service.create_fault(session, member, report, photo, now),
        retention=None,
    )


@router.patch("/{fault_id}")
async def change_fault_status(
    fault_id: UUID,
    update: FaultUpdate,
    session: SessionDep,
    member: CurrentStaff,
    idempotency: IdempotencyDep,
    now: Now,
) -> FaultDetail:
    return await idempotency.run_once(
        FaultDetail, lambda: service.change_fault_status(session, member, fault_id, update, now)
    )
