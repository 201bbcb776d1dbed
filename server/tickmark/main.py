import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES, GZipMiddleware

from tickmark.accounts.router import router as accounts_router
from tickmark.activity.router import router as activity_router
from tickmark.assignments.router import router as assignments_router
from tickmark.audits.router import router as audits_router
from tickmark.database import Database
from tickmark.errors import add_error_handlers
from tickmark.evidence.file_types import ALLOWED_MIME_TYPES
from tickmark.evidence.router import router as evidence_router
from tickmark.health.router import router as health_router
from tickmark.imports.router import router as imports_router
from tickmark.jobs import Jobs
from tickmark.mail.service import MAIL_CHANNEL
from tickmark.members.router import router as members_router
from tickmark.organisations.router import router as organisations_router
from tickmark.progress.router import router as progress_router
from tickmark.reports.router import router as reports_router
from tickmark.settings import Settings
from tickmark.standards.router import router as standards_router
from tickmark.sync.idempotency import RepeatedRequestError, replay_response
from tickmark.sync.listener import listen_for_notifications
from tickmark.sync.router import router as sync_router
from tickmark.sync.streams import ACCESS_CHANNEL, CHANGES_CHANNEL, StreamRegistry
from tickmark.tasks.router import router as tasks_router
from tickmark.training.router import router as training_router

ROUTERS = (
    accounts_router,
    assignments_router,
    sync_router,
    organisations_router,
    progress_router,
    members_router,
    standards_router,
    imports_router,
    tasks_router,
    evidence_router,
    audits_router,
    training_router,
    reports_router,
    activity_router,
    health_router,
)


@asynccontextmanager
async def run_services(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    settings.storage_directory.mkdir(parents=True, exist_ok=True)
    database = app.state.database = Database(settings.database_url)
    streams = app.state.streams = StreamRegistry()
    jobs = Jobs(database.engine, settings)
    jobs.start()

    def recover_lost_notifications() -> None:
        streams.signal_all()
        jobs.request_mail_delivery()

    listener = asyncio.create_task(
        listen_for_notifications(
            settings.database_url,
            handlers={
                CHANGES_CHANNEL: streams.signal_change,
                ACCESS_CHANNEL: streams.signal_access_change,
                MAIL_CHANNEL: lambda _payload: jobs.request_mail_delivery(),
            },
            on_connect=recover_lost_notifications,
        )
    )
    # Large responses trigger full garbage collections; these need not scan the imported modules.
    gc.freeze()
    try:
        yield
    finally:
        listener.cancel()
        await asyncio.wait([listener])
        await asyncio.to_thread(jobs.stop)
        database.engine.dispose()


def create_api() -> FastAPI:
    """Build the routes, which need no settings."""
    # The interactive documentation pages load scripts from a CDN.
    app = FastAPI(
        title="Tickmark", version="0.1.0", lifespan=run_services, docs_url=None, redoc_url=None
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    app.add_exception_handler(RepeatedRequestError, replay_response)
    return app


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()
    app = create_api()
    app.state.settings = settings
    app.add_middleware(
        GZipMiddleware,
        compresslevel=3,
        exclude_content_types=(*DEFAULT_EXCLUDED_CONTENT_TYPES, *ALLOWED_MIME_TYPES),
    )
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "Retry-After"],
    )
    return app
