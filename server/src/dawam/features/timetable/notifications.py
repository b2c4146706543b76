from collections.abc import Iterable
from datetime import date
from uuid import UUID

from dawam.core.context import Context
from dawam.core.queries import run_sql
from dawam.features.notifications.kinds import NotificationKind, PushText
from dawam.features.outbox.signal import schedule_worker_signal

TIMETABLE_NOTIFICATIONS = [
    NotificationKind(
        name="timetable_changed",
        ar=PushText("تغيّر جدولك", "افتح التطبيق لترى جدولك الجديد وتُحدَّث تذكيرات الحصص."),
        en=PushText("Your timetable changed", "Open the app to see it and update your reminders."),
    )
]


async def notify_timetable_change(
    context: Context, teacher_ids: Iterable[UUID], from_date: date
) -> None:
    await run_sql(
        context.session,
        "SELECT app.notify_timetable_change(CAST(:teacher_ids AS uuid[]), :from_date)",
        teacher_ids=list(set(teacher_ids)),
        from_date=from_date,
    )
    schedule_worker_signal()
