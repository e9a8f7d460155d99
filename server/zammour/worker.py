"""Production entry of the Celery worker and scheduler."""

from zammour.wsgi import app as flask_app

app = flask_app.extensions["celery"]
