from dawam.features.notifications.kinds import NotificationKind, PushText

RECOGNITION_RECEIVED = NotificationKind(
    name="recognition_received",
    ar=PushText("وصلتك شهادة شكر وتقدير", "افتح التطبيق لتراها وتطبعها."),
    en=PushText("You received a certificate of appreciation", "Open the app to see and print it."),
)

SCHOOL_LIFE_NOTIFICATIONS = [RECOGNITION_RECEIVED]
