{# Shows `order`, which a courier has picked up. Closing it returns to `ticket`, if the page has one. #}
{% import "console/macros/display.html" as display %}
{% import "console/macros/forms.html" as forms %}

{% macro build_close_url(outcome) -%}
  {{ url_for("console.tickets.close_linked_delivery", ticket_id=ticket.id, outcome=outcome) if ticket
    else url_for("console.flags.close_order", job_id=order.id, outcome=outcome) }}
{%- endmacro %}

<div class="card stack">
  <div class="row spread">
    <h3 class="heading">{{ _("Order %(number)s", number=order.number) }} · <bdi>{{ order.store.name }}</bdi></h3>
    {{ display.render_state_badge(order.state, labels.DELIVERY_STATES) }}
  </div>
  <div class="columns">
    {{ display.render_person(order.store.owner, _("Store owner")) }}
    {{ display.render_person(order.driver.user, _("Driver")) }}
  </div>
  {% if not order.ended_at %}
    <div class="row wrap end">
      {% call forms.render_confirmed_action(
        "cancel-order",
        _("Cancel order"),
        _("Cancel this order?"),
        build_close_url("cancel")
      ) %}
        <p>{{ _("Arrange the return of the package with the store.") }}</p>
      {% endcall %}
      {% call forms.render_confirmed_action(
        "complete-order",
        _("Mark as delivered"),
        _("Was this order delivered?"),
        build_close_url("complete"),
        tone="neutral"
      ) %}
        <p>{{ _("The delivery fee counts as paid.") }}</p>
      {% endcall %}
    </div>
  {% endif %}
</div>
