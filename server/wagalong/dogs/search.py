import re
import unicodedata
from itertools import filterfalse
from uuid import UUID

from anyascii import anyascii
from pydantic import TypeAdapter
from sqlalchemy import (
    ColumnElement,
    Select,
    and_,
    exists,
    literal,
    or_,
    select,
    true,
    tuple_,
    union_all,
)
from sqlalchemy.orm import aliased

from wagalong.context import Context
from wagalong.dogs.queries import build_search_result, select_dogs_with_relation
from wagalong.dogs.schemas import DogSearchResult
from wagalong.geo import build_nearby_cell_table
from wagalong.models.dog import Dog, DogNameWord
from wagalong.pagination import Page, Paginator
from wagalong.visibility import is_hidden_from

# (rank of the home cell, matching word, dog id)
SortKey = tuple[int, str, UUID]
SORT_KEY = TypeAdapter(SortKey)
FIRST_KEY = (0, "", UUID(int=0))
# Sorts after the rank of every nearby cell.
DISTANT_RANK = 1_000_000
# Sorts after every character of a normalised word.
MAX_CHARACTER = "\x7f"
WORD_PATTERN = re.compile(r"[a-z0-9%_]+")
# These do not end a word. anyascii also writes letters such as the Arabic ain with them.
APOSTROPHE_PATTERN = re.compile(r"['`]")

OtherWord = aliased(DogNameWord, name="other_word")


def split_search_words(text: str) -> list[str]:
    """The distinct words of `text`, transliterated to lowercase ASCII."""
    folded_text = unicodedata.normalize("NFKC", text).casefold()
    # anyascii would turn the optional vowel marks of Arabic and Hebrew into letters.
    base_text = "".join(filterfalse(unicodedata.combining, folded_text))
    ascii_text = anyascii(base_text).lower()
    words = WORD_PATTERN.findall(APOSTROPHE_PATTERN.sub("", ascii_text))
    return list(dict.fromkeys(words))


async def search_dogs(
    context: Context, viewer: Dog, name: str, paginator: Paginator
) -> Page[DogSearchResult]:
    prefixes = split_search_words(name)
    if not prefixes:
        return Page(items=[], next_cursor=None)
    last_key = paginator.decode_cursor(SORT_KEY) or FIRST_KEY
    matches = select_matches(viewer, prefixes).limit(paginator.fetch_limit)
    candidates = union_all(
        select_nearby_matches(matches, viewer, last_key).limit(paginator.fetch_limit),
        select_distant_matches(matches, viewer, last_key),
    ).subquery()
    result = await context.session.execute(
        select_dogs_with_relation(viewer, context.now)
        .add_columns(candidates.c.rank, candidates.c.word)
        .join_from(candidates, Dog, Dog.id == candidates.c.dog_id)
        .order_by(candidates.c.rank, candidates.c.word, Dog.id)
        .limit(paginator.fetch_limit)
    )
    return paginator.build_page(
        result.all(),
        get_key=lambda row: (row.rank, row.word, row.Dog.id),
        build_item=lambda row: build_search_result(row, viewer, context.now),
    )


def has_prefix(name_word: type[DogNameWord], prefix: str) -> ColumnElement[bool]:
    """A range, because a prepared LIKE cannot use the index."""
    return and_(name_word.word >= prefix, name_word.word < prefix + MAX_CHARACTER)


def select_matches(viewer: Dog, prefixes: list[str]) -> Select[str, UUID]:
    """One row for each dog whose name has a word for every prefix."""
    longest_prefix, *other_prefixes = sorted(prefixes, key=len, reverse=True)
    other_word = exists().where(OtherWord.dog_id == DogNameWord.dog_id)
    has_earlier_match = other_word.where(
        has_prefix(OtherWord, longest_prefix), OtherWord.word < DogNameWord.word
    )
    return (
        select(DogNameWord.word, DogNameWord.dog_id)
        .join(Dog)
        .where(
            has_prefix(DogNameWord, longest_prefix),
            ~has_earlier_match,
            *(other_word.where(has_prefix(OtherWord, prefix)) for prefix in other_prefixes),
            Dog.id != viewer.id,
            ~is_hidden_from(viewer.id),
        )
        .order_by(DogNameWord.word, DogNameWord.dog_id)
    )


def select_nearby_matches(
    matches: Select[str, UUID], viewer: Dog, last_key: SortKey
) -> Select[str, UUID, int]:
    cells = build_nearby_cell_table(viewer.home_cell)
    cell_matches = matches.where(
        DogNameWord.home_cell == cells.c.cell,
        tuple_(cells.c.rank, DogNameWord.word, DogNameWord.dog_id) > last_key,
    ).lateral()
    return (
        select(cell_matches.c.word, cell_matches.c.dog_id, cells.c.rank)
        .join_from(cells, cell_matches, true())
        .where(cells.c.rank >= last_key[0])
        .order_by(cells.c.rank, cell_matches.c.word, cell_matches.c.dog_id)
    )


def select_distant_matches(
    matches: Select[str, UUID], viewer: Dog, last_key: SortKey
) -> Select[str, UUID, int]:
    nearby_cells = select(build_nearby_cell_table(viewer.home_cell).c.cell)
    last_rank, last_word, last_dog_id = last_key
    if last_rank == DISTANT_RANK:
        matches = matches.where(
            tuple_(DogNameWord.word, DogNameWord.dog_id) > (last_word, last_dog_id)
        )
    return matches.add_columns(literal(DISTANT_RANK)).where(
        or_(DogNameWord.home_cell.is_(None), DogNameWord.home_cell.not_in(nearby_cells))
    )
