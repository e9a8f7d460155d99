{% extends "console/layouts/list_detail.html" %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/lists.html" as lists %}

{% block list_item %}
  {% call lists.render_item(
    url_for(".show_rides", ride_id=item.id), item.rider | format_user_name, labels.RIDE_STATES[item.state], item == ride, item.created_at
  ) %}
    {{ display.render_badge("danger", _("Rider left")) if item.rider_left_at }}
  {% endcall %}
{% endblock %}

{% block detail %}
  <h2 class="title"><bdi>{{ ride.rider | format_user_name }}</bdi></h2>
  {% include "console/partials/ride.html" %}
{% endblock %}

{% block empty_state %}
  {{ display.render_empty_state("road", _("No active rides"), _("Rides that have not ended appear here, oldest first.")) }}
{% endblock %}
