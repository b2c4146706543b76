"""Renders and sends the mail that `internal.mail_account` queues."""

from urllib.parse import urlencode

from dawam.core.enums import Language
from dawam.core.security import decrypt_secret
from dawam.features.mail.delivery import send_mail
from dawam.features.mail.rendering import render_mail
from dawam.features.outbox.jobs import Job, JobKind


def build_activation_link(email: str, code: str) -> str:
    return f"dawam://activate?{urlencode({'email': email, 'code': code})}"


async def deliver_account_mail(job: Job) -> None:
    payload = job.payload
    values = {"full_name": payload["full_name"], "school_name": payload["school_name"]}
    if payload["encrypted_code"]:
        code = decrypt_secret(job.resources.settings, payload["encrypted_code"])
        values |= {"code": code, "link": build_activation_link(payload["email"], code)}
    language = Language(payload["language"])
    await send_mail(job, render_mail(payload["template"], language, payload["email"], **values))


ACCOUNT_MAIL_JOB = JobKind("account_mail", deliver_account_mail)
