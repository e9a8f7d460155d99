{% from "macros.html" import render_icon %}

{% macro render_state_tabs(path, labels_by_state, current_state) -%}
  <nav class="tabs" aria-label="{{ _('Status') }}">
    {% for state, label in labels_by_state.items() %}
      <a href="{{ path }}?state={{ state }}"{% if state == current_state %} aria-current="true"{% endif %}>{{ label }}</a>
    {% endfor %}
  </nav>
{%- endmacro %}

{% macro render_search(path, label) -%}
  <form class="search" role="search" action="{{ path }}">
    <input class="input" type="search" name="query" value="{{ request.args.get('query', '') }}" placeholder="{{ label }}" aria-label="{{ label }}">
    <button aria-label="{{ _('Search') }}">{{ render_icon("search") }}</button>
  </form>
{%- endmacro %}

{# Each link keeps the list's tab, search and page. #}
{% macro render_items(path, items, selected_id) -%}
  {% set query_string = build_query_string() %}
  <ul>
    {% for id, title, caption, time, badge, icon, picture_url in items %}
      <li>
        <a class="list-item" href="{{ '%s/%s%s' % (path, id, query_string) }}"{% if id == selected_id %} aria-current="true"{% endif %}>
          {% if picture_url %}
            <img class="icon-tile" src="{{ picture_url }}" alt="" loading="lazy">
          {% elif icon %}
            <span class="icon-tile tone-brand"><span class="icon icon-{{ icon }}"></span></span>
          {% else %}
            <span class="avatar tone-brand" aria-hidden="true">{{ title[0] }}</span>
          {% endif %}
          <span class="list-item-text">
            <strong><bdi>{{ title }}</bdi></strong>
            <bdi class="secondary">{{ caption }}</bdi>
          </span>
          <span class="list-item-status">
            {% if time %}<span title="{{ time | format_datetime }}">{{ time | format_relative_time }}</span>{% endif %}
            {% if badge %}<span class="badge tone-{{ badge.tone }}">{{ badge.text }}</span>{% endif %}
          </span>
        </a>
      </li>
    {% endfor %}
  </ul>
{%- endmacro %}

{% macro render_pager(path, page) -%}
  {% set is_first_page = "cursor" not in request.args %}
  {% if page.next_cursor or not is_first_page %}
    <nav class="pager" aria-label="{{ _('Pages') }}">
      {% if not is_first_page %}
        <a class="button" href="{{ path }}{{ build_query_string(cursor=none) }}">{{ _("First page") }}</a>
      {% endif %}
      {% if page.next_cursor %}
        <a class="button" rel="next" href="{{ path }}{{ build_query_string(cursor=page.next_cursor) }}">{{ _("Next page") }}</a>
      {% endif %}
    </nav>
  {% endif %}
{%- endmacro %}
