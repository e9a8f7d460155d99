{% extends "console/layouts/list_detail.html" %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/lists.html" as lists %}

{% block page_actions %}{{ lists.render_tabs(list_path, _("Status"), "state", labels.APPLICATION_STATES, state) }}{% endblock %}

{% block list_item %}
  {% set caption = labels.UPDATE_KINDS[item.update_kind] if item.update_kind else item.town %}
  {% call lists.render_item(
    url_for(".show_applications", application_id=item.id), item.full_name, caption, item == application, item.submitted_at, user=item.user
  ) %}
    {{ display.render_badge("success", _("Corrected")) if item.resolved_flags }}
  {% endcall %}
{% endblock %}

{% block detail %}
  {% include "console/partials/application.html" %}
{% endblock %}

{% block empty_state %}
  {% if state == ApplicationState.SUBMITTED %}
    {{ display.render_empty_state("clipboard", _("All caught up"), _("New driver applications appear here, oldest first.")) }}
  {% else %}
    {{ display.render_empty_state("clipboard", _("No applications"), _("No application has this status yet.")) }}
  {% endif %}
{% endblock %}
