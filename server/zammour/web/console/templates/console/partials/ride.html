{# Shows `ride`. Closing it returns to the ticket `ticket_id`, or to the ride if that is none. #}
{% import "console/macros/display.html" as display %}
{% import "console/macros/forms.html" as forms %}

<div class="card stack">
  <div class="row spread">
    <h3 class="heading">{{ _("Ride") }}</h3>
    {{ display.render_state_badge(ride.state, labels.RIDE_STATES) }}
  </div>
  <dl class="facts">
    {{ display.render_user_fact(_("Rider"), ride.rider) }}
    {{ display.render_user_fact(_("Driver"), ride.driver.user) }}
    {% set plate %}<bdi dir="ltr">{{ ride.driver.plate }}</bdi>{% endset %}
    {{ display.render_fact(_("Vehicle"), plate, labels.VEHICLE_COLOURS[ride.driver.vehicle_colour]) }}
    {{ display.render_fact(_("Pickup"), ride.pickup_name[get_request_locale()]) }}
    {{ display.render_fact(_("Destination"), ride.destination_name[get_request_locale()]) }}
    {{ display.render_fact(
      _("Final fare") if ride.final_fare_lbp else _("Estimated fare"),
      (ride.final_fare_lbp or ride.est_fare_lbp) | format_money,
      ride.distance_meters | format_distance
    ) }}
  </dl>
  <ol class="timeline">
    {% for label, time in [
      (_("Requested"), ride.created_at),
      (_("Accepted by the driver"), ride.accepted_at),
      (_("Driver at pickup"), ride.arrived_at),
      (_("Started"), ride.started_at),
      (_("Rider left the ride"), ride.rider_left_at),
      (_("Reached the destination"), ride.dropped_off_at),
      (labels.RIDE_STATES[ride.state], ride.ended_at),
    ] | selectattr(1) %}
      <li><span class="fill">{{ label }}</span><span class="secondary">{{ time | format_datetime }}</span></li>
    {% endfor %}
  </ol>
  {% if not ride.ended_at %}
    <div class="row">
      <p class="secondary fill">{{ _("Close a ride only if its driver cannot.") }}</p>
      {% call forms.render_confirmed_action(
        "cancel-ride",
        _("Cancel ride"),
        _("Cancel this ride?"),
        url_for("console.rides.close_ride", ride_id=ride.id, outcome="cancel", ticket_id=ticket_id)
      ) %}
        <p>{{ _("The ride ends with no fare and no points.") }}</p>
      {% endcall %}
      {% if ride.state == "in_progress" %}
        {% call forms.render_confirmed_action(
          "complete-ride",
          _("Complete ride"),
          _("Complete this ride?"),
          url_for("console.rides.close_ride", ride_id=ride.id, outcome="complete", ticket_id=ticket_id),
          is_destructive=false
        ) %}
          <p>{{ _("The fare counts as paid, and the rider earns points.") }}</p>
        {% endcall %}
      {% endif %}
    </div>
  {% endif %}
</div>
