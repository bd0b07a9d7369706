import re
from uuid import UUID

from sqlalchemy import select

from wagalong.context import Context
from wagalong.dogs.queries import get_visible_dog
from wagalong.errors import ErrorCode, NotFoundError
from wagalong.locks import lock_dogs
from wagalong.media.service import attach_media, delete_media_files, delete_media_rows
from wagalong.models.dog import Dog
from wagalong.models.media import Media
from wagalong.models.post import Post
from wagalong.pagination import Page, Paginator
from wagalong.posts.schemas import PostInput, PostView
from wagalong.posts.views import build_post_view, load_post_page, select_posts

HASHTAG_PATTERN = re.compile(r"#([a-z0-9_]+)")


def parse_hashtags(caption: str) -> list[str]:
    return list(dict.fromkeys(HASHTAG_PATTERN.findall(caption.lower())))


async def create_post(context: Context, dog: Dog, body: PostInput) -> PostView:
    """A repeated client_id returns the stored post."""
    # Serialises this with a resend and with a change of the home cell that the post copies.
    await lock_dogs(context, dog.id)
    statement = select_posts(dog).where(Post.dog_id == dog.id, Post.client_id == body.client_id)
    row = (await context.session.execute(statement)).one_or_none()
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
        row = (await context.session.execute(statement)).one()
        await context.session.commit()
    return build_post_view(row)


async def list_dog_posts(
    context: Context, viewer: Dog, dog_id: UUID, paginator: Paginator
) -> Page[PostView]:
    await get_visible_dog(context, viewer, dog_id)
    statement = select_posts(viewer).where(Post.dog_id == dog_id)
    return await load_post_page(context, statement, paginator)


async def delete_post(context: Context, dog: Dog, post_id: UUID) -> None:
    image_id = select(Post.image_id).where(Post.id == post_id, Post.dog_id == dog.id)
    # The post's foreign key cascades from its photo.
    media_ids = await delete_media_rows(context, Media.id.in_(image_id))
    if not media_ids:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"Post {post_id} not found")
    await context.session.commit()
    await delete_media_files(context, media_ids)
