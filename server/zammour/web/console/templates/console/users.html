{% extends "console/layouts/list_detail.html" %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/lists.html" as lists %}

{% block page_actions %}{{ lists.render_search(search_form, list_path, _("Name or phone number")) }}{% endblock %}

{% block list_item %}
  {% set caption = item.phone | format_phone if item.name else _("Not registered yet") %}
  {% call lists.render_item(
    url_for(".show_users", user_id=item.id), item | format_user_name, caption, item == user, icon=none if item.name else "person"
  ) %}
    {% if item.suspended_at %}
      {{ display.render_badge("danger", _("Suspended")) }}
    {% elif item.roles[-1] != Role.RIDER %}
      {{ display.render_badge("neutral", labels.ROLES[item.roles[-1]]) }}
    {% endif %}
  {% endcall %}
{% endblock %}

{% block detail %}
  {% if user.deleted_at %}
    {{ display.render_empty_state("barrier", _("Deleted account"), _("Its owner deleted it, and its personal data is erased.")) }}
  {% else %}
    {% include "console/partials/user.html" %}
  {% endif %}
{% endblock %}

{% block empty_state %}
  {{ display.render_empty_state("search", _("Nobody found"), _("Search by the start of a name or of a phone number.")) }}
{% endblock %}
