from dawam.core.queries import fetch_value
from dawam.core.security import decrypt_secret
from dawam.features.outbox.jobs import Job, PermanentJobError
from dawam.gateways.mail import MailMessage, SmtpSettings


async def send_mail(job: Job, message: MailMessage) -> None:
    settings = job.resources.settings
    async with job.resources.database.begin() as session:
        encrypted_relay = await fetch_value(
            session, "SELECT app.get_smtp_relay(:school_id)", school_id=job.school_id
        )
    if encrypted_relay is None:
        raise PermanentJobError(f"School {job.school_id} no longer has an SMTP relay.")
    relay = SmtpSettings.model_validate_json(decrypt_secret(settings, encrypted_relay))
    await job.resources.gateways.mail.send(relay, message)
