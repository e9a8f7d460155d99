{% from "macros.html" import render_icon %}

{% macro render_map_assets() -%}
  <link rel="stylesheet" href="{{ url_for('static', filename='vendor/maplibre/maplibre-gl.css') }}">
  <link rel="stylesheet" href="{{ url_for('static', filename='pages/map/map.css') }}">
  <link rel="stylesheet" href="{{ url_for('static', filename='console/job-map.css') }}">
{%- endmacro %}

{# Draws the result of build_job_map at `url`. The page's head needs render_map_assets. #}
{% macro render_job_map(url) -%}
  <div class="job-map" data-job-map="{{ url }}" data-map-state="drawing">
    <div class="map" dir="ltr" data-labels='{{ {"Map.Title": _("Map")} | tojson }}'></div>
    <ul class="map-legend" hidden>
      <li class="legend-driven">{{ _("Driven") }}</li>
      <li class="legend-planned">{{ _("Planned") }}</li>
    </ul>
    <button class="button icon-button recenter-button" aria-label="{{ _('Recentre the map') }}" hidden>{{ render_icon("rides") }}</button>
  </div>
  <script type="module" src="{{ url_for('static', filename='console/job-map.js') }}"></script>
{%- endmacro %}
