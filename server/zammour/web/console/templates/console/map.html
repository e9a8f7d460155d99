{% extends "console/layouts/navigation.html" %}
{% import "console/macros/maps.html" as maps %}
{% from "macros.html" import render_icon %}

{% block head %}
  {{ super() }}
  {{ maps.render_map_assets() }}
  <link rel="stylesheet" href="{{ url_for('static', filename='console/live-map.css') }}">
  <script type="module" src="{{ url_for('static', filename='console/live-map.js') }}"></script>
{% endblock %}

{% block main %}
  <main class="map-page" id="live-map">
    <h1 class="visually-hidden">{{ labels.SECTIONS[section] }}</h1>
    <div class="job-map" data-map-state="drawing">
      <div class="map" dir="ltr" data-labels='{{ {"Map.Title": _("Map")} | tojson }}'></div>
      <div class="marker-filters">
        {% for state, label in labels.MARKER_STATES.items() %}
          <label class="marker-filter" data-state="{{ state }}">
            <input type="checkbox" value="{{ state }}" checked><span>{{ label }} · <span data-marker-count>–</span></span>
          </label>
        {% endfor %}
        <p class="notice tone-warning" id="map-offline" hidden>{{ _("No connection. These positions may be old.") }}</p>
      </div>
      <button class="button icon-button recenter-button" aria-label="{{ _('Recentre the map') }}" hidden>{{ render_icon("rides") }}</button>
    </div>
    <section class="map-panel stack" aria-label="{{ _('Details') }}">{% include "console/partials/map_job_list.html" %}</section>
  </main>
{% endblock %}
