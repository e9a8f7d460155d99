from shutil import copytree, ignore_patterns

import pytest

from zammour.app import PACKAGE_DIRECTORY
from zammour.web.assets import list_missing_assets


@pytest.mark.parametrize(
    "path",
    [
        "web/pages/translations/ar/LC_MESSAGES/messages.mo",
        "web/static/vendor/fonts/poppins-latin-400-normal.woff2",
        "web/static/vendor/icons/call.svg",
        "web/static/vendor/maplibre/maplibre-gl.mjs",
        "web/static/vendor/maplibre/maplibre-gl-worker.mjs",
    ],
)
def test_missing_asset_is_listed(path, tmp_path):
    copytree(PACKAGE_DIRECTORY / "web", tmp_path / "web", ignore=ignore_patterns("__pycache__"))
    (tmp_path / path).unlink()

    assert list_missing_assets(tmp_path) == [path]
