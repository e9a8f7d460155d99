"""Development entry of the Celery worker and scheduler."""

from dev.wsgi import app as flask_app

app = flask_app.extensions["celery"]
