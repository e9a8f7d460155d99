{% extends "console/layouts/list_detail.html" %}
{% set selected_item = ticket %}

{% block list_filter %}{{ lists.render_state_tabs(list_path, labels.TICKET_STATES, state) }}{% endblock %}

{% block detail %}
  {% if ticket %}
    {% call display.render_item_header(ticket.user | format_user_name, ticket.user) %}
      {% if ticket.is_urgent %}<span class="badge tone-danger">{{ _("Urgent") }}</span>{% endif %}
      {{ display.render_state_badge(ticket.state, labels.TICKET_STATES) }}
    {% endcall %}

    <div class="card stack">
      <div class="message">
        <p dir="auto">{{ ticket.body or labels.TICKET_DESCRIPTIONS[ticket.kind] }}</p>
        <span class="secondary">{{ ticket.created_at | format_datetime }}</span>
      </div>
      {% for reply in (ticket.replies if ticket.replied_at else []) %}
        <div class="message message-reply">
          <p dir="auto">{{ reply.body }}</p>
          <span class="secondary"><bdi>{{ reply.author | format_user_name }}</bdi> · {{ reply.created_at | format_datetime }}</span>
        </div>
      {% endfor %}
      {# A reply that was refused because the ticket closed meanwhile stays on the page. #}
      {% if ticket.state == "open" or form.body.data %}
        <form class="stack" id="answer" method="post" action="{{ url_for('.answer_ticket', ticket_id=ticket.id) }}" data-warn-unsaved>
          {{ forms.render_csrf_token() }}
          {% if not ticket.is_visible_to_user %}
            {% set hint = _("Only reviewers can read this ticket.") %}
          {% elif ticket.user.locale == "ar" %}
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
            "close", _("Close ticket"), _("Close this ticket?"), "", form="answer", name=form.closes_ticket.name, value="y"
          ) %}
            <p>{{ _("A reply that you typed is sent first. Nobody can reply afterwards.") }}</p>
          {% endcall %}
          <button class="button button-primary" form="answer">{{ _("Send reply") }}</button>
        </div>
      {% endif %}
    </div>

    {% if ride %}
      {% include "console/partials/ride.html" %}
    {% elif ticket.delivery_order %}
      {% include "console/partials/delivery.html" %}
    {% endif %}
  {% elif state == "open" %}
    {{ display.render_empty_state("mail", _("All caught up"), _("New help tickets appear here, urgent ones first.")) }}
  {% else %}
    {{ display.render_empty_state("mail", _("No closed tickets"), _("The tickets that you close are kept here.")) }}
  {% endif %}
{% endblock %}
