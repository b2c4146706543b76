from dawam.features.notifications.kinds import NotificationKind, PushText

GREETING = NotificationKind(
    name="greeting", ar=PushText("تحية", "مرحبًا {name}"), en=PushText("Greeting", "Hello {name}")
)
