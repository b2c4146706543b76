"""Keeps the demo inside school hours."""

from collections.abc import Container
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

DEMO_TIMEZONE = ZoneInfo("Asia/Riyadh")
DEMO_WEEKDAYS = (0, 1, 2, 3, 4)
SCHOOL_START, SCHOOL_END = time(7, 0), time(12, 35)
DEMO_TIME = time(8, 40)


def get_weekday(day: date) -> int:
    """Return the weekday with Sunday as 0."""
    return day.isoweekday() % 7


def find_demo_time(earliest: datetime, holiday_dates: Container[date] = ()) -> datetime:
    """Return `earliest` if it is in school hours, or else 08:40 on the next school day."""
    local_time = earliest.astimezone(DEMO_TIMEZONE)
    day = local_time.date() + timedelta(days=1 if local_time.time() >= SCHOOL_END else 0)
    while get_weekday(day) not in DEMO_WEEKDAYS or day in holiday_dates:
        day += timedelta(days=1)
    if day == local_time.date() and local_time.time() >= SCHOOL_START:
        return local_time
    return datetime.combine(day, DEMO_TIME, DEMO_TIMEZONE)
