from dataclasses import dataclass

from dawam.gateways.clock import Clock
from dawam.gateways.mail import MailGateway


@dataclass(frozen=True, kw_only=True)
class Gateways:
    """What the server needs from outside. An entry point chooses the implementations."""

    clock: Clock
    mail: MailGateway
