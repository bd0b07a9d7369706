from fastapi import APIRouter

from wagalong.alerts import service
from wagalong.alerts.schemas import WagAlertView
from wagalong.dependencies import CurrentDog, Paging, RequestContext
from wagalong.pagination import Page

router = APIRouter(tags=["alerts"])


@router.get("/alerts")
async def list_alerts(
    context: RequestContext, dog: CurrentDog, paginator: Paging
) -> Page[WagAlertView]:
    return await service.list_alerts(context, dog, paginator)
