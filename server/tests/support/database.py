import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import ColumnElement, Engine, NullPool, create_engine, func, select

from tickmark.database import build_engine_url

SERVER_DIRECTORY = Path(__file__).parents[2]


def count_rows(engine: Engine, *conditions: ColumnElement[bool]) -> int:
    with engine.connect() as connection:
        return connection.execute(select(func.count()).where(*conditions)).scalar_one()


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server that DATABASE_URL names."""
    url = build_engine_url(os.environ.get("DATABASE_URL") or "postgresql:///tickmark_dev")
    name = f"tickmark_test_{uuid4().hex}"
    engine = create_engine(
        url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        connection.exec_driver_sql(f"CREATE DATABASE {name}")
        try:
            database_url = url.set(database=name).render_as_string(hide_password=False)
            command.upgrade(build_alembic_config(database_url), "head")
            yield database_url
        finally:
            # WITH (FORCE) fails for a role that may not end an autovacuum worker.
            connection.exec_driver_sql(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                f" WHERE datname = '{name}' AND usename = current_user"
            )
            connection.exec_driver_sql(f"DROP DATABASE {name}")
