{% import "console/macros/display.html" as display %}
{% import "console/macros/forms.html" as forms %}

{% set ride, order = ticket.ride, ticket.delivery_order %}
{% set answer_url = url_for(".answer_ticket", ticket_id=ticket.id) %}

{% call display.render_item_header(ticket.user | format_user_name, ticket.user) %}
  {{ display.render_badge("danger", _("Urgent")) if ticket.is_urgent }}
  {{ display.render_state_badge(ticket.state, labels.TICKET_STATES) }}
{% endcall %}

<div class="card stack">
  <div class="message">
    <p dir="auto">{{ ticket.body | isolate_phone_numbers or labels.TICKET_DESCRIPTIONS[ticket.kind] }}</p>
    <span class="secondary">{{ ticket.created_at | format_datetime }}</span>
  </div>
  {% for reply in ticket.replies %}
    <div class="message message-reply">
      <p dir="auto">{{ reply.body | isolate_phone_numbers }}</p>
      <span class="secondary"><bdi>{{ reply.author | format_user_name }}</bdi> · {{ reply.created_at | format_datetime }}</span>
    </div>
  {% endfor %}
  {# If another reviewer closed the ticket during the reply, the form stays with the unsent text. #}
  {% if ticket.state == "open" or form.body.data %}
    {% call forms.render_form(answer_url, id="answer", warns_unsaved=true) %}
      {% if ticket.state == "closed" %}
        {% set hint = _("This reply was not sent.") %}
      {% elif not ticket.is_visible_to_user %}
        {% set hint = _("Only reviewers can read this ticket.") %}
      {% elif ticket.user.suspended_at %}
        {% set hint = _("This account is suspended, so they cannot read a reply. Call them instead.") %}
      {% elif ticket.user.locale == "ar" %}
        {% set hint = _("They read your reply in the app, which they use in Arabic.") %}
      {% else %}
        {% set hint = _("They read your reply in the app, which they use in English.") %}
      {% endif %}
      {{ forms.render_field(form.body, hint, rows=3, dir="auto") }}
    {% endcall %}
  {% endif %}
  {% if ticket.state == "open" %}
    <div class="row wrap end">
      {% call forms.render_confirmed_action(
        "close",
        _("Close ticket"),
        _("Close this ticket?"),
        answer_url,
        tone="neutral",
        form="answer",
        name=form.closes_ticket.name,
        value="y"
      ) %}
        <p>{{ _("A reply that you typed is sent first. Nobody can reply afterwards.") }}</p>
        {% if ticket.kind != "help" and not (ride or order).ended_at %}
          {{ display.render_notice("warning", _("Its ride or order has not ended. Close that first if the driver cannot.")) }}
        {% endif %}
      {% endcall %}
      <button class="button button-primary" form="answer">{{ _("Send reply") }}</button>
    </div>
  {% endif %}
</div>

{% if ride %}
  {% include "console/partials/ride.html" %}
{% elif order %}
  {% include "console/partials/delivery.html" %}
{% endif %}
