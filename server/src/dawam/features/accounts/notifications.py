"""`internal.report_reset` creates these."""

from dawam.features.notifications.kinds import NotificationKind, PushText

ACCOUNT_NOTIFICATIONS = [
    NotificationKind(
        name="password_reset",
        ar=PushText("أمان الحساب", "أُعيد تعيين كلمة مرورك."),
        en=PushText("Account security", "Your password was reset."),
    ),
    NotificationKind(
        name="mfa_reset",
        ar=PushText("أمان الحساب", "أُعيد تعيين التحقق بخطوتين لحسابك."),
        en=PushText("Account security", "Your two-step verification was reset."),
    ),
]
