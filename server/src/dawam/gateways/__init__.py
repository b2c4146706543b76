from dataclasses import dataclass

from dawam.gateways.clock import Clock
from dawam.gateways.mail import MailGateway
from dawam.gateways.media import MediaGateway
from dawam.gateways.push import PushGateway


@dataclass(frozen=True, kw_only=True)
class Gateways:
    """What the server needs from outside. An entry point chooses the implementations."""

    clock: Clock
    mail: MailGateway
    media: MediaGateway
    push: PushGateway
