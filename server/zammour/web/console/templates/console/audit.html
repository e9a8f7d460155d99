{% extends "console/layouts/navigation.html" %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/lists.html" as lists %}
{% set page_path = request.path %}

{% block title %}{{ _("Audit log") }}{% endblock %}

{% block main %}
  <main class="detail-pane">
    <h1>{{ self.title() }}</h1>
    {% if page.items %}
      {% with entries = page.items %}{% include "console/partials/audit_table.html" %}{% endwith %}
    {% else %}
      {{ display.render_empty_state(_("No changes yet"), _("Every change that a reviewer makes is recorded here.")) }}
    {% endif %}
    {{ lists.render_pager(page_path, page) }}
  </main>
{% endblock %}
