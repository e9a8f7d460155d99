{% extends "console/layouts/navigation.html" %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/lists.html" as lists %}

{% block main %}
  <main class="detail-pane">
    <div class="row spread">
      <h1>{{ labels.SECTIONS[section] }}{% if user %} · <bdi>{{ user | format_user_name }}</bdi>{% endif %}</h1>
      {% if user %}<a class="link-button" href="{{ page_path }}">{{ _("Show all accounts") }}</a>{% endif %}
    </div>
    {% if page.items %}
      {% with entries = page.items %}{% include "console/partials/audit_table.html" %}{% endwith %}
    {% else %}
      {{ display.render_empty_state("clock", _("No changes yet"), _("Every change that a reviewer makes is recorded here.")) }}
    {% endif %}
    {{ lists.render_pager(page_path, page) }}
  </main>
{% endblock %}
