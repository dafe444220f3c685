"""Write openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from dev.settings import DevSettings
from shorecall_server.app import create_app

OPENAPI_PATH = Path(__file__).resolve().parent.parent / "openapi.json"


def render_openapi() -> str:
    return json.dumps(create_app(DevSettings()).openapi(), indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi())
