from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo


def get_now() -> datetime:
    return datetime.now(UTC)


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_utc_offset_minutes(time_zone: str) -> int:
    offset = datetime.now(ZoneInfo(time_zone)).utcoffset() or timedelta()
    return offset // timedelta(minutes=1)
