from datetime import timedelta
from functools import cache
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    Integer,
    Select,
    any_,
    bindparam,
    delete,
    literal,
    select,
    true,
    tuple_,
    union_all,
)
from sqlalchemy.dialects.postgresql import insert

from wagalong.context import Context
from wagalong.deck.filters import build_filter_parameters, matches_filters
from wagalong.deck.schemas import DeckCard, DeckFilters
from wagalong.dogs.queries import get_visible_dog
from wagalong.dogs.views import build_dog_card
from wagalong.geo import NEARBY_CELLS, build_nearby_cell_table, list_nearby_cells
from wagalong.models.deck import Skip
from wagalong.models.dog import Dog
from wagalong.models.pack import PackRequest
from wagalong.pack.queries import is_incoming_request, is_unrepeatable_request
from wagalong.pagination import FETCH_LIMIT, LAST_ID, Page, Paginator
from wagalong.statements import NOW, VIEWER_ID, AnySelect, execute_for_viewer
from wagalong.visibility import is_hidden_from, is_in_pack_of

SKIP_DURATION = timedelta(days=30)

# (rank of the home cell, dog id)
SORT_KEY = TypeAdapter(tuple[int, UUID])
# Sorts before the rank of every cell.
REQUESTER_RANK = 0
FIRST_KEY = (REQUESTER_RANK, UUID(int=0))

LAST_RANK = bindparam("last_rank", type_=Integer())
LAST_KEY = tuple_(LAST_RANK, LAST_ID)


async def list_deck(
    context: Context, dog: Dog, filters: DeckFilters, paginator: Paginator
) -> Page[DeckCard]:
    last_rank, last_id = paginator.decode_cursor(SORT_KEY) or FIRST_KEY
    result = await execute_for_viewer(
        context,
        dog,
        select_deck_page(),
        nearby_cells=list_nearby_cells(dog.home_cell),
        last_rank=last_rank,
        last_id=last_id,
        fetch_limit=paginator.fetch_limit,
        **build_filter_parameters(filters, context.now.date()),
    )
    return paginator.build_page(
        result.all(),
        get_key=lambda row: (row.rank, row.Dog.id),
        build_item=lambda row: DeckCard(
            **vars(build_dog_card(row.Dog, dog, context.now)),
            has_requested=row.rank == REQUESTER_RANK,
        ),
    )


@cache
def select_deck_page() -> AnySelect:
    candidates = union_all(select_requesters(), select_nearest()).subquery()
    return (
        select(Dog, candidates.c.rank)
        .join(candidates, candidates.c.id == Dog.id)
        .order_by(candidates.c.rank, Dog.id)
        .limit(FETCH_LIMIT)
    )


def select_skipped_ids() -> Select[UUID]:
    return select(Skip.skipped_dog).where(Skip.dog_id == VIEWER_ID, Skip.until > NOW)


def select_eligible_dogs(skipped_ids: Select[UUID]) -> Select[UUID]:
    # NOT IN reads a list once into a hash table; NOT EXISTS would probe an index for every dog.
    requested_ids = select(PackRequest.to_dog).where(is_unrepeatable_request(VIEWER_ID, NOW))
    return (
        select(Dog.id)
        .where(
            matches_filters(),
            Dog.id != VIEWER_ID,
            Dog.id.not_in(skipped_ids),
            Dog.id.not_in(requested_ids),
            ~is_in_pack_of(VIEWER_ID),
            ~is_hidden_from(VIEWER_ID),
        )
        .order_by(Dog.id)
        .limit(FETCH_LIMIT)
    )


def select_requester_ids() -> Select[UUID]:
    return select(PackRequest.from_dog).where(is_incoming_request(VIEWER_ID))


def select_requesters() -> Select[UUID, int]:
    rank = literal(REQUESTER_RANK).label("rank")
    # Requesters are few, so one index probe for each costs less than reading every skip.
    requester_skip = select_skipped_ids().where(Skip.skipped_dog == Dog.id)
    return (
        select_eligible_dogs(requester_skip)
        .add_columns(rank)
        .where(
            Dog.id.in_(select_requester_ids()),
            Dog.home_cell == any_(NEARBY_CELLS),
            tuple_(rank, Dog.id) > LAST_KEY,
        )
    )


def select_nearest() -> Select[UUID, int]:
    """Reads cell by cell, nearest first, and stops after the cell that fills the page."""
    cells = build_nearby_cell_table()
    cell_dogs = (
        select_eligible_dogs(select_skipped_ids())
        .where(
            Dog.home_cell == cells.c.cell,
            Dog.id.not_in(select_requester_ids()),
            tuple_(cells.c.rank, Dog.id) > LAST_KEY,
        )
        .lateral()
    )
    return (
        select(cell_dogs.c.id, cells.c.rank)
        .join_from(cells, cell_dogs, true())
        .where(cells.c.rank >= LAST_RANK)
        .order_by(cells.c.rank)
        .fetch(FETCH_LIMIT, with_ties=True)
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
