from dawam.features.notifications.kinds import NotificationKind, PushText

NOMINATION_SUBMITTED = NotificationKind(
    name="nomination_submitted",
    ar=PushText("ترشيح موهوب جديد", "ترشيح من أ. {teacher_name} بانتظار المراجعة"),
    en=PushText("New gifted nomination", "A nomination from {teacher_name} awaits review"),
)
NOMINATION_ACCEPTED = NotificationKind(
    name="nomination_accepted",
    ar=PushText("قُبل ترشيحك", "افتح التطبيق لقراءة نتيجة ترشيح الموهوب"),
    en=PushText("Your nomination was accepted", "Open the app to read the decision"),
)
NOMINATION_DECLINED = NotificationKind(
    name="nomination_declined",
    ar=PushText("لم يُقبل ترشيحك", "افتح التطبيق لقراءة نتيجة ترشيح الموهوب"),
    en=PushText("Your nomination was declined", "Open the app to read the decision"),
)

NOMINATION_NOTIFICATIONS = [NOMINATION_SUBMITTED, NOMINATION_ACCEPTED, NOMINATION_DECLINED]
