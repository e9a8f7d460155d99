"""Typed and pasted input with its expected results. The app's tests read the same file."""

import json
from pathlib import Path

INPUT_CASES = json.loads(Path(__file__).with_suffix(".json").read_bytes())
