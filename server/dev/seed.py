"""Creates the demo town through the product's own services."""

from dataclasses import replace
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from dev.town import DEMO_DIRECTORY, DemoDog, DemoMessage, DemoNote, DemoPost, Town
from wagalong.auth.passwords import hash_password
from wagalong.chat.conversations import open_conversation
from wagalong.chat.messages import mark_messages_read, send_message
from wagalong.chat.schemas import MessageInput
from wagalong.context import Context
from wagalong.dogs.schemas import DogInput
from wagalong.dogs.service import save_dog
from wagalong.feedback.schemas import FeedbackInput
from wagalong.feedback.service import create_feedback
from wagalong.geo import get_cell
from wagalong.media.service import upload_media
from wagalong.models.dog import Dog
from wagalong.models.feedback import FeedbackStatus
from wagalong.models.user import User, Visibility
from wagalong.pack.requests import send_request
from wagalong.posts.schemas import PostInput
from wagalong.posts.service import create_post
from wagalong.users.service import store_home_cell


async def find_demo_dogs(context: Context, town: Town) -> list[tuple[DemoDog, Dog]]:
    demo_dogs = {demo_dog.email: demo_dog for demo_dog in town.dogs}
    result = await context.session.execute(
        select(User.auth_id, Dog).join(Dog).where(User.auth_id.in_(demo_dogs))
    )
    return [(demo_dogs[email], dog) for email, dog in result]


async def seed_town(context: Context, town: Town) -> None:
    """Create the town once, and move its home areas to the current centre on every start."""
    if not await find_demo_dogs(context, town):
        await create_town(context, town)
    for demo_dog, dog in await find_demo_dogs(context, town):
        await store_home_cell(context, dog, get_cell(town.get_position(demo_dog.home_offset_km)))


async def create_town(context: Context, town: Town) -> None:
    password_hash = await hash_password(town.password)
    dogs = {dog.name: await create_demo_dog(context, dog, password_hash) for dog in town.dogs}
    for sender, receiver in town.requests + town.memberships:
        await send_request(context, dogs[sender], dogs[receiver].id)
    for sender, receiver in town.memberships:
        await send_request(context, dogs[receiver], dogs[sender].id)
    for post in town.posts:
        await create_demo_post(context, post, dogs[post.author])
    for message in town.messages:
        await create_demo_message(context, message, dogs[message.sender], dogs[message.receiver])
    for note in town.notes:
        await create_demo_note(context, note, dogs[note.author])


async def upload_photo(context: Context, owner_id: UUID, file_name: str) -> str:
    content = (DEMO_DIRECTORY / "photos" / file_name).read_bytes()
    return (await upload_media(context, owner_id, content)).url


async def create_demo_dog(context: Context, dog: DemoDog, password_hash: str) -> Dog:
    user = User(
        auth_id=dog.email,
        password_hash=password_hash,
        email_verified_at=context.now,
        visibility=dog.walk.visibility if dog.walk else Visibility.PACK,
        created_at=context.now,
    )
    context.session.add(user)
    await context.session.commit()
    body = DogInput(
        **dog.model_dump(include={"name", "breed", "size", "temperament", "bio"}),
        birth_date=context.now.date() - timedelta(days=dog.age_months * 30.5),
        photo_url=await upload_photo(context, user.id, dog.photo) if dog.photo else None,
    )
    return await save_dog(context, user, body)


async def create_demo_post(context: Context, post: DemoPost, author: Dog) -> None:
    image_url = await upload_photo(context, author.owner_id, post.photo)
    body = PostInput(image_url=image_url, caption=post.caption)
    await create_post(replace(context, now=post.get_time(context.now)), author, body)


async def create_demo_message(
    context: Context, message: DemoMessage, sender: Dog, receiver: Dog
) -> None:
    conversation = await open_conversation(context, sender, receiver.id)
    await mark_messages_read(context, sender, conversation.id)
    body = MessageInput(
        client_id=str(uuid4()),
        conversation_id=conversation.id,
        text=message.text,
        image_url=message.photo and await upload_photo(context, sender.owner_id, message.photo),
    )
    await send_message(replace(context, now=message.get_time(context.now)), sender, body)


async def create_demo_note(context: Context, note: DemoNote, author: Dog) -> None:
    body = FeedbackInput(body=note.body, topic=note.topic, app_version="1.0.0", platform="ios")
    feedback = await create_feedback(replace(context, now=note.get_time(context.now)), author, body)
    if note.reply:
        feedback.status = FeedbackStatus.REPLIED
        feedback.reply = note.reply
        feedback.replied_at = context.now
        feedback.has_unread_reply = True
        await context.session.commit()
