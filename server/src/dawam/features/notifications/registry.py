"""Every feature's notification kinds, in alphabetical order of feature."""

from dawam.features.notifications.kinds import NotificationKind

NOTIFICATION_KINDS: list[NotificationKind] = [
    # One line per feature: `*FEATURE_NOTIFICATIONS,`
]
