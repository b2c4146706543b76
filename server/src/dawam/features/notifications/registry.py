"""Every feature's notification kinds, in alphabetical order of feature."""

from dawam.features.accounts.notifications import ACCOUNT_NOTIFICATIONS
from dawam.features.counselling.notifications import COUNSELLING_NOTIFICATIONS
from dawam.features.covers.notifications import COVER_NOTIFICATIONS
from dawam.features.exits.notifications import EXIT_NOTIFICATIONS
from dawam.features.nominations.notifications import NOMINATION_NOTIFICATIONS
from dawam.features.notifications.kinds import NotificationKind
from dawam.features.school_life.notifications import SCHOOL_LIFE_NOTIFICATIONS
from dawam.features.timetable.notifications import TIMETABLE_NOTIFICATIONS
from dawam.features.visits.notifications import VISIT_NOTIFICATIONS

NOTIFICATION_KINDS: list[NotificationKind] = [
    *ACCOUNT_NOTIFICATIONS,
    *COUNSELLING_NOTIFICATIONS,
    *COVER_NOTIFICATIONS,
    *EXIT_NOTIFICATIONS,
    *NOMINATION_NOTIFICATIONS,
    *SCHOOL_LIFE_NOTIFICATIONS,
    *TIMETABLE_NOTIFICATIONS,
    *VISIT_NOTIFICATIONS,
]
