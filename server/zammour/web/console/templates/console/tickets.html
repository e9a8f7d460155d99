{% extends "console/layouts/list_detail.html" %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/forms.html" as forms %}
{% import "console/macros/lists.html" as lists %}
{% set list_path = url_for(".show_tickets") %}
{% set page_path = url_for(".show_tickets", ticket_id=ticket and ticket.id) %}

{% macro render_urgency(ticket) %}
  {% if ticket.is_urgent %}<span class="badge tone-danger">{{ _("Urgent") }}</span>{% endif %}
{% endmacro %}

{% block title %}{{ _("Tickets") }}{% endblock %}

{% block list_filter %}{{ lists.render_state_tabs(list_path, labels.TICKET_STATES, state) }}{% endblock %}

{% block list_item %}
  {% call lists.render_list_item(
    url_for(".show_tickets", ticket_id=item.id),
    item == ticket,
    display.render_avatar(item.user.name),
    display.render_user_name(item.user),
    render_urgency(item)
  ) %}
    <span class="secondary" dir="auto">{{ item.body or labels.TICKET_DESCRIPTIONS[item.kind] }}</span>
    <span class="secondary">
      {{ display.render_relative_time(item.created_at) }}{% if item.replied_at %} · {{ _("Replied") }}{% endif %}
    </span>
  {% endcall %}
{% endblock %}

{% block detail %}
  {% if ticket %}
    <div class="row">
      <div class="fill">
        <h2 class="title">{{ display.render_user_name(ticket.user) }}</h2>
        <p class="secondary">
          {{ display.render_user_caption(ticket.user) }} ·
          <a href="{{ url_for('console.users.show_users', user_id=ticket.user_id) }}">{{ _("View account") }}</a>
        </p>
      </div>
      {{ render_urgency(ticket) }}
      {{ display.render_state_badge(ticket.state, labels.TICKET_STATES) }}
    </div>

    <div class="card stack">
      <div class="message">
        <p dir="auto">{{ ticket.body or labels.TICKET_DESCRIPTIONS[ticket.kind] }}</p>
        <span class="secondary">{{ ticket.created_at | format_datetime }}</span>
      </div>
      {% for reply in ticket.replies %}
        <div class="message message-reply">
          <p dir="auto">{{ reply.body }}</p>
          <span class="secondary">{{ display.render_user_name(reply.author) }} · {{ reply.created_at | format_datetime }}</span>
        </div>
      {% endfor %}
      {# A reply that was refused because the ticket closed meanwhile stays on the page. #}
      {% if ticket.state == "open" or form.body.data %}
        <form class="stack" method="post" action="{{ page_path }}" data-warn-unsaved>
          {{ forms.render_csrf_token() }}
          {% if not ticket.is_visible_to_user %}
            {% set hint = _("Only reviewers can read this ticket.") %}
          {% elif ticket.user.locale == "ar" %}
            {% set hint = _("They read your reply in the app, which they use in Arabic.") %}
          {% else %}
            {% set hint = _("They read your reply in the app, which they use in English.") %}
          {% endif %}
          {{ forms.render_field(form.body, hint, rows=3, dir="auto") }}
          <div class="row end">
            <button class="button" name="{{ form.closes_ticket.name }}" value="y">{{ _("Close ticket") }}</button>
            <button class="button button-primary">{{ _("Send reply") }}</button>
          </div>
        </form>
      {% endif %}
    </div>

    {% if ticket.ride %}
      {% with ride = ticket.ride, ticket_id = ticket.id %}{% include "console/partials/ride.html" %}{% endwith %}
    {% elif ticket.delivery_order %}
      {% with order = ticket.delivery_order %}{% include "console/partials/delivery.html" %}{% endwith %}
    {% endif %}
  {% elif state == "open" %}
    {{ display.render_empty_state(_("All caught up"), _("New help tickets appear here, urgent ones first.")) }}
  {% else %}
    {{ display.render_empty_state(_("No closed tickets"), _("The tickets that you close are kept here.")) }}
  {% endif %}
{% endblock %}
