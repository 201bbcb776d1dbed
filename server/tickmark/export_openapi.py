"""Write openapi.json: `python -m tickmark.export_openapi`."""

import json
from pathlib import Path

from tickmark.main import create_api

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi() -> str:
    return json.dumps(create_api().openapi(), indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
