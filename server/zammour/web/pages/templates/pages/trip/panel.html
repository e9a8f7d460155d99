{% from "pages/macros.html" import render_driver, render_panel, render_steps with context -%}

{% call render_panel(ride) %}
  {% include "pages/trip/progress.html" %}
  {%- if not ride.ended_at and not ride.rider_left_at %}
  {{ render_steps({"requested": 1, "accepted": 2, "arriving": 3, "in_progress": 4}[ride.state], 4) }}
  {%- endif %}
  {{ render_driver(ride.driver) }}
  <dl class="endpoints">
    <div><dt class="secondary">{{ _("Pickup") }}</dt><dd><bdi>{{ ride.pickup_name[get_request_locale()] }}</bdi></dd></div>
    <div><dt class="secondary">{{ _("Destination") }}</dt><dd><bdi>{{ ride.destination_name[get_request_locale()] }}</bdi></dd></div>
  </dl>
{% endcall %}
