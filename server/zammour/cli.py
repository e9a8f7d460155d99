"""Production entry of the `flask` command, which also runs before the first map import."""

import sys

from zammour.production import create_production_app, describe_configuration_errors

if message := describe_configuration_errors(requires_map=False):
    sys.exit(message)

app = create_production_app()
