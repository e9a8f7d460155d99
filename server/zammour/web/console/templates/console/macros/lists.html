{% import "console/macros/display.html" as display %}
{% from "macros.html" import render_icon %}

{# A segmented control whose links set the query parameter `parameter_name`. #}
{% macro render_tabs(path, title, parameter_name, labels_by_value, current_value) -%}
  <nav class="tabs" aria-label="{{ title }}">
    {% for value, label in labels_by_value.items() %}
      <a href="{{ path }}?{{ parameter_name }}={{ value }}"{% if value == current_value %} aria-current="true"{% endif %}>{{ label }}</a>
    {% endfor %}
  </nav>
{%- endmacro %}

{# Like render_tabs, but the links keep the page's other parameters. #}
{% macro render_parameter_tabs(title, parameter_name, labels_by_value, current_value) -%}
  <nav class="tabs" aria-label="{{ title }}">
    {% for value, label in labels_by_value.items() %}
      <a href="{{ build_query_string(cursor=none, **{parameter_name: value}) }}"{% if value == current_value %} aria-current="true"{% endif %}>{{ label }}</a>
    {% endfor %}
  </nav>
{%- endmacro %}

{# One line of a <ul class="link-list">. Without `url` it is not a link. #}
{% macro render_link_item(url, icon, tone, title, caption) -%}
  {% set tag = "a" if url else "span" %}
  <li>
    <{{ tag }} class="list-item"{{ {"href": url} | xmlattr }}>
      <span class="icon-tile tone-{{ tone }}">{{ render_icon(icon) }}</span>
      <span class="list-item-text"><strong><bdi>{{ title }}</bdi></strong><span class="secondary">{{ caption }}</span></span>
    </{{ tag }}>
  </li>
{%- endmacro %}

{# Unlike `form.hidden_tag()`, this omits empty fields, which would add "sort=" to the URL. #}
{% macro render_hidden_fields(form) -%}
  {% for field in form if field.flags.hidden and field.data %}{{ field() }}{% endfor %}
{%- endmacro %}

{% macro render_search(form, path, label) -%}
  <form class="search" role="search" action="{{ path }}">
    {{ render_hidden_fields(form) }}
    {{ form.query(class="input", placeholder=label, aria_label=label) }}
    <button aria-label="{{ _('Search') }}">{{ render_icon("search") }}</button>
  </form>
{%- endmacro %}

{# The tile shows `picture_url`, or else `icon`, or else the initial of `title`. The caller gives a badge.
   The item is marked if `user` is suspended. #}
{% macro render_item(url, title, caption, is_selected, time=none, icon=none, picture_url=none, user=none) -%}
  <li>
    <a class="list-item" href="{{ url }}"{% if is_selected %} aria-current="true"{% endif %}>
      {% if picture_url %}
        <img class="icon-tile" src="{{ picture_url }}" alt="" loading="lazy">
      {% elif icon %}
        <span class="icon-tile tone-neutral">{{ render_icon(icon) }}</span>
      {% else %}
        {{ display.render_avatar(title) }}
      {% endif %}
      <span class="list-item-text">
        <strong><bdi>{{ title }}</bdi></strong>
        <bdi class="secondary">{{ caption }}</bdi>
      </span>
      <span class="list-item-status">
        {% if time %}<span title="{{ time | format_datetime }}">{{ time | format_relative_time }}</span>{% endif %}
        {{ display.render_suspension_badge(user) if user }}
        {{ caller() }}
      </span>
    </a>
  </li>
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
