{% extends "console/layouts/navigation.html" %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/lists.html" as lists %}

{% block heading %}{{ super() }}{% if user %} · <bdi>{{ user | format_user_name }}</bdi>{% endif %}{% endblock %}

{% block page_actions -%}
  {% if user %}<a class="link-button" href="{{ page_path }}">{{ _("Show all accounts") }}</a>{% endif %}
{%- endblock %}

{% block content %}
  {% if page.items %}
    {% with entries = page.items %}{% include "console/partials/audit_table.html" %}{% endwith %}
  {% else %}
    {{ display.render_empty_state("clock", _("No changes yet"), _("Every change that a reviewer makes is recorded here.")) }}
  {% endif %}
  {{ lists.render_pager(page_path, page) }}
{% endblock %}
