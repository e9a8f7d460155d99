"""Photo files in a directory. Another file store would replace these three methods."""

from pathlib import Path

from zammour.core.runtime.config import get_settings


class PhotoStorage:
    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory

    def write_file(self, storage_path: str, content: bytes) -> None:
        file_path = self.root_directory / storage_path
        file_path.parent.mkdir(parents=True, exist_ok=True)
        file_path.touch(mode=0o600)
        file_path.write_bytes(content)

    def read_file(self, storage_path: str) -> bytes:
        return (self.root_directory / storage_path).read_bytes()

    def delete_file(self, storage_path: str) -> None:
        (self.root_directory / storage_path).unlink(missing_ok=True)


def get_photo_storage() -> PhotoStorage:
    return PhotoStorage(get_settings().data_directory / "photos")
