{% from "macros.html" import render_icon %}

{# The element that pages/panel.js replaces. A final panel ends the polling and has no map. #}
{% macro render_panel(job, is_final=false) -%}
<section id="panel" class="stack" data-version="{{ job.version }}" data-state="{{ job.state }}"
  data-poll-seconds="{{ 30 if job.ended_at else settings.location_interval_seconds }}"{{ " data-final" if is_final }}>
  {{- caller() -}}
</section>
{%- endmacro %}

{# Inline, because an image that fails to load offline would show as a broken icon. #}
{% macro render_artwork(name) -%}
<div class="artwork" aria-hidden="true">{% include "pages/art/%s.svg" % name %}</div>
{%- endmacro %}

{% macro render_outcome(artwork_name, heading, message, heading_tag="h2") -%}
<div class="outcome">
  {{ render_artwork(artwork_name) }}
  <{{ heading_tag }} class="title">{{ heading }}</{{ heading_tag }}>
  <p>{{ message }}</p>
</div>
{%- endmacro %}

{# The map's data for a driver who is at `position` on `route`. #}
{% macro render_position_data(position, route) -%}
{% set driven_fraction = [0, 1 - position.eta_seconds / (route.duration_seconds or 1)] | max -%}
{{ {"lat": position.lat, "lng": position.lng, "heading": position.heading, "drivenFraction": driven_fraction | round(3)} | tojson }}
{%- endmacro %}

{# The part of a panel that changes with the driver's position. `extra_seconds` is added to the ETA. #}
{% macro render_progress(job, heading, message, has_eta=true, extra_seconds=0, has_position=true) -%}
{% set position = job.driver_position if has_position -%}
<div id="progress" class="stack"
  {%- if position %} data-position='{{ render_position_data(position, job.tracked_route) }}'{% endif %}>
  <div class="row">
    <div class="row-text"><h2>{{ heading }}</h2><p class="secondary">{{ message }}</p></div>
    {%- if position and has_eta and not job.driver_silent_since %}
    {%- set minutes = [1, ((position.eta_seconds + extra_seconds) / 60) | round | int] | max %}
    <p class="eta"><strong>{{ minutes }}</strong> {{ ngettext("min", "min", minutes) }}</p>
    {%- endif %}
  </div>
  {%- if position and (get_now() - position.recorded_at).total_seconds() > settings.stale_position_seconds %}
  <p class="notice tone-warning">
    {{- render_icon("time") -}}
    {{ _("Position last updated %(age)s", age=(position.recorded_at - get_now()) | timedeltaformat(add_direction=true)) -}}
  </p>
  {%- endif %}
</div>
{%- endmacro %}

{% macro render_steps(current_step, step_count) -%}
<div class="steps" aria-hidden="true">
  {%- for step in range(1, step_count + 1) -%}
  <span class="step{{ ' step-done' if step < current_step }}{{ ' step-current' if step == current_step }}"></span>
  {%- endfor -%}
</div>
{%- endmacro %}

{% macro render_driver(driver) -%}
{% set name = driver.user.name or _("Driver") -%}
<div class="row driver">
  {% if driver.photo_url -%}
  <img class="avatar tone-neutral" src="{{ driver.photo_url }}" alt="" loading="lazy">
  {%- else -%}
  <span class="avatar tone-neutral" aria-hidden="true">{{ name | get_initial }}</span>
  {%- endif %}
  <div class="row-text">
    <strong><bdi>{{ name }}</bdi></strong>
    <p class="secondary">
      {{- _("%(colour)s tuk-tuk", colour=vehicle_colours[driver.vehicle_colour]) }}
      {%- if driver.rating %} <span class="rating">{{ render_icon("star") }} {{ "%.1f" % driver.rating }}</span>{% endif -%}
      {%- if driver.ride_count %} ·<span class="rating">{{ ngettext("%(rides)s ride", "%(rides)s rides", driver.ride_count, rides=driver.ride_count | format_number) }}</span>{% endif -%}
    </p>
  </div>
  <p><span class="visually-hidden">{{ _("Plate") }}</span> <span class="plate" dir="ltr">{{ driver.plate }}</span></p>
</div>
{%- endmacro %}

{# A dialog whose `returnValue` is "confirm" after a tap on `confirm_label`. #}
{% macro render_confirmation(name, heading, message, confirm_label, is_destructive=true) -%}
<dialog id="{{ name }}-dialog" class="dialog" aria-labelledby="{{ name }}-heading">
  <form class="stack" method="dialog">
    <span class="dialog-icon tone-{{ 'danger' if is_destructive else 'warning' }}">
      {{- render_icon("close-circle" if is_destructive else "time") -}}
    </span>
    <h2 id="{{ name }}-heading">{{ heading }}</h2>
    <p class="secondary">{{ message }}</p>
    <div class="dialog-actions">
      <button class="button">{{ _("Back") }}</button>
      <button class="button button-{{ 'danger' if is_destructive else 'primary' }}" value="confirm">{{ confirm_label }}</button>
    </div>
  </form>
</dialog>
{%- endmacro %}
