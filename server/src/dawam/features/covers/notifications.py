"""The trigger on `cover_assignment` creates these, whatever caused the change."""

from dawam.features.notifications.kinds import NotificationKind, PushText

ARABIC_BODY = "الحصة {period_index} يوم {day_and_month}، بدلًا من أ. {absent_teacher_name}"
ENGLISH_BODY = "Period {period_index} on {day_and_month}, for {absent_teacher_name}"

COVER_NOTIFICATIONS = [
    NotificationKind(
        name="cover_assigned",
        ar=PushText("أُسندت إليك حصة انتظار", ARABIC_BODY),
        en=PushText("You have a cover lesson", ENGLISH_BODY),
    ),
    NotificationKind(
        name="cover_cancelled",
        ar=PushText("أُلغيت عنك حصة انتظار", ARABIC_BODY),
        en=PushText("Your cover lesson was cancelled", ENGLISH_BODY),
    ),
]
