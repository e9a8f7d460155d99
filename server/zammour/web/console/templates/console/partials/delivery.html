{# Shows `order`. Closing it returns to `ticket`, if the page has one. #}
{% import "console/macros/display.html" as display %}
{% import "console/macros/forms.html" as forms %}
{% import "console/macros/jobs.html" as jobs %}

{% macro build_close_url(outcome) -%}
  {{ url_for("console.deliveries.close_delivery", delivery_id=order.id, outcome=outcome, ticket_id=ticket.id if ticket else none) }}
{%- endmacro %}

<div class="card stack">
  <div class="row spread">
    <h3 class="heading">{{ _("Order %(number)s", number=order.number) }} · <bdi>{{ order.store.name }}</bdi></h3>
    {{ display.render_state_badge(order.state, labels.DELIVERY_STATES) }}
  </div>
  {{ jobs.render_order_route(order, locale) }}
  <div class="columns divided">
    {{ display.render_person(order.owner, _("Store owner")) }}
    {{ display.render_person(order.driver.user, _("Driver")) if order.driver }}
    {% if order.customer_phone %}
      <div class="row">
        {{ display.render_avatar(order.customer_name) }}
        <div class="fill">
          <p><strong><bdi>{{ order.customer_name }}</bdi></strong></p>
          <p class="secondary">{{ _("Customer") }} · <a class="phone-link" href="tel:{{ order.customer_phone }}">{{ display.render_phone(order.customer_phone) }}</a></p>
        </div>
      </div>
    {% endif %}
  </div>
  {{ jobs.render_timeline([
    (_("Created"), order.created_at),
    (_("Fee accepted"), order.fee_accepted_at),
    (_("Accepted by the driver"), order.assigned_at),
    (_("Picked up"), order.picked_up_at),
    (labels.DELIVERY_CANCEL_REASONS[order.cancel_reason] if order.state == DeliveryState.CANCELLED else labels.DELIVERY_STATES[order.state], order.ended_at),
  ]) }}
  {% if section != "deliveries" %}
    <a class="link-button" href="{{ url_for('console.deliveries.show_delivery', delivery_id=order.id) }}">{{ _("View order") }}</a>
  {% endif %}
  {% if not order.ended_at %}
    <div class="row wrap end">
      {% call forms.render_confirmed_action(
        "cancel-order",
        _("Cancel order"),
        _("Cancel this order?"),
        build_close_url("cancel")
      ) %}
        <p>{{ _("Arrange the return of the package with the store.") if order.picked_up_at else _("The store is told, and can send it again.") }}</p>
      {% endcall %}
      {% if order.picked_up_at %}
        {% call forms.render_confirmed_action(
          "complete-order",
          _("Mark as delivered"),
          _("Was this order delivered?"),
          build_close_url("complete"),
          tone="neutral"
        ) %}
          <p>{{ _("The delivery fee counts as paid.") }}</p>
        {% endcall %}
      {% endif %}
    </div>
  {% endif %}
</div>
