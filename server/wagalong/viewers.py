from uuid import UUID

from sqlalchemy import Double, literal, select

from wagalong.context import Context
from wagalong.geo import Position, SqlPosition
from wagalong.visibility import Viewer, ViewerDog, ViewerStatus, build_viewer_position


async def get_viewer_position(context: Context, dog_id: UUID) -> Position | None:
    result = await context.session.execute(
        select(*build_viewer_position(context.now))
        .join_from(ViewerDog, ViewerStatus)
        .where(ViewerDog.id == dog_id)
    )
    lat, lng = result.one()
    return None if lat is None else Position(lat, lng)


def build_viewer(dog_id: UUID, position: Position | None) -> Viewer:
    lat, lng = position or (None, None)
    return Viewer(dog_id, SqlPosition(literal(lat, Double), literal(lng, Double)))
