{# A page whose sheet has a polled panel, beside a map. #}
{% extends "pages/layout.html" %}
{% from "macros.html" import render_icon, render_illustration %}

{% block page_class %}system-fonts{% endblock %}

{% block banner %}
  <div role="status">
    <p id="connection-notice" class="notice page-banner" hidden>
      {{- render_icon("cloud-offline") }}{{ _("No connection. Trying again…") -}}
    </p>
    <p id="live-region" class="visually-hidden"></p>
    <noscript>
      <p class="notice page-banner">{{ _("Turn on JavaScript, or open this link in another browser.") }}</p>
    </noscript>
  </div>
{% endblock %}

{% block map %}
  <div class="map-area">
    {{ render_illustration() }}
    {%- set pin_labels = {"pickup": _("Pickup"), "destination": _("Destination"), "customer": _("You")} %}
    <div id="map-layer" class="map-layer" data-pin-labels='{{ pin_labels | tojson }}' hidden>
      <div id="map" class="map" dir="ltr" data-labels='{{ {"Map.Title": _("Map")} | tojson }}'></div>
      {% block map_overlay %}{% endblock %}
      <button id="recenter" class="button icon-button recenter-button" aria-label="{{ _('Recentre the map') }}" hidden>
        {{- render_icon("navigate") -}}
      </button>
    </div>
  </div>
{% endblock %}
