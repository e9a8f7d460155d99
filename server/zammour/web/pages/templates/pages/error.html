{% extends "pages/layout.html" %}
{% from "pages/macros.html" import render_outcome %}

{% set artwork_name, heading, message = {
  "trip_ended": ("finish-flag", _("Trip ended"), _("To protect the rider's privacy, this link no longer shows the trip.")),
  "link_expired": ("hourglass", _("This link has expired"), _("If you still want your order, ask the store for a new link.")),
  "not_found": ("magnifier", _("We can't find this link"), _("Check that the whole link was copied, or ask the sender for it again.")),
  "service_unavailable": ("antenna", _("Zammour is briefly unavailable"), _("Your link is fine. Try it again in a moment.")),
}[code] %}

{% block title %}{{ heading }}{% endblock %}

{% block sheet %}
  {{ render_outcome(artwork_name, heading, message, heading_tag="h1") }}
  {% if code == "service_unavailable" %}
    <a class="button button-primary" href="">{{ _("Try again") }}</a>
  {% endif %}
{% endblock %}
