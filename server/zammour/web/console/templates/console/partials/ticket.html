{% set answer_url = url_for(".answer_ticket", ticket_id=ticket.id) %}

{% call display.render_item_header(ticket.user | format_user_name, ticket.user) %}
  {% if ticket.is_urgent %}<span class="badge tone-danger">{{ _("Urgent") }}</span>{% endif %}
  {{ display.render_state_badge(ticket.state, labels.TICKET_STATES) }}
{% endcall %}

<div class="card stack">
  <div class="message">
    <p dir="auto">{{ ticket.body or labels.TICKET_DESCRIPTIONS[ticket.kind] }}</p>
    <span class="secondary">{{ ticket.created_at | format_datetime }}</span>
  </div>
  {% for reply in replies %}
    <div class="message message-reply">
      <p dir="auto">{{ reply.body }}</p>
      <span class="secondary"><bdi>{{ reply.author | format_user_name }}</bdi> · {{ reply.created_at | format_datetime }}</span>
    </div>
  {% endfor %}
  {# A reply that was refused because the ticket closed meanwhile stays on the page. #}
  {% if ticket.state == "open" or form.body.data %}
    <form class="stack" id="answer" method="post" action="{{ answer_url }}" data-warn-unsaved>
      {{ forms.render_csrf_token() }}
      {% if ticket.state == "closed" %}
        {% set hint = _("This reply was not sent.") %}
      {% elif not ticket.is_visible_to_user %}
        {% set hint = _("Only reviewers can read this ticket.") %}
      {% elif ticket.user_locale == "ar" %}
        {% set hint = _("They read your reply in the app, which they use in Arabic.") %}
      {% else %}
        {% set hint = _("They read your reply in the app, which they use in English.") %}
      {% endif %}
      {{ forms.render_field(form.body, hint, rows=3, dir="auto") }}
    </form>
  {% endif %}
  {% if ticket.state == "open" %}
    <div class="row end">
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
