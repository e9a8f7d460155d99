{% extends "console/layouts/item.html" %}
{% import "console/macros/jobs.html" as jobs %}
{% import "console/macros/maps.html" as maps %}
{% from "macros.html" import render_icon %}

{% block head %}{{ super() }}{{ maps.render_map_assets() }}{% endblock %}

{% block heading %}{{ _("Order %(number)s", number=order.number) }}{% endblock %}

{% block content %}
  <div class="panels">
    <div class="stack">
      {{ maps.render_job_map(url_for("console.job_maps.show_delivery_map", delivery_id=order.id)) }}
      <section class="card stack">
        <h2 class="heading">{{ _("Fee and goods") }}</h2>
        <dl class="details">
          {{ jobs.render_detail(_("Billed distance"), order.distance_meters | format_distance) if order.fee_lbp }}
          {{ jobs.render_detail(
            _("Delivery fee"), order.fee_lbp | format_money if order.fee_lbp else "–", order.fee_lbp | format_dollar_equivalent(order.lbp_per_usd)
          ) }}
          {{ jobs.render_detail(_("Cash for goods"), order.collect_amount_lbp | format_money(order.collect_amount_usd_cents)) }}
          {{ jobs.render_detail(_("Settled with the store"), order.settled_at | format_datetime) if order.settled_at }}
        </dl>
        {% if order.debt %}
          <p class="notice tone-warning">
            {{ render_icon("alert-circle") }}
            {{ _("The driver still owes the store this cash.") if order.debt == DebtKind.CASH else _("The driver has not returned the package yet.") }}
          </p>
        {% endif %}
        <p class="notice tone-neutral">{{ render_icon("rides") }}{{ _("The fee is fixed by the planned route, before the customer accepts it.") }}</p>
      </section>
    </div>
    <div class="stack">{% include "console/partials/delivery.html" %}</div>
  </div>
{% endblock %}
