import json
from html import unescape

import pytest

from dev.processes import SERVER_DIRECTORY
from tests.helpers.clients import create_client
from zammour.core.runtime.config import get_settings


def test_home_links_only_to_configured_store(monkeypatch):
    monkeypatch.setattr(get_settings(), "play_store_url", "https://play.example/zammour")
    monkeypatch.setattr(get_settings(), "app_store_url", None)

    page_text = create_client().get("/").text

    assert 'href="https://play.example/zammour"' in page_text
    assert "App Store" not in page_text


@pytest.mark.parametrize(
    ("path", "expected"), [("/", None), ("/privacy", None), ("/invite/K7M2QX", "noindex")]
)
def test_search_engines_may_index_pages_without_code(path, expected):
    assert create_client().get(path).headers.get("X-Robots-Tag") == expected


@pytest.mark.parametrize("language", ["en", "ar"])
def test_privacy_page_has_every_topic_of_app(language):
    path = SERVER_DIRECTORY.parent / f"app/locales/{language}/settings.json"
    topics = json.loads(path.read_text())["privacy"].values()
    expected_texts = [topic["text"].split("{{")[0] for topic in topics if isinstance(topic, dict)]

    page_text = unescape(create_client().get(f"/privacy?lang={language}").text)

    assert [text for text in expected_texts if text not in page_text] == []


@pytest.mark.parametrize(("language", "expected"), [("en", "after 2 days"), ("ar", "بعد يومين")])
def test_privacy_page_states_configured_retention(language, expected, monkeypatch):
    monkeypatch.setattr(get_settings(), "trace_retention_days", 2)

    assert expected in create_client().get(f"/privacy?lang={language}").text


@pytest.mark.parametrize("invite_code", ["K7M2QX", "k7m2qx."])
def test_invitation_links_into_app_with_code(invite_code):
    assert 'href="zammour://invite/K7M2QX"' in create_client().get(f"/invite/{invite_code}").text


def test_truncated_invitation_shows_error_page():
    response = create_client().get("/invite/K7M")

    assert (response.status_code, response.mimetype) == (404, "text/html")
