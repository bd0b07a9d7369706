import re
from functools import cache
from uuid import UUID

from sqlalchemy import bindparam, select

from wagalong.context import Context
from wagalong.dogs.queries import get_visible_dog
from wagalong.errors import ErrorCode, NotFoundError
from wagalong.locks import lock_dogs
from wagalong.media.service import attach_media, delete_media_files, delete_media_rows
from wagalong.models.dog import Dog
from wagalong.models.media import Media
from wagalong.models.post import Post, TaggedPost
from wagalong.pagination import Page, Paginator, select_newest_first
from wagalong.posts.schemas import PostInput, PostView
from wagalong.posts.views import build_post_page, build_post_view, select_posts
from wagalong.statements import VIEWER_ID, AnySelect, execute_for_viewer

HASHTAG_PATTERN = re.compile(r"#([A-Za-z0-9_]+)")


def parse_hashtags(caption: str) -> list[str]:
    return list(dict.fromkeys(hashtag.lower() for hashtag in HASHTAG_PATTERN.findall(caption)))


@cache
def select_own_post() -> AnySelect:
    return select_posts().where(Post.dog_id == VIEWER_ID, Post.client_id == bindparam("client_id"))


async def create_post(context: Context, dog: Dog, body: PostInput) -> PostView:
    """A repeated client_id returns the stored post."""
    # Serialises this with a resend and with a change of the home cell that the post copies.
    await lock_dogs(context, dog.id)
    result = await execute_for_viewer(context, dog, select_own_post(), client_id=body.client_id)
    row = result.one_or_none()
    if row is None:
        post = Post(
            dog_id=dog.id,
            client_id=body.client_id,
            image_id=await attach_media(context, dog.owner_id, body.image_url, field="image_url"),
            caption=body.caption,
            hashtags=parse_hashtags(body.caption),
            home_cell=dog.home_cell,
            created_at=context.now,
        )
        context.session.add(post)
        await context.session.flush()
        index_hashtags(context, post)
        result = await execute_for_viewer(context, dog, select_own_post(), client_id=body.client_id)
        row = result.one()
        await context.session.commit()
    return build_post_view(row)


def index_hashtags(context: Context, post: Post) -> None:
    context.session.add_all(
        TaggedPost(
            id=post.id,
            hashtag=hashtag,
            dog_id=post.dog_id,
            home_cell=post.home_cell,
            created_at=post.created_at,
        )
        for hashtag in post.hashtags
    )


@cache
def select_dog_post_page() -> AnySelect:
    statement = select_posts().where(Post.dog_id == bindparam("dog_id"))
    return select_newest_first(statement, Post.created_at, Post.id)


async def list_dog_posts(
    context: Context, viewer: Dog, dog_id: UUID, paginator: Paginator
) -> Page[PostView]:
    await get_visible_dog(context, viewer, dog_id)
    result = await execute_for_viewer(
        context,
        viewer,
        select_dog_post_page(),
        dog_id=dog_id,
        **paginator.build_newest_first_parameters(),
    )
    return build_post_page(result.all(), paginator)


async def delete_post(context: Context, dog: Dog, post_id: UUID) -> None:
    image_id = select(Post.image_id).where(Post.id == post_id, Post.dog_id == dog.id)
    # The post's foreign key cascades from its photo.
    media_ids = await delete_media_rows(context, Media.id.in_(image_id))
    if not media_ids:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"Post {post_id} not found")
    await context.session.commit()
    await delete_media_files(context, media_ids)
