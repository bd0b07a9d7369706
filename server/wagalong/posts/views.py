from collections.abc import Sequence

from sqlalchemy import select

from wagalong.dogs.views import DOG_SUMMARY_COLUMNS, build_dog_summary
from wagalong.models.dog import Dog
from wagalong.models.media import Media, build_media_url
from wagalong.models.post import Post
from wagalong.pagination import Page, Paginator
from wagalong.posts.schemas import PostView
from wagalong.statements import VIEWER_ID, AnyRow, AnySelect
from wagalong.visibility import is_in_pack_of


def select_posts() -> AnySelect:
    """The rows that build_post_view reads."""
    return (
        select(
            Post,
            *DOG_SUMMARY_COLUMNS,
            Media.width,
            Media.height,
            is_in_pack_of(VIEWER_ID).label("is_pack_member"),
        )
        .join_from(Post, Dog)
        .join(Media, Media.id == Post.image_id)
    )


def build_post_view(row: AnyRow) -> PostView:
    post = row.Post
    return PostView(
        id=post.id,
        client_id=post.client_id,
        dog_id=post.dog_id,
        dog=build_dog_summary(row),
        is_pack_member=row.is_pack_member,
        image_url=build_media_url(post.image_id),
        image_width=row.width,
        image_height=row.height,
        caption=post.caption,
        hashtags=post.hashtags,
        created_at=post.created_at,
    )


def build_post_page(rows: Sequence[AnyRow], paginator: Paginator) -> Page[PostView]:
    return paginator.build_page(
        rows, get_key=lambda row: (row.Post.created_at, row.Post.id), build_item=build_post_view
    )
