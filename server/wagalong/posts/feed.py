from datetime import UTC, datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CTE,
    ColumnElement,
    Select,
    SQLColumnExpression,
    bindparam,
    func,
    select,
    true,
    union,
    union_all,
)

from wagalong.context import Context
from wagalong.geo import build_nearby_cell_table, list_nearby_cells
from wagalong.models.dog import Dog
from wagalong.models.post import Post, TaggedPost
from wagalong.pagination import FETCH_LIMIT, Page, Paginator, select_newest_first
from wagalong.posts.schemas import PostView
from wagalong.posts.views import build_post_page, select_posts
from wagalong.statements import VIEWER_ID, AnySelect, execute_for_viewer
from wagalong.visibility import is_hidden_from, select_pack_member_ids

NO_CUTOFF = datetime(1970, 1, 1, tzinfo=UTC)

# (post id, author's dog id, creation time)
PostKeys = Select[UUID, UUID, datetime]


async def list_feed(
    context: Context, dog: Dog, hashtag: str | None, paginator: Paginator
) -> Page[PostView]:
    """The posts of `dog`, of its Pack and of nearby dogs, newest first."""
    result = await execute_for_viewer(
        context,
        dog,
        select_feed_page(has_hashtag=hashtag is not None),
        hashtag=hashtag and hashtag.lower(),
        nearby_cells=list_nearby_cells(dog.home_cell),
        **paginator.build_newest_first_parameters(),
    )
    return build_post_page(result.all(), paginator)


@cache
def select_feed_page(*, has_hashtag: bool) -> AnySelect:
    model = TaggedPost if has_hashtag else Post
    posts = select(model.id, model.dog_id, model.created_at)
    if has_hashtag:
        posts = posts.where(TaggedPost.hashtag == bindparam("hashtag"))
    posts = select_newest_first(posts, model.created_at, model.id)

    authors = union_all(select_pack_member_ids(VIEWER_ID), select(VIEWER_ID)).subquery()
    candidates = union(
        select_newest_posts(posts, model.dog_id, authors.c.dog_id),
        select_newest_posts(posts, model.home_cell, build_nearby_cell_table().c.cell),
    ).subquery()
    page_ids = select_newest_first(
        select(candidates.c.id), candidates.c.created_at, candidates.c.id
    )
    return (
        select_posts().where(Post.id.in_(page_ids)).order_by(Post.created_at.desc(), Post.id.desc())
    )


def select_newest_posts(
    posts: PostKeys, source_column: SQLColumnExpression[Any], sources: SQLColumnExpression[Any]
) -> Select[UUID, datetime]:
    """At least a page of the newest visible `posts` whose `source_column` is one of `sources`.

    One index probe per source finds its newest post. Only the sources whose newest post reaches the
    cutoff are read further, so the cost does not depend on how many posts exist.
    """
    newest_post = posts.where(source_column == sources).limit(1).lateral()
    newest_posts = select(sources.label("source"), newest_post).join(newest_post, true()).cte()
    cutoff_time = build_cutoff_time(newest_posts)
    source_posts = (
        posts.join(Dog, Dog.id == posts.selected_columns.dog_id)
        .where(
            source_column == newest_posts.c.source,
            posts.selected_columns.created_at >= cutoff_time,
            ~is_hidden_from(VIEWER_ID),
        )
        .lateral()
    )
    return (
        select(source_posts.c.id, source_posts.c.created_at)
        .join_from(newest_posts, source_posts, true())
        .where(newest_posts.c.created_at >= cutoff_time)
    )


def build_cutoff_time(posts: CTE) -> ColumnElement[datetime]:
    """The time at which the visible `posts` alone fill the page, so no older post can be on it."""
    # Sorting before the join makes it stop after a page of authors.
    sorted_posts = select(posts).order_by(posts.c.created_at.desc()).correlate(None).subquery()
    last_time = (
        select(sorted_posts.c.created_at)
        .join(Dog, Dog.id == sorted_posts.c.dog_id)
        .where(~is_hidden_from(VIEWER_ID))
        .order_by(sorted_posts.c.created_at.desc())
        .offset(FETCH_LIMIT - 1)
        .limit(1)
        .cte()
    )
    return func.coalesce(select(last_time).scalar_subquery(), NO_CUTOFF)
