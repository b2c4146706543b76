"""The trigger on `exit_permit` creates these. The student's name appears only inside the app."""

from dawam.features.notifications.kinds import NotificationKind, PushText

# The Arabic and English title of each kind.
TITLES = {
    "exit_requested": ("طلب استئذان بانتظار اعتمادك", "An exit request needs your approval"),
    "exit_approved": ("اعتُمد طلب الاستئذان", "Your exit request was approved"),
    "exit_declined": ("رُفض طلب الاستئذان", "Your exit request was declined"),
    "exit_permitted": ("صدر استئذان لطالب في حصتك", "A student in your lesson may leave"),
    "exit_revoked": ("أُلغي استئذان أحد طلابك", "Your student's exit permit was revoked"),
    "exit_recorded": ("غادر أحد طلابك المدرسة", "Your student has left school"),
}

EXIT_NOTIFICATIONS = [
    NotificationKind(
        name=name,
        ar=PushText(arabic_title, "افتح دوام للتفاصيل"),
        en=PushText(english_title, "Open Dawam for details"),
    )
    for name, (arabic_title, english_title) in TITLES.items()
]
