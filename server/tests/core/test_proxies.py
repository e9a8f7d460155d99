import pytest

from zammour.core.http.proxies import ProxyMonitor


@pytest.mark.parametrize(
    ("trusted_proxy_count", "header", "is_reported"),
    [
        (0, "", False),
        (0, "203.0.113.7", True),
        (1, "203.0.113.7", False),
        (1, "203.0.113.7, 10.0.0.2", True),
    ],
)
def test_only_uncounted_proxy_is_reported(app, caplog, trusted_proxy_count, header, is_reported):
    with app.test_request_context(headers={"X-Forwarded-For": header}):
        ProxyMonitor(trusted_proxy_count).check_request()

    assert ("TRUSTED_PROXY_COUNT" in caplog.text) == is_reported


def test_proxy_is_not_reported_for_every_request(app, caplog):
    monitor = ProxyMonitor(trusted_proxy_count=0)

    with app.test_request_context(headers={"X-Forwarded-For": "203.0.113.7"}):
        monitor.check_request()
        monitor.check_request()

    assert len(caplog.records) == 1
