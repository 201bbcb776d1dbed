"""bcrypt, in the thread pool. Callers must not hold a database connection meanwhile."""

import bcrypt
from fastapi.concurrency import run_in_threadpool

BCRYPT_ROUNDS = 12
MAX_PASSWORD_BYTES = 72


async def hash_password(password: str) -> str:
    salt = bcrypt.gensalt(BCRYPT_ROUNDS)
    return (await run_in_threadpool(bcrypt.hashpw, password.encode(), salt)).decode()


async def verify_password(password: str, password_hash: str | None) -> bool:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        return False
    if password_hash is None:
        # Take the same time as for a wrong password.
        await hash_password(password)
        return False
    return await run_in_threadpool(bcrypt.checkpw, password.encode(), password_hash.encode())
