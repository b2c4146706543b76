from dawam.features.notifications.kinds import NotificationKind, PushText

INCIDENT_REFERRED = NotificationKind(
    name="incident_referred",
    ar=PushText("إحالة جديدة", "افتح دوام للاطلاع عليها."),
    en=PushText("New referral", "Open Dawam to read it."),
)

COUNSELLING_NOTIFICATIONS = [INCIDENT_REFERRED]
