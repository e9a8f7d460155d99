{% extends "console/layouts/standalone.html" %}
{% import "console/macros/display.html" as display %}

{% set reload_path = page_path if request.method == "POST" else "" %}

{% block title %}{{ _("Page not found") if status_code == 404 else _("That did not work") }}{% endblock %}

{% block illustration %}{{ display.render_artwork("search" if status_code == 404 else "barrier") }}{% endblock %}

{% block content %}
  <p>{{ message }}</p>
  {% if status_code in [403, 404] %}
    <a class="button button-primary" href="{{ url_for('console.redirect_to_overview') }}">{{ _("Open the console") }}</a>
  {% else %}
    <a class="button button-primary" href="{{ page_path }}{{ build_query_string() }}">{{ _("Try again") }}</a>
  {% endif %}
{% endblock %}
