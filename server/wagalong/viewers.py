from functools import cache

from sqlalchemy import select

from wagalong.context import Context
from wagalong.geo import CENTER, Position, build_center_parameters
from wagalong.models.dog import Dog
from wagalong.statements import NOW, VIEWER_ID, AnySelect, execute_for_viewer
from wagalong.visibility import Viewer, ViewerDog, ViewerStatus, build_viewer_position

VIEWER = Viewer(VIEWER_ID, CENTER)


@cache
def select_viewer_position() -> AnySelect:
    return (
        select(*build_viewer_position(NOW))
        .join_from(ViewerDog, ViewerStatus)
        .where(ViewerDog.id == VIEWER_ID)
    )


async def get_position_parameters(context: Context, viewer: Dog) -> dict[str, float | None]:
    """The parameter values of VIEWER.position."""
    result = await execute_for_viewer(context, viewer, select_viewer_position())
    lat, lng = result.one()
    return build_center_parameters(None if lat is None else Position(lat, lng))
