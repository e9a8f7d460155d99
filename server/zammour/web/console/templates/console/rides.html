{% extends "console/layouts/list_detail.html" %}
{% set selected_item = ride %}

{% block detail %}
  {% if ride %}
    <h2 class="title"><bdi>{{ ride.rider | format_user_name }}</bdi></h2>
    {% include "console/partials/ride.html" %}
  {% else %}
    {{ display.render_empty_state("road", _("No active rides"), _("Rides that have not ended appear here, oldest first.")) }}
  {% endif %}
{% endblock %}
