"""The server's only source of time. SQL takes it as a parameter and never calls now()."""

import math
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

LOCAL_TIME_ZONE = ZoneInfo("Asia/Yangon")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_local_date(moment: datetime) -> date:
    """Return the calendar day in Myanmar, which daily limits follow."""
    return moment.astimezone(LOCAL_TIME_ZONE).date()


def get_next_local_midnight(moment: datetime) -> datetime:
    return datetime.combine(get_local_date(moment) + timedelta(days=1), time(), LOCAL_TIME_ZONE)


def get_seconds_until(moment: datetime) -> int:
    """Return the whole seconds until `moment`, at least 1, as Retry-After needs them."""
    return max(1, math.ceil((moment - get_now()).total_seconds()))
