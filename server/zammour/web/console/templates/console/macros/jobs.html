{% import "console/macros/display.html" as display %}
{% from "macros.html" import render_icon %}

{% macro render_trip(start_name, end_name) -%}
  <bdi>{{ start_name }}</bdi> {{ render_icon("arrow-forward") }} <bdi>{{ end_name }}</bdi>
{%- endmacro %}

{% macro render_driver_cell(driver) -%}
  {{ display.render_user_name(driver.user) }}
  <p class="secondary"><bdi dir="ltr">{{ driver.plate }}</bdi></p>
{%- endmacro %}

{% macro render_route(start_name, end_name) -%}
  <dl class="route">
    {% for label, name in [(_("Pickup"), start_name), (_("Destination"), end_name)] %}
      <div>
        <dt class="secondary">{{ label }}</dt>
        <dd><strong><bdi>{{ name or "–" }}</bdi></strong></dd>
      </div>
    {% endfor %}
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
