"""The production API: `uvicorn --factory dawam.main:create_production_app`."""

from fastapi import FastAPI

from dawam.app import create_app
from dawam.core.settings import MediaSettings, Settings
from dawam.gateways import Gateways
from dawam.gateways.clock import SystemClock
from dawam.gateways.mail import SmtpMailGateway
from dawam.gateways.media import DiskMediaGateway


def create_production_app() -> FastAPI:
    return create_app(
        Settings(),
        Gateways(
            clock=SystemClock(),
            mail=SmtpMailGateway(),
            media=DiskMediaGateway(MediaSettings().media_directory),
        ),
    )
