from tests.helpers.console import create_console_client


def test_grant_command_lets_first_reviewer_sign_in(app):
    app.test_cli_runner().invoke(args=["reviewers", "grant", "71 234 567"])

    response = create_console_client().sign_in("+96171234567")

    assert response.request.path == "/console/overview"


def test_grant_command_rejects_invalid_phone(app):
    result = app.test_cli_runner().invoke(args=["reviewers", "grant", "12"])

    assert result.exit_code == 2
    assert "Invalid value for PHONE" in result.output
