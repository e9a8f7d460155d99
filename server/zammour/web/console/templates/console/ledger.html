{% extends "console/layouts/navigation.html" %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/lists.html" as lists %}
{% import "console/macros/points.html" as points %}

{% block heading %}{{ _("Points ledger") }}{% endblock %}

{% block content %}
  <div class="card row">{{ display.render_person(user) }}<strong>{{ points.render_points(user.points_balance) }}</strong></div>
  <div class="card stack">{% include "console/partials/ledger_entries.html" %}</div>
  {{ lists.render_pager(page_path, ledger_page) }}
{% endblock %}
