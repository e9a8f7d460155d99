{# The part of an alert's page that is refreshed. It must contain no form. #}
{% import "console/macros/display.html" as display %}
{% import "console/macros/tickets.html" as tickets with context %}
{% from "macros.html" import render_icon %}

{% set ride, order, job = ticket.ride, ticket.delivery_order, ticket.job %}

{% macro render_endpoint(name, caption) -%}
  <div>
    <dt><strong><bdi>{{ name }}</bdi></strong></dt>
    <dd class="secondary">{{ caption }}</dd>
  </div>
{%- endmacro %}

<div>
  <div class="row spread">
    <h1 class="heading"><bdi>{{ ticket.user | format_user_name }}</bdi></h1>
    {{ display.render_badge("danger", _("Alert")) if ticket.state == TicketState.OPEN else display.render_state_badge(ticket.state, labels.TICKET_STATES) }}
  </div>
  <p class="secondary">
    {{ ticket.created_at | format_datetime }} ·
    {{ _("Taken by %(name)s", name=ticket.assignee | format_user_name) if ticket.assignee else _("Nobody has taken it") }}
  </p>
</div>

{% if ticket.marked_safe_at %}
  {{ display.render_notice("success", _("Says they are safe now") ~ " · " ~ ticket.marked_safe_at | format_time) }}
{% endif %}

{% for label, position, address in positions %}
  <div class="position-card">
    <p class="secondary">{{ label }} · {{ position.recorded_at | format_age }}</p>
    <p><strong><bdi>{{ [address.name[locale], address.area[locale]] | select | join(" · ") if address else _("Outside Lebanon") }}</bdi></strong></p>
    <p class="secondary">
      <bdi dir="ltr">{{ "%.4f, %.4f" | format(*position.coordinate) }}</bdi>
      {% if position.accuracy_meters %}· {{ _("within %(meters)s m", meters=position.accuracy_meters | int | format_number) }}{% endif %}
      {% if position.is_on_route is not none %}· {{ _("on the route") if position.is_on_route else _("off the route") }}{% endif %}
    </p>
  </div>
{% else %}
  {{ display.render_notice("warning", _("We have no position. Call them and ask.")) }}
{% endfor %}

{% if ride %}
  {{ display.render_contact(ride.rider, _("Rider")) }}
{% elif order %}
  {{ display.render_contact(order.owner, _("Store owner")) }}
{% endif %}
{% if not job or ticket.is_from_former_courier %}
  {{ display.render_contact(ticket.user) }}
{% endif %}
{% if job and job.driver %}
  <div>
    {{ display.render_contact(job.driver.user, _("Driver"), job.driver.photo_url) }}
    <p class="driver-details secondary">
      <span><bdi class="plate" dir="ltr">{{ job.driver.plate }}</bdi> {{ labels.VEHICLE_COLOURS[job.driver.vehicle_colour] }}</span>
    </p>
  </div>
  <p class="secondary">{{ _("The other person has not been told about this alert.") }}</p>
{% endif %}

{% if ride %}
  <div class="alert-context divided">
    <div class="row spread">
      <a href="{{ url_for('console.rides.show_ride', ride_id=ride.id) }}"><strong>{{ _("Ride") }}</strong></a>
      {{ display.render_badge("warning", _("Rider left the ride")) if ride.rider_left_at else display.render_state_badge(ride.state, labels.RIDE_STATES) }}
    </div>
    <dl class="route">
      {{ render_endpoint(ride.pickup_name[locale], _("Started") ~ " " ~ ride.started_at | format_time if ride.started_at else _("Pickup")) }}
      {{ render_endpoint(ride.destination_name[locale], _("Destination")) }}
    </dl>
  </div>
{% elif order %}
  <div class="alert-context divided">
    <p><strong>{{ _("Order %(number)s", number=order.number) }}</strong></p>
    <dl class="route">
      {{ render_endpoint(order.store.name, _("Pickup")) }}
      {% if order.destination_name and order.customer_phone %}
        {% set customer %}<bdi>{{ order.customer_name }}</bdi> · <a class="phone-link" href="tel:{{ order.customer_phone }}">{{ display.render_phone(order.customer_phone) }}</a>{% endset %}
        {{ render_endpoint(order.destination_name[locale], customer) }}
      {% endif %}
    </dl>
  </div>
{% endif %}

{{ tickets.render_replies(ticket) }}
