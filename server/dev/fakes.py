from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta

from dawam.gateways.mail import MailMessage, SmtpSettings


@dataclass
class OffsetClock:
    offset: timedelta = timedelta()

    def get_now(self) -> datetime:
        return datetime.now(UTC) + self.offset


@dataclass
class FixedClock:
    now: datetime

    def get_now(self) -> datetime:
        return self.now


@dataclass
class FakeMailGateway:
    messages: list[MailMessage] = field(default_factory=list)

    async def send(self, relay: SmtpSettings, message: MailMessage) -> None:
        self.messages.append(message)
