{% from "pages/macros.html" import render_driver, render_panel, render_steps with context -%}

{% macro render_endpoint(label, name, area) -%}
{% set locale = get_request_locale() -%}
<div>
  <dt class="visually-hidden">{{ label }}</dt>
  <dd><bdi>{{ name[locale] }}</bdi></dd>
  {%- if area and area[locale] %}
  <dd class="secondary"><bdi>{{ area[locale] }}</bdi></dd>
  {%- endif %}
</div>
{%- endmacro -%}

{% call render_panel(ride) %}
  {% include "pages/trip/progress.html" %}
  {%- if not ride.ended_at and not ride.rider_left_at %}
  {%- set state_steps = {RideState.REQUESTED: 1, RideState.ACCEPTED: 2, RideState.ARRIVING: 3, RideState.IN_PROGRESS: 4} %}
  {{ render_steps(5 if ride.dropped_off_at else state_steps[ride.state], 5) }}
  {%- endif %}
  {{ render_driver(ride.driver) }}
  <dl class="endpoints">
    {{ render_endpoint(_("Pickup"), ride.pickup_name, ride.pickup_area) }}
    {{ render_endpoint(_("Destination"), ride.destination_name, ride.destination_area) }}
  </dl>
{% endcall %}
