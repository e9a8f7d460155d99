{% extends "console/layouts/list_detail.html" %}
{% set selected_item = application %}

{% block list_filter %}{{ lists.render_state_tabs(list_path, labels.APPLICATION_STATES, state) }}{% endblock %}

{% block detail %}
  {% if application %}
    {% include "console/partials/application.html" %}
  {% elif state == "submitted" %}
    {{ display.render_empty_state("clipboard", _("All caught up"), _("New driver applications appear here, oldest first.")) }}
  {% else %}
    {{ display.render_empty_state("clipboard", _("No applications"), _("No application has this status yet.")) }}
  {% endif %}
{% endblock %}
