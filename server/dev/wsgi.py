"""Development entry of the API server and the `flask` command."""

from dev.app import create_dev_app

app = create_dev_app()
