from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import pytest
from sqlalchemy import make_url

from tests.faults.deployment import create_deployment
from tests.support.proxy import TcpProxy
from tests.support.server import serve_in_thread
from tickmark.jobs import Jobs

MAX_THREAD_COUNT = 300


@pytest.fixture
def deployment(settings, tmp_path):
    with create_deployment(settings, tmp_path) as deployment:
        yield deployment


@pytest.fixture
def isolated_settings(deployment):
    return deployment.settings


@pytest.fixture
def isolated_engine(deployment):
    return deployment.engine


@pytest.fixture
def start_api(deployment):
    return deployment.start_api


@pytest.fixture
def run_jobs(isolated_settings, isolated_engine):
    """Return a context manager that runs the scheduler in this process, with patched intervals."""

    @contextmanager
    def run_scheduler():
        jobs = Jobs(isolated_engine, isolated_settings)
        jobs.start()
        try:
            yield
        finally:
            jobs.stop()

    return run_scheduler


@pytest.fixture
def database_proxy(isolated_engine):
    with isolated_engine.connect() as connection:
        info = connection.connection.driver_connection.info
        host, port = info.host, info.port
    address = f"{host}/.s.PGSQL.{port}" if host.startswith("/") else (host, port)
    with serve_in_thread(TcpProxy(address)) as proxy:
        yield proxy


@pytest.fixture
def proxied_database_url(isolated_settings, isolated_engine, database_proxy):
    with isolated_engine.connect() as connection:
        # It may have come from a password file, whose entry would not match the proxy's port.
        password = connection.connection.driver_connection.info.password or None
    url = make_url(isolated_settings.database_url).difference_update_query(["host", "port"])
    # hostaddr redirects the connection, and host remains the name that TLS verifies.
    url = url.set(host=url.host or "localhost", port=database_proxy.port, password=password)
    return url.update_query_dict({"hostaddr": "127.0.0.1"}).render_as_string(hide_password=False)


@pytest.fixture
def executor():
    executor = ThreadPoolExecutor(MAX_THREAD_COUNT)
    yield executor
    executor.shutdown(wait=False)
