"""Production entry of the Celery worker and scheduler."""

import sys

from zammour.production import create_production_app, describe_configuration_errors

if message := describe_configuration_errors(requires_map=True):
    sys.exit(message)

app = create_production_app().extensions["celery"]
