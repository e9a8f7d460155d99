{% import "console/macros/display.html" as display %}
{% from "macros.html" import render_icon %}

{% macro render_trip(start_name, end_name) -%}
  <bdi>{{ start_name }}</bdi> {{ render_icon("arrow-forward") }} <bdi>{{ end_name }}</bdi>
{%- endmacro %}

{% macro render_driver_cell(driver) -%}
  {{ display.render_user_name(driver.user) }}
  <p class="secondary"><bdi dir="ltr">{{ driver.plate }}</bdi></p>
{%- endmacro %}

{% macro render_endpoint(label, name, area=none) -%}
  <div>
    <dt class="secondary">{{ label }}</dt>
    <dd><strong><bdi>{{ name or "–" }}</bdi></strong></dd>
    {% if area %}<dd class="secondary"><bdi>{{ area }}</bdi></dd>{% endif %}
  </div>
{%- endmacro %}

{% macro render_ride_route(ride, locale) -%}
  <dl class="route">
    {{ render_endpoint(_("Pickup"), ride.pickup_name[locale], ride.pickup_area and ride.pickup_area[locale]) }}
    {{ render_endpoint(_("Destination"), ride.destination_name[locale], ride.destination_area and ride.destination_area[locale]) }}
  </dl>
{%- endmacro %}

{% macro render_order_route(order, locale) -%}
  <dl class="route">
    {{ render_endpoint(_("Pickup"), order.store.name) }}
    {{ render_endpoint(
      _("Destination"), order.destination_name and order.destination_name[locale], order.destination_area and order.destination_area[locale]
    ) }}
  </dl>
{%- endmacro %}

{# `steps` has pairs of a label and a time. A step without a time is omitted. #}
{% macro render_timeline(steps) -%}
  <ol class="timeline">
    {% for label, time in steps if time %}
      <li><span class="fill">{{ label }}</span><span class="secondary">{{ time | format_datetime }}</span></li>
    {% endfor %}
  </ol>
{%- endmacro %}

{# One line of a <dl class="details">. #}
{% macro render_detail(label, value, caption=none) -%}
  <div>
    <dt>{{ label }}</dt>
    <dd><bdi>{{ value }}</bdi>{% if caption %}<p class="secondary">{{ caption }}</p>{% endif %}</dd>
  </div>
{%- endmacro %}
