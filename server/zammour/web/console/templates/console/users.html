{% extends "console/layouts/list_detail.html" %}
{% from "macros.html" import render_icon %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/lists.html" as lists %}
{% set list_path = url_for(".show_users") %}
{% set page_path = url_for(".show_users", user_id=user and user.id) %}

{% block title %}{{ _("Users") }}{% endblock %}

{% block list_filter %}
  <form class="search" role="search" action="{{ list_path }}">
    {% set label = _("Name or phone number") %}
    <input class="input" type="search" name="query" value="{{ query }}" placeholder="{{ label }}" aria-label="{{ label }}">
    <button aria-label="{{ _('Search') }}">{{ render_icon("search") }}</button>
  </form>
{% endblock %}

{% block list_item %}
  {% set badge %}
    {% if item.suspended_at %}
      <span class="badge tone-danger">{{ _("Suspended") }}</span>
    {% elif item.roles[-1] != "rider" %}
      <span class="badge tone-neutral">{{ labels.ROLES[item.roles[-1]] }}</span>
    {% endif %}
  {% endset %}
  {% call lists.render_list_item(
    url_for(".show_users", user_id=item.id),
    item == user,
    display.render_avatar(item.name),
    display.render_user_name(item),
    badge
  ) %}
    <span class="secondary">{{ display.render_user_caption(item) }}</span>
  {% endcall %}
{% endblock %}

{% block detail %}
  {% if not user %}
    {{ display.render_empty_state(_("Nobody found"), _("Search by the start of a name or of a phone number.")) }}
  {% elif user.deleted_at %}
    {{ display.render_empty_state(_("Deleted account"), _("Its owner deleted it, and its personal data is erased.")) }}
  {% else %}
    {% include "console/partials/user.html" %}
  {% endif %}
{% endblock %}
