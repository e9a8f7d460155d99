{% extends "console/layouts/navigation.html" %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/lists.html" as lists %}
{% from "macros.html" import render_icon %}

{% macro render_trend(count, previous_count) -%}
  {% if previous_count -%}
    {% set percent = (100 * (count - previous_count) / previous_count) | round | int %}
    <strong class="trend {{ 'trend-down' if percent < 0 }}" dir="ltr">
      {{- render_icon("caret") }}<span class="visually-hidden">{{ "−" if percent < 0 else "+" }}</span>{{ percent | abs | format_percent -}}
    </strong>
    {{ {1: _("on yesterday at this time"), 7: _("on the week before"), 30: _("on the 30 days before")}[day_count] }}
  {%- endif %}
{%- endmacro %}

{% block head %}
  {{ super() }}
  <link rel="stylesheet" href="{{ url_for('static', filename='console/overview.css') }}">
{% endblock %}

{% block page_actions %}{{ lists.render_parameter_tabs(_("Period"), "days", labels.PERIODS, day_count | string) }}{% endblock %}

{% block content %}
  {% set totals, previous_totals = overview.totals, overview.previous_totals %}
  {% if settings.pause_message %}
    <p class="notice tone-warning">
      {{ render_icon("alert-circle") }}<span class="fill">{{ _("New bookings are paused.") }}</span>
      <a href="{{ url_for('console.settings.show_settings') }}#pause">{{ _("Settings") }}</a>
    </p>
  {% endif %}

  <dl class="stats overview-stats">
    {% call display.render_stat(_("Rides"), render_trend(totals.ride_count, previous_totals.ride_count)) %}
      {{- totals.ride_count | format_number -}}
    {% endcall %}
    {% call display.render_stat(_("Deliveries"), render_trend(totals.delivery_count, previous_totals.delivery_count)) %}
      {{- totals.delivery_count | format_number -}}
    {% endcall %}
    {% set dollars -%}
      {% if settings.lbp_per_usd %}<bdi dir="ltr">≈ ${{ totals.calculate_fare_usd(settings.lbp_per_usd) | format_number }}</bdi>{% endif %}
    {%- endset %}
    {% call display.render_stat(_("Fares and fees"), dollars) %}
      <span title="{{ totals.fare_lbp | format_money }}">{{ totals.fare_lbp | format_compact_number }} <small>{{ _("LBP") }}</small></span>
    {% endcall %}
    {% set pickup_minutes = totals.median_pickup_minutes %}
    {% call display.render_stat(_("Requests accepted"), pickup_minutes is not none and _("Median pickup %(minutes)s min", minutes=pickup_minutes)) %}
      {{- totals.acceptance_percent | format_percent -}}
    {% endcall %}
  </dl>

  <div class="overview-panels">
    {% include "console/partials/setup_checklist.html" if setup_steps else "console/partials/daily_chart.html" %}
    {% include "console/partials/attention.html" %}
  </div>

  {% if overview.totals_by_town %}
    {% set headings = [_("Online now"), _("Rides"), _("Deliveries"), _("Fares and fees, LBP"), _("Accepted"), _("Pickup, min"), _("Found no tuk-tuk")] %}
    {% call display.render_table(_("By town")) %}
      <thead>
        <tr>
          <th>{{ _("Town") }}</th>
          {% for heading in headings %}
            <th class="numeric">{{ heading }}</th>
          {% endfor %}
        </tr>
      </thead>
      <tbody>
        {% for town, town_totals in overview.totals_by_town.items() %}
          <tr>
            <td class="unbroken"><strong>{{ town | attr(locale) }}</strong></td>
            {% for value in [
              overview.online_counts_by_town[town] | format_number,
              town_totals.ride_count | format_number,
              town_totals.delivery_count | format_number,
              town_totals.fare_lbp | format_number,
              town_totals.acceptance_percent | format_percent,
              "–" if town_totals.median_pickup_minutes is none else town_totals.median_pickup_minutes,
              town_totals.empty_search_count | format_number,
            ] %}
              <td class="numeric" data-label="{{ headings[loop.index0] }}">{{ value }}</td>
            {% endfor %}
          </tr>
        {% endfor %}
      </tbody>
    {% endcall %}
  {% endif %}
{% endblock %}
