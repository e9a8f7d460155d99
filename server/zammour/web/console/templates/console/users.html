{% extends "console/layouts/list_detail.html" %}
{% set selected_item = user %}

{% block list_filter %}{{ lists.render_search(list_path, _("Name or phone number")) }}{% endblock %}

{% block detail %}
  {% if not user %}
    {{ display.render_empty_state("search", _("Nobody found"), _("Search by the start of a name or of a phone number.")) }}
  {% elif user.deleted_at %}
    {{ display.render_empty_state("barrier", _("Deleted account"), _("Its owner deleted it, and its personal data is erased.")) }}
  {% else %}
    {% include "console/partials/user.html" %}
  {% endif %}
{% endblock %}
