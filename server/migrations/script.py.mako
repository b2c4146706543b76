"""${message}"""

from migrations import run_script

revision = "${up_revision}"
down_revision = "${down_revision}"


def upgrade() -> None:
    run_script("${up_revision}.sql")
