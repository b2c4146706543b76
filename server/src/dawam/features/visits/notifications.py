from dawam.features.notifications.kinds import NotificationKind, PushText

VISIT_COMPLETED = NotificationKind(
    name="visit_completed",
    ar=PushText("تقرير زيارتك الصفية جاهز", "افتح التطبيق لتقرأ جوانب التميز والتوصيات."),
    en=PushText("Your visit report is ready", "Open the app to read the feedback."),
)

VISIT_NOTIFICATIONS = [VISIT_COMPLETED]
