{# A paged list beside a detail pane. A page defines `list_item` for each `item` of `page`, `detail`
   and `empty_state`. A narrow screen shows the list at the section's path, and the detail at an item's. #}
{% extends "console/layouts/navigation.html" %}
{% import "console/macros/lists.html" as lists %}
{% from "macros.html" import render_icon %}

{% set list_path = "/console/" ~ section %}
{% set is_item_path = page_path != list_path %}

{% block back_link %}
  {% if is_item_path %}
    <a class="button icon-button back-link" href="{{ list_path }}{{ build_query_string() }}" aria-label="{{ _('Back to the list') }}">
      {{- render_icon("arrow-back") -}}
    </a>
  {% endif %}
{% endblock %}

{% block content %}
  {% if page.items or is_item_path %}
    <div class="list-detail">
      {% if page.items %}
        <div class="card list-pane">
          <ul>
            {% for item in page.items %}{% block list_item scoped %}{% endblock %}{% endfor %}
          </ul>
          {{ lists.render_pager(list_path, page) }}
        </div>
      {% endif %}
      <section class="detail-pane stack" aria-label="{{ _('Details') }}">{% block detail %}{% endblock %}</section>
    </div>
  {% else %}
    {% block empty_state %}{% endblock %}
    {{ lists.render_pager(list_path, page) }}
  {% endif %}
{% endblock %}
