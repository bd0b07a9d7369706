from uuid import UUID

from fastapi import APIRouter, UploadFile
from fastapi.responses import FileResponse

from wagalong.dependencies import CurrentAccount, RequestContext
from wagalong.media import service
from wagalong.media.schemas import PhotoSize, UploadedMedia

MULTIPART_OVERHEAD_BYTES = 64 * 1024
PHOTO_HEADERS = {
    "Cache-Control": "private, max-age=86400, immutable",
    "Vary": "Authorization",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(tags=["media"])


@router.post(
    "/media", status_code=201, max_body_size=service.MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES
)
async def upload_media(
    context: RequestContext, account: CurrentAccount, file: UploadFile
) -> UploadedMedia:
    return await service.upload_media(context, account.user.id, await file.read())


@router.get(
    "/media/{media_id}",
    response_class=FileResponse,
    responses={200: {"content": {"image/jpeg": {}}}},
)
async def get_media(
    context: RequestContext,
    account: CurrentAccount,
    media_id: UUID,
    size: PhotoSize = PhotoSize.FULL,
) -> FileResponse:
    path = await service.get_readable_path(context, account, media_id, size)
    return FileResponse(path, media_type="image/jpeg", headers=PHOTO_HEADERS)
