from datetime import date, datetime, timedelta
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    ColumnElement,
    Select,
    delete,
    exists,
    literal,
    or_,
    select,
    true,
    tuple_,
    union_all,
)
from sqlalchemy.dialects.postgresql import insert

from wagalong.context import Context
from wagalong.deck.schemas import DeckCard, DeckFilters
from wagalong.dogs.age import get_birth_date_ranges
from wagalong.dogs.queries import get_visible_dog
from wagalong.dogs.views import build_dog_card
from wagalong.geo import build_nearby_cell_table
from wagalong.models.deck import Skip
from wagalong.models.dog import Dog
from wagalong.models.pack import PackRequest
from wagalong.pack.queries import is_incoming_request, is_unrepeatable_request
from wagalong.pagination import Page, Paginator
from wagalong.visibility import is_hidden_from, is_in_pack_of

SKIP_DURATION = timedelta(days=30)

# (rank of the home cell, dog id)
SortKey = tuple[int, UUID]
SORT_KEY = TypeAdapter(SortKey)
# Sorts before the rank of every cell.
REQUESTER_RANK = 0
FIRST_KEY = (REQUESTER_RANK, UUID(int=0))


async def list_deck(
    context: Context, dog: Dog, filters: DeckFilters, paginator: Paginator
) -> Page[DeckCard]:
    last_key = paginator.decode_cursor(SORT_KEY) or FIRST_KEY
    eligible_dogs = (
        select_eligible_dogs(dog, context.now)
        .where(*build_filter_conditions(filters, context.now.date()))
        .order_by(Dog.id)
        .limit(paginator.fetch_limit)
    )
    candidates = union_all(
        select_requesters(eligible_dogs, dog, last_key),
        select_nearest(eligible_dogs, dog, last_key).limit(paginator.fetch_limit),
    ).subquery()
    result = await context.session.execute(
        select(Dog, candidates.c.rank)
        .join(candidates, candidates.c.id == Dog.id)
        .order_by(candidates.c.rank, Dog.id)
        .limit(paginator.fetch_limit)
    )
    return paginator.build_page(
        result.all(),
        get_key=lambda row: (row.rank, row.Dog.id),
        build_item=lambda row: DeckCard(
            **vars(build_dog_card(row.Dog, dog, context.now)),
            has_requested=row.rank == REQUESTER_RANK,
        ),
    )


def select_eligible_dogs(viewer: Dog, now: datetime) -> Select[UUID]:
    is_skipped = exists().where(
        Skip.dog_id == viewer.id, Skip.skipped_dog == Dog.id, Skip.until > now
    )
    is_requested = exists().where(
        is_unrepeatable_request(viewer.id, now), PackRequest.to_dog == Dog.id
    )
    return select(Dog.id).where(
        Dog.id != viewer.id,
        ~is_skipped,
        ~is_requested,
        ~is_in_pack_of(viewer.id),
        ~is_hidden_from(viewer.id),
    )


def build_filter_conditions(filters: DeckFilters, today: date) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = []
    if filters.sizes:
        conditions.append(Dog.size.in_(filters.sizes))
    if filters.age_groups:
        ranges = get_birth_date_ranges(today)
        conditions.append(
            or_(*(Dog.birth_date.between(*ranges[group]) for group in set(filters.age_groups)))
        )
    if filters.temperaments:
        conditions.append(Dog.temperament.overlap(filters.temperaments))
    return conditions


def select_requester_ids(viewer: Dog) -> Select[UUID]:
    return select(PackRequest.from_dog).where(is_incoming_request(viewer.id))


def select_requesters(
    eligible_dogs: Select[UUID], viewer: Dog, last_key: SortKey
) -> Select[UUID, int]:
    rank = literal(REQUESTER_RANK).label("rank")
    return eligible_dogs.add_columns(rank).where(
        Dog.id.in_(select_requester_ids(viewer)),
        Dog.home_cell.in_(select(build_nearby_cell_table(viewer.home_cell).c.cell)),
        tuple_(rank, Dog.id) > last_key,
    )


def select_nearest(
    eligible_dogs: Select[UUID], viewer: Dog, last_key: SortKey
) -> Select[UUID, int]:
    """Reads cell by cell, nearest first, and stops once the page is full."""
    cells = build_nearby_cell_table(viewer.home_cell)
    cell_dogs = eligible_dogs.where(
        Dog.home_cell == cells.c.cell,
        Dog.id.not_in(select_requester_ids(viewer)),
        tuple_(cells.c.rank, Dog.id) > last_key,
    ).lateral()
    return (
        select(cell_dogs.c.id, cells.c.rank)
        .join_from(cells, cell_dogs, true())
        .where(cells.c.rank >= last_key[0])
        .order_by(cells.c.rank, cell_dogs.c.id)
    )


async def skip_dog(context: Context, dog: Dog, other_dog_id: UUID) -> None:
    await get_visible_dog(context, dog, other_dog_id)
    until = context.now + SKIP_DURATION
    await context.session.execute(
        insert(Skip)
        .values(dog_id=dog.id, skipped_dog=other_dog_id, until=until)
        .on_conflict_do_update(
            index_elements=[Skip.dog_id, Skip.skipped_dog], set_={"until": until}
        )
    )
    await context.session.commit()


async def remove_skip(context: Context, dog: Dog, other_dog_id: UUID) -> None:
    await context.session.execute(
        delete(Skip).where(Skip.dog_id == dog.id, Skip.skipped_dog == other_dog_id)
    )
    await context.session.commit()


async def delete_expired_skips(context: Context) -> None:
    await context.session.execute(delete(Skip).where(Skip.until <= context.now))
    await context.session.commit()
