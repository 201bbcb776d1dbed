import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine

from tickmark.database import build_engine_url

SERVER_DIRECTORY = Path(__file__).parents[2]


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
            connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")
