{% from "macros.html" import render_icon -%}

{% for code, tone, message in (
  ("location_denied", "warning", _("This browser didn't allow location access. Search for a place or use the map instead.")),
  ("location_unavailable", "warning", _("We couldn't find your location. Search for a place or use the map instead.")),
  ("location_imprecise", "warning", _("Your phone's location isn't precise. Check that this is the right place.")),
  ("outside_service_area", "danger", _("Outside service area. Choose a place inside Lebanon.")),
  ("link_without_location", "warning", _("This link doesn't contain the location. Open it, press and hold the place, then copy its coordinates or plus code here.")),
  ("fee_changed", "warning", _("The delivery fee has changed. Check it before you accept.")),
  ("rate_limited", "danger", _("Too many attempts. Wait a minute and try again.")),
  ("request_failed", "danger", _("That didn't go through. Check your connection and try again.")),
) %}
<p class="notice tone-{{ tone }}" data-alert="{{ code }}" hidden role="alert">{{ render_icon("alert-circle") }}{{ message }}</p>
{%- endfor %}
