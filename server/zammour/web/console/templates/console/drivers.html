{% extends "console/layouts/navigation.html" %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/drivers.html" as drivers %}
{% import "console/macros/lists.html" as lists %}
{% from "macros.html" import render_icon %}

{% block page_actions %}{{ lists.render_search(search_form, page_path, _("Name, phone, plate or licence")) }}{% endblock %}

{% block content %}
  {% set columns = labels.DRIVER_COLUMNS %}
  {% set rating_label = columns.rating | escape %}
  {% set jobs_label = columns.jobs | escape %}
  {% set acceptance_label = columns.acceptance | escape %}
  {% set cancellations_label = columns.cancellations | escape %}
  {% set last_seen_label = columns.last_seen | escape %}
  <div class="tab-row">{{ lists.render_parameter_tabs(_("Status"), "state", labels.DRIVER_FILTERS, tab) }}</div>
  {% if page.items %}
    {% call display.render_table() %}
      <thead>
        <tr>
          {% for key, label in columns.items() %}
            {% set is_sorted = key == sort_key %}
            {% set next_order = "ascending" if (not is_ascending if is_sorted else key == "name") else none %}
            <th class="{{ 'numeric' if not loop.first }}"{% if is_sorted %} aria-sort="{{ 'ascending' if is_ascending else 'descending' }}"{% endif %}>
              <a href="{{ page_path }}{{ build_query_string(sort=key, order=next_order, cursor=none) }}">{{ label }}{{ render_icon("caret") if is_sorted }}</a>
            </th>
          {% endfor %}
        </tr>
      </thead>
      <tbody>
        {% for driver, job_count, acceptance_percent, cancelled_count in page.items %}
          <tr>
            <td class="unbroken">
              <a class="row-link" href="{{ url_for('.show_driver', driver_id=driver.user_id, cursor=none) }}">
                <span><strong><bdi>{{ driver.user | format_user_name }}</bdi></strong> {{ drivers.render_status_badges(driver) }}</span>
                <span class="secondary">
                  <bdi dir="ltr">{{ driver.plate }}</bdi> ·
                  {% if driver.user_id in debts_by_driver %}
                    {% set debt = debts_by_driver[driver.user_id] %}
                    {{ debt.goods.amount_lbp | format_money(debt.goods.amount_usd_cents) }} · {{ debt.oldest_delivery_at | format_relative_time }}
                  {% elif tab == "expiring" %}
                    {{ _("Licence valid until") }} {{ driver.licence_expires_on | format_day }}
                  {% else %}
                    {{ labels.VEHICLE_COLOURS[driver.vehicle_colour] }}
                  {% endif %}
                </span>
              </a>
            </td>
            <td class="numeric" data-label="{{ rating_label }}">{{ drivers.render_rating(driver.rating) if driver.rating else "–" }}</td>
            <td class="numeric" data-label="{{ jobs_label }}">{{ job_count | format_number }}</td>
            <td class="numeric" data-label="{{ acceptance_label }}">{{ acceptance_percent | format_percent }}</td>
            <td class="numeric" data-label="{{ cancellations_label }}">{{ cancelled_count | format_number }}</td>
            <td class="numeric secondary" data-label="{{ last_seen_label }}">{{ driver.last_seen_at | format_relative_time if driver.last_seen_at else "–" }}</td>
          </tr>
        {% endfor %}
      </tbody>
    {% endcall %}
  {% elif request.args.query or tab != "all" %}
    {{ display.render_empty_state("search", _("Nobody found"), _("Try another tab or a shorter search.")) }}
  {% else %}
    {{ display.render_empty_state("road", _("No drivers yet"), _("A driver appears here once their application is approved.")) }}
  {% endif %}
  {{ lists.render_pager(page_path, page) }}
{% endblock %}
