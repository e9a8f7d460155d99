{# Charts the attribute `metric` of each day's Totals. The bars are SVG, because the page's policy forbids inline styles. #}
{% import "console/macros/lists.html" as lists %}

{% set max_value = overview.totals_by_day.values() | map(attribute=metric) | select | max | default(0) %}
{% set peak_day = max_value and (overview.totals_by_day.items() | selectattr("1." ~ metric, "eq", max_value) | list)[-1][0] %}

<section class="card stack">
  <div class="row wrap spread">
    <h2 class="heading">{{ labels.CHART_TITLES[metric] }}</h2>
    <div class="tab-row">{{ lists.render_parameter_tabs(_("Chart"), "metric", labels.CHART_METRICS, metric) }}</div>
  </div>
  <ol class="chart {{ 'chart-dense' if day_count > 7 }}">
    {% for day, day_totals in overview.totals_by_day.items() %}
      {% set value = day_totals | attr(metric) %}
      {% set text = value | format_percent if value is none or metric == "acceptance_percent" else value | format_compact_number %}
      {% set height_percent = [100 * (value or 0) / (max_value or 1), 1] | max | round(1) %}
      <li class="{{ 'chart-peak' if day == peak_day }}" title="{{ day | format_day('EEEE d MMM') }} · {{ text }}">
        <svg aria-hidden="true"><rect y="{{ 100 - height_percent }}%" width="100%" height="{{ height_percent }}%" rx="{{ 3 if day_count > 7 else 7 }}"/></svg>
        <span class="chart-day">{{ day | format_day("d MMM" if day_count > 7 else "EEE") }}</span>
        <strong class="{{ 'visually-hidden' if day_count > 7 and day != peak_day }}">{{ text }}</strong>
      </li>
    {% endfor %}
  </ol>
</section>
