"""API processes that share a database and a storage directory, and can be killed."""

import multiprocessing
import os
import resource
import socket
import sys
from contextlib import ExitStack, closing, contextmanager
from copy import copy
from dataclasses import dataclass
from functools import partial
from pathlib import Path
from uuid import uuid4

import httpx2
import uvicorn
from sqlalchemy import Engine, text

from tests.support.database import create_temporary_database
from tests.support.organisation import OrganisationFixture
from tests.support.users import insert_user
from tests.support.waiting import TIMEOUT_SECONDS
from tickmark.database import Database
from tickmark.main import create_app
from tickmark.settings import Settings

# Longer than the server's own timeouts added together, so that the server always answers first.
REQUEST_TIMEOUT_SECONDS = 4 * TIMEOUT_SECONDS
# The fork server imports the application once, which makes each start seconds faster.
PROCESS_CONTEXT = multiprocessing.get_context("forkserver")
PROCESS_CONTEXT.set_forkserver_preload([__name__])


def run_worker(settings, listener, log_path, max_file_bytes):
    with log_path.open("a") as log_file:
        for stream in (sys.stdout, sys.stderr):
            os.dup2(log_file.fileno(), stream.fileno())
    if max_file_bytes:
        # The limit would truncate cached bytecode.
        sys.dont_write_bytecode = True
        resource.setrlimit(resource.RLIMIT_FSIZE, (max_file_bytes, max_file_bytes))
    config = uvicorn.Config(create_app(settings), timeout_keep_alive=REQUEST_TIMEOUT_SECONDS)
    uvicorn.Server(config).run([listener])


class ApiProcess:
    """One uvicorn worker. The test owns the socket, so the address survives a restart."""

    def __init__(self, settings, engine, log_path):
        self.settings = settings
        self.log_path = log_path
        log_path.touch()
        self.listener = socket.create_server(("127.0.0.1", 0), backlog=1024)
        self.listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, True)
        self.port = self.listener.getsockname()[1]
        self.http = httpx2.Client(
            base_url=f"http://127.0.0.1:{self.port}",
            timeout=REQUEST_TIMEOUT_SECONDS,
            # A connection per request: none is stale after a restart.
            headers={"Connection": "close"},
            limits=httpx2.Limits(max_connections=None),
            trust_env=False,
        )
        self.create_user = partial(insert_user, self.http, engine, settings)
        self.create_org = partial(OrganisationFixture, self.create_user, engine)

    def start(self, max_file_bytes=None):
        """Return at once: requests wait in the socket's backlog until the worker accepts them."""
        arguments = (self.settings, self.listener, self.log_path, max_file_bytes)
        self.process = PROCESS_CONTEXT.Process(target=run_worker, args=arguments, daemon=True)
        self.process.start()

    def kill(self):
        self.process.kill()
        self.process.join()

    def restart(self):
        self.kill()
        self.start()

    def close(self):
        self.kill()
        self.listener.close()
        self.http.close()
        # pytest shows this output when the test fails.
        print(self.log_path.read_text())

    def connect_user(self, user):
        """Return a client that sends `user`'s requests to this process."""
        client = copy(user)
        client.http = self.http
        return client


@dataclass
class Deployment:
    settings: Settings
    engine: Engine
    directory: Path
    exit_stack: ExitStack

    def start_api(self, max_file_bytes=None, **setting_overrides):
        settings = self.settings.model_copy(update=setting_overrides)
        api = ApiProcess(settings, self.engine, self.directory / f"api-{uuid4().hex}.log")
        api.start(max_file_bytes)
        return self.exit_stack.enter_context(closing(api))


@contextmanager
def create_deployment(base_settings, directory):
    """Yield a Deployment with its own database and storage, which no other server's jobs see."""
    storage_directory = directory / "storage"
    storage_directory.mkdir()
    with create_temporary_database() as database_url, ExitStack() as exit_stack:
        settings = base_settings.model_copy(
            update={"database_url": database_url, "storage_directory": storage_directory}
        )
        engine = Database(database_url).engine
        exit_stack.callback(engine.dispose)
        yield Deployment(settings, engine, directory, exit_stack)


def count_lock_waiters(engine):
    query = text("""
        SELECT count(*) FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'
    """)
    with engine.connect() as connection:
        return connection.scalar(query)


@contextmanager
def suspend_inserts(engine, table_name, *, at_commit=False):
    """Suspend each transaction that inserts into `table_name`, at the INSERT or in its COMMIT."""
    with engine.begin() as connection:
        connection.exec_driver_sql(f"""
            CREATE FUNCTION wait_for_test() RETURNS trigger LANGUAGE plpgsql SET lock_timeout = 0
            AS 'BEGIN PERFORM pg_advisory_xact_lock_shared(0); RETURN NULL; END';
            CREATE CONSTRAINT TRIGGER wait_for_test AFTER INSERT ON {table_name}
            INITIALLY {"DEFERRED" if at_commit else "IMMEDIATE"}
            FOR EACH ROW EXECUTE FUNCTION wait_for_test()
        """)
    with engine.begin() as connection:
        connection.exec_driver_sql("SELECT pg_advisory_xact_lock(0)")
        yield
