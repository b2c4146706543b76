"""The production API: `uvicorn --factory dawam.main:create_production_app`."""

from fastapi import FastAPI

from dawam.app import create_app
from dawam.core.logs import configure_production_logs
from dawam.core.settings import MediaSettings, Settings
from dawam.gateways import Gateways
from dawam.gateways.clock import SystemClock
from dawam.gateways.mail import SmtpMailGateway
from dawam.gateways.media import DiskMediaGateway
from dawam.gateways.push import GorushPushGateway


def create_production_gateways(settings: Settings) -> Gateways:
    return Gateways(
        clock=SystemClock(),
        mail=SmtpMailGateway(),
        media=DiskMediaGateway(MediaSettings().media_directory),
        push=GorushPushGateway(settings.push_relay_url, settings.apns_topic),
    )


def create_production_app() -> FastAPI:
    configure_production_logs()
    settings = Settings()
    return create_app(settings, create_production_gateways(settings))
