import re
import unicodedata
from functools import cache
from itertools import filterfalse
from uuid import UUID

from anyascii import anyascii
from pydantic import TypeAdapter
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Integer,
    Select,
    Text,
    Uuid,
    all_,
    and_,
    bindparam,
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
from wagalong.geo import build_nearby_cell_table, list_nearby_cells
from wagalong.models.dog import HAS_SEVERAL_WORDS, Dog, DogNameWord
from wagalong.pagination import FETCH_LIMIT, LAST_ID, Page, Paginator
from wagalong.statements import VIEWER_ID, AnySelect, execute_for_viewer
from wagalong.visibility import is_hidden_from

# (rank of the home cell, matching word, dog id)
SORT_KEY = TypeAdapter(tuple[int, str, UUID])
# Sorts after the rank of every nearby cell.
DISTANT_RANK = 1_000_000
# Sorts after every character of a normalised word.
MAX_CHARACTER = "\x7f"
WORD_PATTERN = re.compile(r"[a-z0-9%_]+")
# These do not end a word. anyascii also writes letters such as the Arabic ain with them.
APOSTROPHE_PATTERN = re.compile(r"['`]")

PREFIX = bindparam("prefix", type_=Text())
OTHER_PATTERNS = bindparam("other_patterns", type_=ARRAY(Text, dimensions=1))
LAST_RANK = bindparam("last_rank", type_=Integer())
LAST_KEY = tuple_(LAST_RANK, bindparam("last_word", type_=Text), LAST_ID)
LAST_DISTANT_KEY = tuple_(
    bindparam("last_distant_word", type_=Text), bindparam("last_distant_id", type_=Uuid)
)

OtherWord = aliased(DogNameWord, name="other_word")


def split_search_words(text: str) -> list[str]:
    """The distinct words of `text`, transliterated to lowercase ASCII."""
    folded_text = unicodedata.normalize("NFKC", text).casefold()
    # anyascii would turn the optional vowel marks of Arabic and Hebrew into letters.
    base_text = "".join(filterfalse(unicodedata.combining, folded_text))
    ascii_text = anyascii(base_text).lower()
    words = WORD_PATTERN.findall(APOSTROPHE_PATTERN.sub("", ascii_text))
    return list(dict.fromkeys(words))


def join_search_words(words: list[str]) -> str:
    """The value of DogNameWord.all_words. A space precedes each word."""
    return "".join(f" {word}" for word in words)


def build_prefix_pattern(prefix: str) -> str:
    """The LIKE pattern of an all_words value in which a word starts with `prefix`."""
    escaped_prefix = prefix.replace("%", r"\%").replace("_", r"\_")
    return f"% {escaped_prefix}%"


async def search_dogs(
    context: Context, viewer: Dog, name: str, paginator: Paginator
) -> Page[DogSearchResult]:
    prefixes = split_search_words(name)
    if not prefixes:
        return Page(items=[], next_cursor=None)
    longest_prefix = max(prefixes, key=len)
    other_prefixes = [prefix for prefix in prefixes if not longest_prefix.startswith(prefix)]
    first_key = (0, longest_prefix, UUID(int=0))
    last_key = paginator.decode_cursor(SORT_KEY) or first_key
    last_rank, last_word, last_id = last_key
    _, last_distant_word, last_distant_id = last_key if last_rank == DISTANT_RANK else first_key
    result = await execute_for_viewer(
        context,
        viewer,
        select_search_page(requires_several_words=bool(other_prefixes)),
        prefix=longest_prefix,
        other_patterns=[build_prefix_pattern(prefix) for prefix in other_prefixes],
        nearby_cells=list_nearby_cells(viewer.home_cell),
        last_rank=last_rank,
        last_word=last_word,
        last_id=last_id,
        last_distant_word=last_distant_word,
        last_distant_id=last_distant_id,
        fetch_limit=paginator.fetch_limit,
    )
    return paginator.build_page(
        result.all(),
        get_key=lambda row: (row.rank, row.word, row.Dog.id),
        build_item=lambda row: build_search_result(row, viewer, context.now),
    )


@cache
def select_search_page(*, requires_several_words: bool) -> AnySelect:
    distant_matches = select_distant_matches()
    if requires_several_words:
        # Implied by OTHER_PATTERNS. It lets the planner use the partial index.
        distant_matches = distant_matches.where(HAS_SEVERAL_WORDS)
    candidates = union_all(select_nearby_matches(), distant_matches).subquery()
    return (
        select_dogs_with_relation()
        .add_columns(candidates.c.rank, candidates.c.word)
        .join_from(candidates, Dog, Dog.id == candidates.c.dog_id)
        .order_by(candidates.c.rank, candidates.c.word, Dog.id)
        .limit(FETCH_LIMIT)
    )


def has_prefix(name_word: type[DogNameWord]) -> ColumnElement[bool]:
    """A range, because a prepared LIKE cannot use the index."""
    return and_(name_word.word >= PREFIX, name_word.word < PREFIX + MAX_CHARACTER)


def select_matches() -> Select[str, UUID]:
    """One row for each dog whose name has a word for PREFIX and for each of OTHER_PATTERNS."""
    has_earlier_match = exists().where(
        OtherWord.dog_id == DogNameWord.dog_id,
        has_prefix(OtherWord),
        OtherWord.word < DogNameWord.word,
    )
    return (
        select(DogNameWord.word, DogNameWord.dog_id)
        .join(Dog)
        .where(
            has_prefix(DogNameWord),
            DogNameWord.all_words.like(all_(OTHER_PATTERNS)),
            ~has_earlier_match,
            Dog.id != VIEWER_ID,
            ~is_hidden_from(VIEWER_ID),
        )
        .order_by(DogNameWord.word, DogNameWord.dog_id)
        .limit(FETCH_LIMIT)
    )


def select_nearby_matches() -> Select[str, UUID, int]:
    """Reads cell by cell, nearest first, and stops after the cell that fills the page."""
    cells = build_nearby_cell_table()
    cell_matches = (
        select_matches()
        .where(
            DogNameWord.home_cell == cells.c.cell,
            tuple_(cells.c.rank, DogNameWord.word, DogNameWord.dog_id) > LAST_KEY,
        )
        .lateral()
    )
    return (
        select(cell_matches.c.word, cell_matches.c.dog_id, cells.c.rank)
        .join_from(cells, cell_matches, true())
        .where(cells.c.rank >= LAST_RANK)
        .order_by(cells.c.rank)
        .fetch(FETCH_LIMIT, with_ties=True)
    )


def select_distant_matches() -> Select[str, UUID, int]:
    nearby_cells = select(build_nearby_cell_table().c.cell)
    return (
        select_matches()
        .add_columns(literal(DISTANT_RANK))
        .where(
            or_(DogNameWord.home_cell.is_(None), DogNameWord.home_cell.not_in(nearby_cells)),
            tuple_(DogNameWord.word, DogNameWord.dog_id) > LAST_DISTANT_KEY,
        )
    )
