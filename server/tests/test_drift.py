from sqlalchemy import text

from tickmark.database import Base
from tickmark.export_openapi import OPENAPI_PATH, render_openapi
from tickmark.sync.collections import COLLECTIONS
from tickmark.sync.models import SynchronisedRecord


def test_openapi_file_matches_the_routes():
    is_current = OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi()
    assert is_current, "run `python -m tickmark.export_openapi`"


def test_every_documented_error_has_the_error_schema(app):
    schemas = {
        response["content"]["application/json"]["schema"]["$ref"]
        for operations in app.openapi()["paths"].values()
        for operation in operations.values()
        for status_code, response in operation["responses"].items()
        if int(status_code) >= 400
    }
    assert schemas == {"#/components/schemas/ErrorBody"}


def test_every_synchronised_model_is_a_collection():
    models = {mapper.class_ for mapper in Base.registry.mappers}
    table_names = {model.__tablename__ for model in models if issubclass(model, SynchronisedRecord)}
    assert table_names == set(COLLECTIONS)


def test_every_collection_has_change_log_triggers(engine):
    query = text("""
        SELECT tgrelid::regclass::text, count(*) FROM pg_trigger
        WHERE tgfoid = 'log_changes'::regproc GROUP BY tgrelid
    """)
    with engine.connect() as connection:
        assert dict(connection.execute(query).all()) == dict.fromkeys(COLLECTIONS, 3)
