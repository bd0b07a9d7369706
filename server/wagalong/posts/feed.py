from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, literal, select, true, union, union_all

from wagalong.context import Context
from wagalong.geo import build_nearby_cell_table
from wagalong.models.dog import Dog
from wagalong.models.post import Post
from wagalong.pagination import Page, Paginator
from wagalong.posts.schemas import PostView
from wagalong.posts.views import load_post_page, select_posts
from wagalong.visibility import is_hidden_from, select_pack_member_ids


async def list_feed(
    context: Context, dog: Dog, hashtag: str | None, paginator: Paginator
) -> Page[PostView]:
    """The posts of `dog`, of its Pack and of nearby dogs, newest first."""
    posts = select(Post.id, Post.created_at).join(Dog).where(~is_hidden_from(dog.id))
    if hashtag is not None:
        posts = posts.where(Post.hashtags.contains([hashtag.lower()]))
    posts = paginator.select_newest_first(posts, Post.created_at, Post.id)

    authors = union_all(select_pack_member_ids(dog.id), select(literal(dog.id))).subquery()
    cells = build_nearby_cell_table(dog.home_cell)
    candidate_ids = union(
        select_newest_ids(posts, Post.dog_id, authors.c.dog_id, paginator.fetch_limit),
        select_newest_ids(posts, Post.home_cell, cells.c.cell, paginator.fetch_limit),
    )
    statement = select_posts(dog).where(Post.id.in_(candidate_ids))
    return await load_post_page(context, statement, paginator)


def select_newest_ids(
    posts: Select[UUID, datetime],
    source_column: SQLColumnExpression[Any],
    sources: SQLColumnExpression[Any],
    limit: int,
) -> Select[UUID]:
    """The newest `limit` of `posts` whose `source_column` is one of `sources`.

    Only the `limit` sources with the newest posts can contribute to the page. One index probe per
    source finds them, so the cost does not depend on how many posts exist.
    """
    newest_post = posts.where(source_column == sources).limit(1).lateral()
    active_sources = (
        select(sources.label("source"))
        .join(newest_post, true())
        .order_by(newest_post.c.created_at.desc(), newest_post.c.id.desc())
        .limit(limit)
        .subquery()
    )
    source_posts = posts.where(source_column == active_sources.c.source).lateral()
    return (
        select(source_posts.c.id)
        .join_from(active_sources, source_posts, true())
        .order_by(source_posts.c.created_at.desc(), source_posts.c.id.desc())
        .limit(limit)
    )
