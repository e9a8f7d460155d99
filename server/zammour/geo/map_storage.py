"""Imported maps on disk: one directory per version, and a `current` link to the one in use."""

import fcntl
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from zammour.core.runtime.config import get_settings

MAPS_DIRECTORY_NAME = "maps"
CURRENT_LINK_NAME = "current"
LOCK_FILE_NAME = "import.lock"


def get_maps_directory() -> Path:
    return get_settings().data_directory / MAPS_DIRECTORY_NAME


def get_map_directory() -> Path | None:
    """Return the directory of the current map version, or None before the first import.

    The path changes with every import, so callers cache what they load by this path.
    """
    return find_map_directory(get_settings().data_directory)


def find_map_directory(data_directory: Path) -> Path | None:
    maps_directory = data_directory / MAPS_DIRECTORY_NAME
    try:
        return maps_directory / (maps_directory / CURRENT_LINK_NAME).readlink()
    except FileNotFoundError:
        return None


@contextmanager
def create_map_version() -> Iterator[Path]:
    """Yield an empty directory, which becomes the current map unless the block raises."""
    maps_directory = get_maps_directory()
    maps_directory.mkdir(parents=True, exist_ok=True)
    with (maps_directory / LOCK_FILE_NAME).open("w") as lock_file:
        # The lock serialises imports, so that none deletes a version that another is writing.
        fcntl.flock(lock_file, fcntl.LOCK_EX)
        version_directory = maps_directory / f"version-{uuid4().hex}"
        version_directory.mkdir()
        try:
            yield version_directory
        except BaseException:
            shutil.rmtree(version_directory)
            raise
        # The previous version stays, because a request in progress may still be reading it.
        kept_directories = {get_map_directory(), version_directory}
        activate_map_version(version_directory)
        for directory in maps_directory.glob("version-*"):
            if directory not in kept_directories:
                shutil.rmtree(directory, ignore_errors=True)


def activate_map_version(version_directory: Path) -> None:
    """Point the `current` link at `version_directory` in one atomic rename."""
    new_link = version_directory.with_name(f"link-{version_directory.name}")
    new_link.symlink_to(version_directory.name)
    new_link.replace(version_directory.with_name(CURRENT_LINK_NAME))
