from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta

from dawam.gateways.mail import MailMessage, SmtpSettings
from dawam.gateways.push import Device, PushPayload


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
        print(f"Mail to {message.recipient}: {message.subject}\n{message.text}", flush=True)


@dataclass
class FakePushGateway:
    devices: list[Device] = field(default_factory=list)
    pushes: list[tuple[Device, PushPayload]] = field(default_factory=list)

    async def register(self, device: Device) -> None:
        self.devices.append(device)

    async def send(self, device: Device, payload: PushPayload) -> None:
        self.pushes.append((device, payload))
        print(f"Push to {device.user_id}: {payload.title}", flush=True)
