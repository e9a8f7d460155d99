{# Import this file with context. #}
{% import "console/macros/display.html" as display %}
{% import "console/macros/forms.html" as forms %}

{% macro render_message(text, author, time, is_from_user) -%}
  <div class="message {{ 'message-reply' if not is_from_user }}">
    <p dir="auto">{{ text | string | isolate_phone_numbers }}</p>
    <span class="secondary"><bdi>{{ author | format_user_name if author else _("Zammour") }}</bdi> · {{ time | format_datetime }}</span>
  </div>
{%- endmacro %}

{% macro render_replies(ticket) -%}
  {% for reply in ticket.replies %}
    {{ render_message(reply.body, reply.author, reply.created_at, reply.is_from_user) }}
  {% endfor %}
{%- endmacro %}

{% macro render_response_form(ticket, form) -%}
  {% set response_url = url_for("console.tickets.respond_to_ticket", ticket_id=ticket.id) %}
  {# If another reviewer closed the ticket during the reply, the form stays with the unsent text. #}
  {% if ticket.state == TicketState.OPEN or form.body.data %}
    {% call forms.render_form(response_url, id="answer", warns_unsaved=true) %}
      {% if ticket.state == TicketState.CLOSED %}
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
  {% if ticket.state == TicketState.OPEN %}
    <div class="row wrap end">
      {% call forms.render_confirmed_action(
        "close",
        _("Close ticket"),
        _("Close this ticket?"),
        response_url,
        tone="neutral",
        form="answer",
        name=form.closes_ticket.name,
        value="y"
      ) %}
        <p>{{ _("A reply that you typed is sent first. They can reopen it by replying within 7 days.") }}</p>
        {% if ticket.kind != TicketKind.HELP and ticket.job and not ticket.job.ended_at %}
          {{ display.render_notice("warning", _("Its ride or order has not ended. Close that first if the driver cannot.")) }}
        {% endif %}
      {% endcall %}
      <button class="button button-primary" form="answer">{{ _("Send reply") }}</button>
    </div>
  {% endif %}
{%- endmacro %}

{% macro render_other_tickets(tickets) -%}
  <h2 class="heading">{{ _("Their other tickets") }}</h2>
  <ul class="other-tickets">
    {% for ticket in tickets %}
      <li>
        <a class="row" href="{{ url_for('console.tickets.show_tickets', ticket_id=ticket.id, state=none, cursor=none) }}">
          <div class="fill">
            <p><bdi>{{ (ticket.body or labels.TICKET_DESCRIPTIONS[ticket.kind]) | string | truncate(80) | isolate_phone_numbers }}</bdi></p>
            <p class="secondary">{{ ticket.created_at | format_datetime }}</p>
          </div>
          {{ display.render_state_badge(ticket.state, labels.TICKET_STATES) }}
        </a>
      </li>
    {% endfor %}
  </ul>
{%- endmacro %}
