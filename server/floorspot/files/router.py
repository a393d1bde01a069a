from uuid import UUID

from fastapi import APIRouter, Response, UploadFile

from floorspot.auth.dependencies import CurrentAdmin, CurrentMember
from floorspot.dependencies import Now, SessionDep
from floorspot.files import service
from floorspot.files.images import OUTPUT_CONTENT_TYPE
from floorspot.files.processing import MAX_UPLOAD_BODY_BYTES, process_plan
from floorspot.files.schemas import PlanImage

router = APIRouter(tags=["files"])

FILE_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    "Vary": "Authorization",
    "X-Content-Type-Options": "nosniff",
}


@router.get(
    "/files/{file_id}",
    response_class=Response,
    responses={200: {"content": {OUTPUT_CONTENT_TYPE: {}}}},
)
async def get_file(file_id: UUID, member: CurrentMember, session: SessionDep) -> Response:
    file = await service.get_file(session, member.org_id, file_id)
    return Response(file.content, media_type=file.content_type, headers=FILE_HEADERS)


@router.post("/admin/plan-images", status_code=201, max_body_size=MAX_UPLOAD_BODY_BYTES)
async def upload_plan_image(
    file: UploadFile, admin: CurrentAdmin, session: SessionDep, now: Now
) -> PlanImage:
    await session.commit()  # Frees the connection while the image is processed.
    return await service.store_plan(session, admin.org_id, await process_plan(file.file), now)
