"""The dev API's app factory. Each uvicorn worker calls it, so its input is a variable."""

import logging
import os

import structlog
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dawam.app import create_app
from dev.environment import load_environment

NAME_VARIABLE = "DAWAM_DEV_ENVIRONMENT"


def create_dev_app() -> FastAPI:
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING))
    environment = load_environment(os.environ[NAME_VARIABLE])
    app = create_app(environment.settings, environment.gateways)
    # The browser preview runs on another port.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return app
