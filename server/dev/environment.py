"""A named dev environment: a database, its secrets and a clock offset, kept in server/.dev/."""

import os
import secrets
import shutil
from datetime import timedelta
from pathlib import Path

from pydantic import BaseModel, Field

from dawam.core.settings import Settings
from dawam.gateways import Gateways
from dawam.gateways.media import DiskMediaGateway
from dev.database import create_database, drop_database
from dev.fakes import FakeMailGateway, FakePushGateway, OffsetClock

STATE_ROOT = Path(__file__).parent.parent / ".dev"
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379")


def build_settings(database_url: str, secret: str | None = None) -> Settings:
    secret = secret or secrets.token_hex(32)
    return Settings(
        database_url=database_url, redis_url=REDIS_URL, token_secret=secret, encryption_key=secret
    )


def create_gateways(name: str, clock_offset: timedelta = timedelta()) -> Gateways:
    return Gateways(
        clock=OffsetClock(clock_offset),
        mail=FakeMailGateway(),
        push=FakePushGateway(),
        media=DiskMediaGateway(STATE_ROOT / name / "media"),
    )


class Environment(BaseModel):
    name: str
    database_url: str
    secret: str = Field(default_factory=lambda: secrets.token_hex(32))
    clock_offset: timedelta = timedelta()

    @property
    def settings(self) -> Settings:
        return build_settings(self.database_url, self.secret)

    @property
    def gateways(self) -> Gateways:
        return create_gateways(self.name, self.clock_offset)


def get_state_path(name: str) -> Path:
    return STATE_ROOT / name / "environment.json"


def load_environment(name: str) -> Environment:
    return Environment.model_validate_json(get_state_path(name).read_text())


def save_environment(environment: Environment) -> None:
    state_path = get_state_path(environment.name)
    state_path.parent.mkdir(parents=True, exist_ok=True)
    state_path.write_text(environment.model_dump_json())


def copy_environment(template_name: str, name: str) -> Environment:
    """Copy the database and media of `template_name`, and keep the secret that encrypts them."""
    secret = load_environment(template_name).secret
    shutil.copytree(STATE_ROOT / template_name, STATE_ROOT / name)
    return Environment(name=name, database_url=create_database(name, template_name), secret=secret)


def delete_environment(name: str) -> None:
    drop_database(name)
    shutil.rmtree(STATE_ROOT / name, ignore_errors=True)
