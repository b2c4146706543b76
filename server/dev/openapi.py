"""Writes openapi.json, or with --check fails if it is stale."""

import json
import sys
from pathlib import Path

from dawam.app import create_app
from dev.environment import build_settings, create_gateways

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def main() -> None:
    app = create_app(build_settings("postgresql://unused"), create_gateways("unused"))
    document = json.dumps(app.openapi(), indent=2, ensure_ascii=False) + "\n"
    if "--check" not in sys.argv:
        OPENAPI_PATH.write_text(document, encoding="utf-8")
    elif OPENAPI_PATH.read_text(encoding="utf-8") != document:
        sys.exit("server/openapi.json is stale: run `npm run generate:api`.")


if __name__ == "__main__":
    main()
