"""The connection pool, the per-request transaction and the base class of the models."""

import asyncio
from collections.abc import AsyncIterator, Callable, Iterable
from contextlib import asynccontextmanager
from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Any, ClassVar, TypeVar
from uuid import UUID

import psycopg
from anyio import CancelScope
from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import (
    ARRAY,
    URL,
    ColumnElement,
    DateTime,
    Enum,
    MetaData,
    Text,
    Uuid,
    any_,
    create_engine,
    event,
    func,
    literal,
    make_url,
    select,
)
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.orm import DeclarativeBase, Session

from tickmark.errors import build_unavailable_error

# Per process. With jobs and LISTEN, eight workers fit in PostgreSQL's default of 100 connections.
POOL_SIZE = 8
JOB_THREAD_COUNT = 2
POOL_TIMEOUT_SECONDS = 15
CONNECT_TIMEOUT_SECONDS = 5
# JIT compilation takes longer than any of this server's queries.
CONNECTION_OPTIONS = "-c lock_timeout=5s -c timezone=UTC -c jit=off"

ResultT = TypeVar("ResultT")


class Isolation(StrEnum):
    READ_COMMITTED = auto()
    # Every statement reads the same snapshot.
    SNAPSHOT = auto()
    # For independent statements, which then need no round trips for BEGIN and COMMIT.
    AUTOCOMMIT = auto()


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[UUID]: ARRAY(Uuid),
        # VARCHAR, so that a new enum member needs no migration.
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def match_any(ids: Iterable[UUID]) -> ColumnElement[Any]:
    """Build `ANY(array)`, which unlike `IN` takes one parameter for any number of ids."""
    return any_(literal(list(ids), ARRAY(Uuid)))


def acquire_advisory_lock(session: Session, key: str) -> None:
    """Serialise transactions on `key`, where there is no row to lock."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


@asynccontextmanager
async def hold_semaphore(
    semaphore: asyncio.Semaphore, timeout_seconds: float, resource_name: str
) -> AsyncIterator[None]:
    try:
        async with asyncio.timeout(timeout_seconds):
            await semaphore.acquire()
    except TimeoutError:
        message = f"no {resource_name} within timeout={timeout_seconds}s"
        raise build_unavailable_error(message) from None
    try:
        yield
    finally:
        semaphore.release()


def call_after_commit(session: Session, callback: Callable[[], None]) -> None:
    session.info.setdefault("after_commit", []).append(callback)


def _commit_session(session: Session) -> None:
    with session:
        session.commit()
    for callback in session.info.get("after_commit", []):
        callback()


def _hide_row_values(context: ExceptionContext) -> None:
    """A constraint violation's DETAIL quotes the row, which may hold a code or a password hash."""
    error = context.original_exception
    if isinstance(error, psycopg.IntegrityError) and context.sqlalchemy_exception:
        error.args = context.sqlalchemy_exception.args = (error.diag.message_primary,)


class Database:
    def __init__(self, database_url: str) -> None:
        self.engine = create_engine(
            build_engine_url(database_url),
            pool_size=POOL_SIZE,
            max_overflow=JOB_THREAD_COUNT,
            hide_parameters=True,
            connect_args={
                "options": CONNECTION_OPTIONS,
                "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            },
        )
        event.listen(self.engine, "handle_error", _hide_row_values)
        self._engine_by_isolation = {
            Isolation.READ_COMMITTED: self.engine,
            Isolation.SNAPSHOT: self.engine.execution_options(isolation_level="REPEATABLE READ"),
            Isolation.AUTOCOMMIT: self.engine.execution_options(isolation_level="AUTOCOMMIT"),
        }
        # Requests wait here, not in the pool: a thread blocked on the pool could be the one
        # that a connection's holder needs in order to finish.
        self._semaphore = asyncio.Semaphore(POOL_SIZE)

    @asynccontextmanager
    async def _reserve_session(self, isolation: Isolation) -> AsyncIterator[Session]:
        async with hold_semaphore(self._semaphore, POOL_TIMEOUT_SECONDS, "database connection"):
            yield Session(self._engine_by_isolation[isolation], expire_on_commit=False)

    @asynccontextmanager
    async def open_transaction(self, isolation: Isolation) -> AsyncIterator[Session]:
        async with self._reserve_session(isolation) as session:
            try:
                yield session
                await run_in_threadpool(_commit_session, session)
            except BaseException:
                # Shielded, so that a cancelled request also returns its connection.
                with CancelScope(shield=True):
                    await run_in_threadpool(session.close)
                raise

    async def run_transaction(
        self,
        operation: Callable[[Session], ResultT],
        isolation: Isolation = Isolation.READ_COMMITTED,
    ) -> ResultT:
        """Run `operation` and commit in one thread-pool call, which alone holds a connection."""

        def run_and_commit(session: Session) -> ResultT:
            with session:
                result = operation(session)
                _commit_session(session)
            return result

        async with self._reserve_session(isolation) as session:
            return await run_in_threadpool(run_and_commit, session)


async def get_database(request: Request) -> Database:
    database: Database = request.app.state.database
    return database


AppDatabase = Annotated[Database, Depends(get_database)]


async def open_request_transaction(request: Request) -> AsyncIterator[Session]:
    database = await get_database(request)
    isolation = Isolation.SNAPSHOT if request.method == "GET" else Isolation.READ_COMMITTED
    async with database.open_transaction(isolation) as session:
        yield session


# scope="function" commits before the response is sent, so that a failed commit is reported.
RequestSession = Annotated[Session, Depends(open_request_transaction, scope="function")]
