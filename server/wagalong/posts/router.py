from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from wagalong.dependencies import CurrentDog, Paging, RequestContext
from wagalong.pagination import Page
from wagalong.posts import feed, service
from wagalong.posts.schemas import PostInput, PostView

router = APIRouter(tags=["posts"])


@router.get("/feed")
async def list_feed(
    context: RequestContext,
    dog: CurrentDog,
    paginator: Paging,
    hashtag: Annotated[str | None, Query(pattern=r"^[A-Za-z0-9_]+$", max_length=500)] = None,
) -> Page[PostView]:
    return await feed.list_feed(context, dog, hashtag, paginator)


@router.post("/posts", status_code=201)
async def create_post(context: RequestContext, dog: CurrentDog, body: PostInput) -> PostView:
    return await service.create_post(context, dog, body)


@router.delete("/posts/{post_id}", status_code=204)
async def delete_post(context: RequestContext, dog: CurrentDog, post_id: UUID) -> None:
    await service.delete_post(context, dog, post_id)


@router.get("/dogs/{dog_id}/posts")
async def list_dog_posts(
    context: RequestContext, viewer: CurrentDog, paginator: Paging, dog_id: UUID
) -> Page[PostView]:
    return await service.list_dog_posts(context, viewer, dog_id, paginator)
