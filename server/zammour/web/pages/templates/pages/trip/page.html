{% extends "pages/live_layout.html" %}
{% from "macros.html" import render_icon %}

{% block title %}{{ _("Shared trip") }}{% endblock %}

{% block head %}
  {{- super() }}
  <meta property="og:description" content="{{ _('Follow this tuk-tuk trip live.') }}">
  <link rel="stylesheet" href="{{ url_for('static', filename='pages/trip.css') }}">
  <script type="module" src="{{ url_for('static', filename='pages/trip.js') }}"></script>
{% endblock %}

{% block sheet %}
  <h1 class="overline">
    {{- _("<bdi>%(name)s</bdi>'s trip", name=ride.traveler_name | get_first_name) if ride.traveler_name else _("Shared trip") -}}
  </h1>
  {% include "pages/trip/panel.html" %}
  <h2 class="field-label">{{ _("In an emergency") }}</h2>
  <div class="emergency-numbers sticky-actions">
    {%- for number, name in (("112", _("Police")), ("140", _("Red Cross")), ("125", _("Civil Defence"))) %}
    <a class="button button-danger" href="tel:{{ number }}"><strong>{{ render_icon("call") }} {{ number }}</strong> {{ name }}</a>
    {%- endfor %}
  </div>
{% endblock %}
