"""Everything that the worker runs, in alphabetical order."""

from dawam.features.accounts.mail import ACCOUNT_MAIL_JOB
from dawam.features.media.service import delete_orphan_media
from dawam.features.notifications.delivery import PUSH_JOB
from dawam.features.outbox.cleanups import delete_expired_records
from dawam.features.outbox.jobs import CleanupTask, JobKind
from dawam.features.reports.jobs import REPORT_JOB

JOB_KINDS: list[JobKind] = [
    ACCOUNT_MAIL_JOB,
    PUSH_JOB,
    REPORT_JOB,
]

CLEANUP_TASKS: list[CleanupTask] = [
    delete_expired_records,
    delete_orphan_media,
]
