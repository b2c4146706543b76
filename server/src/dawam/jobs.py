"""Everything that the worker runs, in alphabetical order."""

from dawam.features.accounts.mail import ACCOUNT_MAIL_JOB
from dawam.features.mail.delivery import MAIL_JOB
from dawam.features.media.service import delete_orphan_media
from dawam.features.outbox.jobs import CleanupTask, JobKind
from dawam.features.outbox.service import delete_finished_jobs

JOB_KINDS: list[JobKind] = [
    ACCOUNT_MAIL_JOB,
    MAIL_JOB,
]

CLEANUP_TASKS: list[CleanupTask] = [
    delete_finished_jobs,
    delete_orphan_media,
]
