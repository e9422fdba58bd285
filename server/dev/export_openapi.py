"""Writes server/openapi.json, with no running server."""

import json
from pathlib import Path

from carrel.main import create_app
from dev.settings import build_dev_settings

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"

if __name__ == "__main__":
    document = create_app(build_dev_settings()).openapi()
    OPENAPI_PATH.write_text(json.dumps(document, indent=2) + "\n")
