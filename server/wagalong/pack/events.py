from wagalong.context import Context
from wagalong.models.dog import Dog
from wagalong.realtime import Event


async def emit_to_owners(context: Context, event: Event, *dogs: Dog) -> None:
    await context.runtime.realtime.emit_to_users((dog.owner_id for dog in dogs), event)
