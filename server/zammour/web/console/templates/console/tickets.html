{% extends "console/layouts/list_detail.html" %}
{% set selected_item = ticket %}

{% block list_filter %}{{ lists.render_state_tabs(list_path, labels.TICKET_STATES, state) }}{% endblock %}

{% block detail %}
  {% if ticket %}
    {% include "console/partials/ticket.html" %}
  {% elif state == "open" %}
    {{ display.render_empty_state("mail", _("All caught up"), _("New help tickets appear here, urgent ones first.")) }}
  {% else %}
    {{ display.render_empty_state("mail", _("No closed tickets"), _("The tickets that you close are kept here.")) }}
  {% endif %}
{% endblock %}
