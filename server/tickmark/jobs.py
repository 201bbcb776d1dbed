"""Background jobs. Every worker process runs them, so each must tolerate concurrent runs."""

from functools import partial

from apscheduler.executors.pool import ThreadPoolExecutor
from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy import Engine, delete
from sqlalchemy.orm import Session

from tickmark.accounts.models import AuthSession, EmailCode
from tickmark.clock import get_now
from tickmark.database import JOB_THREAD_COUNT
from tickmark.mail.models import OutboxMessage
from tickmark.mail.service import deliver_due_mail
from tickmark.rate_limits.models import RateLimitHit
from tickmark.settings import Settings

MAIL_RETRY_INTERVAL_SECONDS = 15
PURGE_INTERVAL_SECONDS = 3600


def purge_expired_rows(engine: Engine) -> None:
    for model in (AuthSession, EmailCode, OutboxMessage, RateLimitHit):
        with Session(engine) as session, session.begin():
            session.execute(delete(model).where(model.expires_at <= get_now()))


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

    def start(self) -> None:
        self._scheduler.start()

    def stop(self) -> None:
        self._scheduler.shutdown()

    def request_mail_delivery(self) -> None:
        self._scheduler.add_job(self._deliver_mail)
