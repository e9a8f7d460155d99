{% extends "console/layouts/item.html" %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/jobs.html" as jobs %}
{% import "console/macros/maps.html" as maps %}
{% from "macros.html" import render_icon %}

{% block head %}{{ super() }}{{ maps.render_map_assets() }}{% endblock %}

{% block heading %}<bdi>{{ ride.rider | format_user_name }}</bdi>{% endblock %}

{% block content %}
  <div class="panels">
    <div class="stack">
      {{ maps.render_job_map(url_for("console.job_maps.show_ride_map", ride_id=ride.id)) }}
      <section class="card stack">
        <h2 class="heading">{{ _("How the fare was set") }}</h2>
        {% set fare = ride.fare %}
        <dl class="details">
          {{ jobs.render_detail(_("Estimate for %(distance)s", distance=ride.trip.distance_meters | format_distance), ride.est_fare_lbp | format_money) }}
          {{ jobs.render_detail(_("Maximum that the rider saw"), ride.max_fare_lbp | format_money) }}
        </dl>
        <dl class="details details-with-total divided">
          {{ jobs.render_detail(_("Base fare"), fare.base_lbp | format_money) }}
          {{ jobs.render_detail(
            _("%(distance)s at %(price)s a kilometre", distance=fare.distance_meters | format_distance, price=fare.per_km_lbp | format_money),
            fare.distance_lbp | format_money
          ) }}
          {{ jobs.render_detail(_("Rounding"), fare.rounding_lbp | format_money) if fare.rounding_lbp }}
          {{ jobs.render_detail(_("Raised to the minimum fare"), fare.total_lbp | format_money) if fare.is_minimum_applied }}
          {{ jobs.render_detail(_("Lowered to the maximum"), fare.total_lbp | format_money) if fare.is_cap_applied }}
          {{ jobs.render_detail(
            _("Final fare") if ride.final_fare_lbp else _("Estimated fare"),
            fare.total_lbp | format_money,
            fare.total_lbp | format_dollar_equivalent(ride.lbp_per_usd)
          ) }}
        </dl>
        {% if ride.distance_source %}
          <p class="notice tone-neutral">{{ render_icon("rides") }}{{ labels.DISTANCE_METHODS[ride.distance_method or ride.distance_source] }}</p>
        {% endif %}
      </section>
    </div>
    <div class="stack">
      {% include "console/partials/ride.html" %}
      <section class="card stack" id="chat">
        <h2 class="heading">{{ _("Tickets and chat") }}</h2>
        {% for item in tickets %}
          <p class="row spread">
            <a href="{{ url_for('console.tickets.show_tickets', ticket_id=item.id) }}">{{ display.render_user_name(item.user) }} · {{ item.created_at | format_datetime }}</a>
            {{ display.render_state_badge(item.state, labels.TICKET_STATES) }}
          </p>
        {% endfor %}
        {% if messages is not none %}
          {% for message in messages %}
            {% set is_rider = message.sender_id == ride.rider_id %}
            <div class="message {{ 'message-reply' if not is_rider }}">
              <p dir="auto">{{ message.body | isolate_phone_numbers }}</p>
              <span class="secondary">{{ _("Rider") if is_rider else _("Driver") }} · {{ message.created_at | format_datetime }}</span>
            </div>
          {% else %}
            <p class="secondary">{{ _("This ride has no messages.") }}</p>
          {% endfor %}
        {% elif tickets %}
          <div class="row wrap">
            <p class="secondary fill">{{ _("Opening the chat is recorded in the audit log.") }}</p>
            <a class="button" href="{{ url_for('.show_chat', ride_id=ride.id) }}#chat">{{ render_icon("tickets") }}{{ _("Open chat") }}</a>
          </div>
        {% else %}
          <p class="secondary">{{ _("The chat stays private unless a ticket refers to this ride.") }}</p>
        {% endif %}
      </section>
    </div>
  </div>
{% endblock %}
