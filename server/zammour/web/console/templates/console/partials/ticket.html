{% import "console/macros/display.html" as display %}
{% import "console/macros/tickets.html" as tickets with context %}

{% set ride, order = ticket.ride, ticket.delivery_order %}

{% call display.render_item_header(ticket.user | format_user_name, ticket.user) %}
  <div class="row">
    {{ display.render_badge("danger", _("Urgent")) if ticket.is_urgent }}
    {{ display.render_state_badge(ticket.state, labels.TICKET_STATES) }}
  </div>
{% endcall %}

<div class="card stack">
  {% if ticket.kind == TicketKind.ALERT %}
    <a class="button button-danger" href="{{ url_for('.show_tickets', ticket_id=ticket.id) }}">{{ _("Open the alert's map") }}</a>
  {% endif %}
  {{ tickets.render_message(ticket.body or labels.TICKET_DESCRIPTIONS[ticket.kind], ticket.user if ticket.body else none, ticket.created_at, true) }}
  <div class="stack" data-refresh-url="{{ url_for('.show_replies', ticket_id=ticket.id) }}">{{ tickets.render_replies(ticket) }}</div>
  {{ tickets.render_response_form(ticket, form) }}
</div>

{% if ride %}
  {% include "console/partials/ride.html" %}
{% elif order %}
  {% include "console/partials/delivery.html" %}
{% endif %}

{% if other_tickets %}
  <div class="card">{{ tickets.render_other_tickets(other_tickets) }}</div>
{% endif %}
