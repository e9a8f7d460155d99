{% extends "console/layouts/navigation.html" %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/maps.html" as maps %}
{% import "console/macros/tickets.html" as tickets with context %}

{% block title %}{{ _("Safety alert") }}{% endblock %}

{% block head %}{{ super() }}{{ maps.render_map_assets() }}{% endblock %}

{% block main %}
  <main class="map-page">
    {{ maps.render_job_map(url_for("console.alerts.show_alert_map", ticket_id=ticket.id)) }}
    <div class="map-panel stack">
      <div class="alert-details" data-refresh-url="{{ url_for('console.alerts.show_alert_details', ticket_id=ticket.id) }}">
        {% include "console/partials/alert.html" %}
      </div>
      {{ display.render_flashed_messages() }}
      {{ display.render_notice("warning", _("We kept what you typed. It is not saved yet."), id="restored-input-notice", hidden="") }}
      {{ tickets.render_response_form(ticket, form) }}
      {% if other_tickets %}
        <div class="alert-context divided">{{ tickets.render_other_tickets(other_tickets) }}</div>
      {% endif %}
    </div>
  </main>
{% endblock %}
