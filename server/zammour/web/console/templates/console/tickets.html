{% extends "console/layouts/list_detail.html" %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/lists.html" as lists %}

{% block page_actions %}{{ lists.render_tabs(list_path, _("Status"), "state", labels.TICKET_STATES, state) }}{% endblock %}

{% block list_item %}
  {% set caption = item.body | isolate_phone_numbers or labels.TICKET_DESCRIPTIONS[item.kind] %}
  {% call lists.render_item(
    url_for(".show_tickets", ticket_id=item.id), item.user | format_user_name, caption, item == ticket, item.created_at, user=item.user
  ) %}
    {% if item.kind == TicketKind.ALERT %}
      {{ display.render_badge("danger", _("Alert")) }}
    {% elif item.is_urgent %}
      {{ display.render_badge("danger", _("Urgent")) }}
    {% elif item.replies and not item.replies[-1].is_from_user %}
      {{ display.render_badge("success", _("Replied")) }}
    {% endif %}
  {% endcall %}
{% endblock %}

{% block detail %}
  {% include "console/partials/ticket.html" %}
{% endblock %}

{% block empty_state %}
  {% if state == TicketState.OPEN %}
    {{ display.render_empty_state("mail", _("All caught up"), _("New help tickets appear here, urgent ones first.")) }}
  {% else %}
    {{ display.render_empty_state("mail", _("No closed tickets"), _("The tickets that you close are kept here.")) }}
  {% endif %}
{% endblock %}
