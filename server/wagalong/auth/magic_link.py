"""Sign-in by a mailed link or code."""

import hmac
import logging
import secrets
from collections.abc import Sequence
from datetime import timedelta
from email.message import EmailMessage
from email.utils import make_msgid
from urllib.parse import urlencode
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from wagalong.auth.schemas import SIGN_IN_CODE_LENGTH, MailSessionToken
from wagalong.auth.sessions import create_session_token, revoke_sessions
from wagalong.context import Context
from wagalong.errors import ApiError, ErrorCode, UnavailableError
from wagalong.mail import MailDeliveryError
from wagalong.models.auth import AuthSession, SignInCode, SignInMethod
from wagalong.models.dog import Dog
from wagalong.models.pack import PackRequest, RequestStatus
from wagalong.models.user import User, Visibility
from wagalong.rate_limiter import RateLimit
from wagalong.rendering import render_template
from wagalong.wag.service import clear_wag_status, emit_wag_changed

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 15
MAX_CODE_ATTEMPTS = 5
MAIL_LIMIT = RateLimit("sign_in_mail", "5 per hour; 10 per day", ErrorCode.TOO_MANY_MAILS)


async def send_magic_link(context: Context, email: str) -> None:
    await context.runtime.rate_limiter.record_hit(MAIL_LIMIT, email)
    code = str(secrets.randbelow(10**SIGN_IN_CODE_LENGTH)).zfill(SIGN_IN_CODE_LENGTH)
    try:
        await context.runtime.mail_sender.send(build_sign_in_mail(context, email, code))
    except MailDeliveryError as error:
        logger.error("Sign-in mail delivery failed: %s", error)
        # No code is stored, so a free retry grants no further guesses.
        await context.runtime.rate_limiter.clear_hits(MAIL_LIMIT, email)
        raise UnavailableError(ErrorCode.MAIL_UNAVAILABLE, "SMTP delivery failed") from error
    await store_code(context, email, code)


async def store_code(context: Context, email: str, code: str) -> None:
    values = {
        "code_hash": hash_code(context, email, code),
        "failed_attempt_count": 0,
        "expires_at": context.now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await context.session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    await context.session.commit()


def hash_code(context: Context, email: str, code: str) -> str:
    """Keyed, because an unkeyed hash of eight digits is reversed by enumeration."""
    secret = context.runtime.settings.jwt_secret.get_secret_value()
    return hmac.new(secret.encode(), f"sign-in-code:{email}:{code}".encode(), "sha256").hexdigest()


def build_sign_in_mail(context: Context, email: str, code: str) -> EmailMessage:
    settings = context.runtime.settings
    values = {
        "code": code,
        "link": settings.build_public_url(f"/sign-in?{urlencode({'email': email, 'code': code})}"),
        "lifetime_minutes": CODE_LIFETIME_MINUTES,
    }
    message = EmailMessage()
    message["From"] = str(settings.mail_from)
    message["To"] = email
    message["Subject"] = "Sign in to Wagalong"
    message["Date"] = context.now
    message["Message-ID"] = make_msgid(domain=settings.public_url.host)
    message.set_content(render_template("sign_in_mail.txt", **values))
    message.add_alternative(render_template("sign_in_mail.html", **values), subtype="html")
    return message


async def verify_sign_in_code(context: Context, email: str, code: str) -> MailSessionToken:
    await consume_code(context, email, code)
    user = await lock_or_create_user(context, email)
    socket_ids: Sequence[str] = []
    stopped_dog_ids: Sequence[UUID] = []
    # Whoever chose the password has never proved that the address is theirs.
    needs_reset = user.email_verified_at is None and user.password_hash is not None
    if needs_reset:
        user.password_hash = None
        user.push_token = None
        user.visibility = Visibility.PACK
        socket_ids = await revoke_sessions(context, AuthSession.user_id == user.id)
        stopped_dog_ids = await clear_wag_status(context, user.id)
        await cancel_sent_requests(context, user)
    user.email_verified_at = context.now
    token = await create_session_token(context, user, SignInMethod.MAIL)
    await context.session.commit()
    await context.runtime.realtime.disconnect_sockets(socket_ids)
    await emit_wag_changed(context, stopped_dog_ids)
    return MailSessionToken(token=token, was_account_reset=needs_reset)


async def cancel_sent_requests(context: Context, user: User) -> None:
    """Otherwise their receivers could join the Pack after the owner has reviewed it."""
    await context.session.execute(
        update(PackRequest)
        .where(
            PackRequest.from_dog.in_(select(Dog.id).where(Dog.owner_id == user.id)),
            PackRequest.status == RequestStatus.PENDING,
        )
        .values(status=RequestStatus.CANCELLED)
    )


async def consume_code(context: Context, email: str, code: str) -> None:
    stored_code = await context.session.scalar(
        select(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.expires_at > context.now,
            SignInCode.failed_attempt_count < MAX_CODE_ATTEMPTS,
        )
        .with_for_update()
    )
    if stored_code is not None:
        if hmac.compare_digest(stored_code.code_hash, hash_code(context, email, code)):
            await context.session.delete(stored_code)
            return
        stored_code.failed_attempt_count += 1
        await context.session.commit()
    raise ApiError(ErrorCode.INVALID_CODE, "code: wrong, used or expired", fields=["code"])


async def lock_or_create_user(context: Context, email: str) -> User:
    await context.session.execute(
        insert(User).values(auth_id=email, created_at=context.now).on_conflict_do_nothing()
    )
    users = await context.session.scalars(
        select(User).where(User.auth_id == email).with_for_update(key_share=True)
    )
    return users.one()


async def delete_expired_codes(context: Context) -> None:
    await context.session.execute(delete(SignInCode).where(SignInCode.expires_at <= context.now))
    await context.session.commit()
