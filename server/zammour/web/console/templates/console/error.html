{% extends "console/layouts/standalone.html" %}

{% block title %}{{ _("That did not work") }}{% endblock %}

{% block content %}
  <p>{{ message }}</p>
  <a class="button button-primary" href="{{ url_for('console.redirect_to_queue') }}">{{ _("Open the console") }}</a>
{% endblock %}
