{# Shows `ride`. Closing it returns to `ticket`, if the page has one. #}
{% import "console/macros/display.html" as display %}
{% import "console/macros/forms.html" as forms %}
{% import "console/macros/jobs.html" as jobs %}

{% set ticket_id = ticket.id if ticket else none %}

<div class="card stack">
  <div class="row spread">
    <h3 class="heading">{{ _("Ride") }}</h3>
    {{ display.render_state_badge(ride.state, labels.RIDE_STATES) }}
  </div>
  <div class="columns">
    {{ jobs.render_ride_route(ride, locale) }}
    <dl class="fare">
      <dt class="secondary">{{ _("Final fare") if ride.final_fare_lbp else _("Estimated fare") }}</dt>
      {% set fare_lbp = ride.final_fare_lbp or ride.est_fare_lbp %}
      <dd class="title">{{ fare_lbp | format_money }}</dd>
      <dd class="secondary">{{ [fare_lbp | format_dollar_equivalent(ride.lbp_per_usd), ride.distance_meters | format_distance] | select | join(" · ") }}</dd>
    </dl>
  </div>
  <div class="columns divided">
    <div>{{ display.render_person(ride.rider, _("Rider")) }}</div>
    <div>
      {{ display.render_person(ride.driver.user, _("Driver")) }}
      <div class="driver-details secondary">
        <p><bdi class="plate" dir="ltr">{{ ride.driver.plate }}</bdi> {{ labels.VEHICLE_COLOURS[ride.driver.vehicle_colour] }}</p>
        {% if ride.driver.last_seen_at and not ride.ended_at %}
          <p>{{ _("Last position:") }} {{ ride.driver.last_seen_at | format_relative_time }}</p>
        {% endif %}
      </div>
    </div>
  </div>
  {% if ride.rating %}
    <p class="row wrap">
      <strong>{{ _("Rated %(rating)s of 5", rating=ride.rating) }}</strong>
      {% for reason in ride.rating_reasons %}{{ display.render_badge("warning", labels.RATING_REASONS[reason]) }}{% endfor %}
    </p>
  {% endif %}
  {{ jobs.render_timeline([
    (_("Requested"), ride.created_at),
    (_("Accepted by the driver"), ride.assigned_at),
    (_("Driver at pickup"), ride.arrived_at),
    (_("Started"), ride.started_at),
    (_("Rider left the ride"), ride.rider_left_at),
    (_("Reached the destination"), ride.dropped_off_at if ride.dropped_off_at != ride.rider_left_at),
    (labels.RIDE_CANCELLATIONS.get(ride.cancelled_by) or labels.RIDE_STATES[ride.state], ride.ended_at),
  ]) }}
  {% for reason in [labels.RIDE_CANCEL_REASONS.get(ride.cancel_reason), ride.cancel_note] if reason %}
    <p class="message" dir="auto">{{ reason }}</p>
  {% endfor %}
  {% if section != "rides" %}
    <a class="link-button" href="{{ url_for('console.rides.show_ride', ride_id=ride.id) }}">{{ _("View the fare, map and chat") }}</a>
  {% endif %}
  {% if ride.passenger_name %}
    <p>{{ _("Booked for:") }} <bdi>{{ ride.passenger_name }}</bdi> <a href="tel:{{ ride.passenger_phone }}">{{ display.render_phone(ride.passenger_phone) }}</a></p>
  {% endif %}
  {% if not ride.ended_at %}
    <p class="secondary">{{ _("Close a ride only if its driver cannot.") }}</p>
    <div class="row wrap end">
      {% call forms.render_confirmed_action(
        "cancel-ride",
        _("Cancel ride"),
        _("Cancel this ride?"),
        url_for("console.rides.close_ride", ride_id=ride.id, outcome="cancel", ticket_id=ticket_id)
      ) %}
        <p>{{ _("The ride ends with no fare and no points, unless the driver completes it while offline.") }}</p>
      {% endcall %}
      {% if ride.state == RideState.IN_PROGRESS %}
        {% call forms.render_confirmed_action(
          "complete-ride",
          _("Complete ride"),
          _("Complete this ride?"),
          url_for("console.rides.close_ride", ride_id=ride.id, outcome="complete", ticket_id=ticket_id),
          tone="neutral"
        ) %}
          <p>{{ _("The fare counts as paid, and the rider earns points.") }}</p>
        {% endcall %}
      {% endif %}
    </div>
  {% endif %}
</div>
