"""Background jobs. Every worker process runs them, so each must tolerate concurrent runs."""

import logging
from collections.abc import Callable
from functools import partial
from uuid import UUID

from apscheduler.executors.pool import ThreadPoolExecutor
from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy import Engine, delete
from sqlalchemy.orm import Session

from tickmark.accounts.models import AuthSession, EmailCode
from tickmark.clock import get_now
from tickmark.database import JOB_THREAD_COUNT
from tickmark.digests.service import list_due_user_ids, queue_digest
from tickmark.evidence.sweep import sweep_orphaned_files
from tickmark.mail.models import OutboxMessage
from tickmark.mail.service import deliver_due_mail
from tickmark.progress.snapshots import list_due_org_ids, store_snapshot
from tickmark.rate_limits.models import RateLimitHit
from tickmark.settings import Settings

logger = logging.getLogger(__name__)

MAIL_RETRY_INTERVAL_SECONDS = 15
PURGE_INTERVAL_SECONDS = 3600
SWEEP_INTERVAL_SECONDS = 3600
# A day begins at a different time in each organisation, so the daily jobs poll for what is due.
DAILY_JOB_INTERVAL_SECONDS = 300


def purge_expired_rows(engine: Engine) -> None:
    for model in (AuthSession, EmailCode, OutboxMessage, RateLimitHit):
        with Session(engine) as session, session.begin():
            session.execute(delete(model).where(model.expires_at <= get_now()))


def _process_due_ids(
    engine: Engine,
    list_due_ids: Callable[[Session], list[UUID]],
    process_id: Callable[[Session, UUID], None],
) -> None:
    """Give each id its own transaction, so that locks are short and a failure affects one id."""
    with Session(engine) as session:
        due_ids = list_due_ids(session)
    for due_id in due_ids:
        try:
            with Session(engine) as session, session.begin():
                process_id(session, due_id)
        except Exception:
            logger.exception("%s failed for id=%s", process_id.__name__, due_id)


def store_snapshots(engine: Engine) -> None:
    _process_due_ids(engine, list_due_org_ids, store_snapshot)


def queue_digests(engine: Engine) -> None:
    _process_due_ids(engine, list_due_user_ids, queue_digest)


def run_daily_jobs(engine: Engine) -> None:
    """Run in sequence, which leaves one job thread free for mail delivery."""
    store_snapshots(engine)
    queue_digests(engine)


class Jobs:
    def __init__(self, engine: Engine, settings: Settings) -> None:
        self._deliver_mail = partial(deliver_due_mail, engine, settings)
        self._scheduler = BackgroundScheduler(
            executors={"default": ThreadPoolExecutor(JOB_THREAD_COUNT)},
            job_defaults={"misfire_grace_time": None},
            timezone="UTC",
        )
        self._scheduler.add_job(self._deliver_mail, "interval", seconds=MAIL_RETRY_INTERVAL_SECONDS)
        self._scheduler.add_job(
            purge_expired_rows, "interval", args=[engine], seconds=PURGE_INTERVAL_SECONDS
        )
        self._scheduler.add_job(
            run_daily_jobs, "interval", args=[engine], seconds=DAILY_JOB_INTERVAL_SECONDS
        )
        self._scheduler.add_job(
            sweep_orphaned_files,
            "interval",
            args=[engine, settings.storage_directory],
            seconds=SWEEP_INTERVAL_SECONDS,
        )

    def start(self) -> None:
        self._scheduler.start()

    def stop(self) -> None:
        self._scheduler.shutdown()

    def request_mail_delivery(self) -> None:
        self._scheduler.add_job(self._deliver_mail)
