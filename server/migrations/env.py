from alembic import context
from sqlalchemy import NullPool, create_engine

import tickmark.main  # noqa: F401  (imports every model into Base.metadata)
from tickmark.database import Base, build_engine_url
from tickmark.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(build_engine_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
