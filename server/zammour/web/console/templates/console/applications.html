{% extends "console/layouts/list_detail.html" %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/lists.html" as lists %}
{% set list_path = url_for(".show_applications") %}
{% set page_path = url_for(".show_applications", application_id=application and application.id) %}

{% block title %}{{ _("Applications") }}{% endblock %}

{% block list_filter %}{{ lists.render_state_tabs(list_path, labels.APPLICATION_STATES, state) }}{% endblock %}

{% block list_item %}
  {% set badge %}
    {% if item.resolved_flags %}<span class="badge tone-success">{{ _("Corrected") }}</span>{% endif %}
  {% endset %}
  {% call lists.render_list_item(
    url_for(".show_applications", application_id=item.id),
    item == application,
    display.render_avatar(item.full_name),
    item.full_name,
    badge
  ) %}
    <span class="secondary"><bdi>{{ item.town }}</bdi> · {{ display.render_relative_time(item.submitted_at) }}</span>
  {% endcall %}
{% endblock %}

{% block detail %}
  {% if application %}
    {% include "console/partials/application.html" %}
  {% elif state == "submitted" %}
    {{ display.render_empty_state(_("All caught up"), _("New driver applications appear here, oldest first.")) }}
  {% else %}
    {{ display.render_empty_state(_("No applications"), _("No application has this status yet.")) }}
  {% endif %}
{% endblock %}
