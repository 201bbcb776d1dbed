"""Inspects the database directly, for what no route shows."""

from sqlalchemy import LargeBinary, Text, cast, func, or_, select

from tickmark.database import Base


def list_tables_containing(engine, text):
    def convert_to_text(column):
        is_binary = isinstance(column.type, LargeBinary)
        return func.encode(column, "escape", type_=Text) if is_binary else cast(column, Text)

    def contains_text(connection, table):
        condition = or_(*(convert_to_text(column).contains(text) for column in table.columns))
        return connection.scalar(select(func.count()).select_from(table).where(condition))

    with engine.connect() as connection:
        tables = Base.metadata.tables
        return {name for name, table in tables.items() if contains_text(connection, table)}


def count_blocked_transactions(connection):
    """Count the transactions that wait for a lock held by `connection`."""
    return connection.exec_driver_sql(
        "SELECT count(*) FROM pg_locks"
        " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    ).scalar_one()
