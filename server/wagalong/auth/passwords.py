import asyncio
import unicodedata

from passlib.context import CryptContext

password_context = CryptContext(schemes=["bcrypt_sha256"])


def normalize_password(password: str) -> str:
    """Keyboards encode one accented letter in different ways."""
    return unicodedata.normalize("NFC", password)


async def hash_password(password: str) -> str:
    return str(await asyncio.to_thread(password_context.hash, normalize_password(password)))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """A `password_hash` of None is a mismatch that takes as long as a real comparison."""
    normalized = normalize_password(password)
    return bool(await asyncio.to_thread(password_context.verify, normalized, password_hash))
