"""Production entry of the API server."""

from gunicorn.errors import AppImportError

from zammour.geo.preloading import preload_map
from zammour.production import create_production_app, describe_configuration_errors

if message := describe_configuration_errors(requires_map=True):
    # gunicorn prints this error and stops, whereas it restarts a worker that calls sys.exit.
    raise AppImportError(message)

app = create_production_app()
with app.app_context():
    preload_map()
