{% extends "console/layouts/job_list.html" %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/jobs.html" as jobs %}

{% set customer_label = _("Customer") %}
{% set driver_label = _("Driver") %}
{% set status_label = _("Status") %}
{% set fee_label = _("Fee, LBP") %}

{% block headings %}
  <th>{{ _("Order") }}</th>
  <th>{{ customer_label }}</th>
  <th>{{ driver_label }}</th>
  <th>{{ status_label }}</th>
  <th class="numeric">{{ fee_label }}</th>
{% endblock %}

{% block cells %}
  <td>
    <a class="row-link" href="{{ url_for('.show_delivery', delivery_id=job.id) }}">
      <strong><bdi>{{ job.store.name }}</bdi> · {{ _("Order %(number)s", number=job.number) }}</strong>
      <span class="secondary">{{ job.created_at | format_datetime }}</span>
    </a>
  </td>
  <td data-label="{{ customer_label }}">
    <bdi>{{ job.customer_name or "–" }}</bdi>
    {% if job.destination_name %}<p class="secondary"><bdi>{{ job.destination_name[locale] }}</bdi></p>{% endif %}
  </td>
  <td data-label="{{ driver_label }}">{{ jobs.render_driver_cell(job.driver) if job.driver else "–" }}</td>
  <td data-label="{{ status_label }}">
    {{ display.render_badge("neutral", _("Not answered")) if job.cancel_reason == DeliveryCancelReason.NO_DRIVER
      else display.render_state_badge(job.state, labels.DELIVERY_STATES) }}
  </td>
  <td class="numeric" data-label="{{ fee_label }}">
    {{ job.fee_lbp | format_number if job.fee_lbp and job.state not in (DeliveryState.CANCELLED, DeliveryState.DECLINED) else "–" }}
  </td>
{% endblock %}

{% block empty_state %}
  {{ display.render_empty_state("storefront", _("No deliveries yet"), _("Every order appears here from the moment a store creates it.")) }}
{% endblock %}
