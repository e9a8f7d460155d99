{% extends "console/layouts/list_detail.html" %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/lists.html" as lists %}
{% set list_path = url_for(".show_rides") %}
{% set page_path = url_for(".show_rides", ride_id=ride and ride.id) %}

{% block title %}{{ _("Active rides") }}{% endblock %}

{% block list_item %}
  {% call lists.render_list_item(
    url_for(".show_rides", ride_id=item.id),
    item == ride,
    display.render_avatar(item.rider.name),
    display.render_user_name(item.rider)
  ) %}
    <span class="secondary">{{ labels.RIDE_STATES[item.state] }} · {{ display.render_relative_time(item.created_at) }}</span>
  {% endcall %}
{% endblock %}

{% block detail %}
  {% if ride %}
    <h2 class="title">{{ display.render_user_name(ride.rider) }}</h2>
    {% with ticket_id = none %}{% include "console/partials/ride.html" %}{% endwith %}
  {% else %}
    {{ display.render_empty_state(_("No active rides"), _("Rides that have not ended appear here, oldest first.")) }}
  {% endif %}
{% endblock %}
