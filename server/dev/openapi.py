"""Writes `openapi.json`: `python -m dev.openapi`."""

import json
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.app import create_dev_app

with TemporaryDirectory() as data_directory:
    spec = create_dev_app(Path(data_directory), "http://127.0.0.1").spec

output_path = Path(__file__).parent.parent / "openapi.json"
output_path.write_text(json.dumps(spec, indent=2, sort_keys=True) + "\n", encoding="utf-8")
