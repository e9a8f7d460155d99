"""Finds the files without which pages would lose their fonts, icons, maps or Arabic."""

import re
from pathlib import Path

VENDOR_PATH_PATTERN = re.compile(r"vendor/[\w/-]+\.\w+")
# MapLibre loads this file itself, so none of our sources names it.
MAP_WORKER_PATH = "vendor/maplibre/maplibre-gl-worker.mjs"


def list_missing_assets(package_directory: Path) -> list[str]:
    """Return the missing paths, relative to `package_directory`."""
    web_directory = package_directory / "web"
    vendor_paths = {MAP_WORKER_PATH}
    for source_path in web_directory.rglob("*"):
        if source_path.suffix in (".css", ".html", ".js"):
            vendor_paths.update(VENDOR_PATH_PATTERN.findall(source_path.read_text("utf-8")))
    required_paths = [
        *(web_directory / "static" / path for path in vendor_paths),
        *(path.with_suffix(".mo") for path in package_directory.rglob("*.po")),
    ]
    return sorted(
        str(path.relative_to(package_directory)) for path in required_paths if not path.exists()
    )
