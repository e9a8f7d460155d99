{% macro render_state_tabs(path, labels_by_state, current_state) -%}
  <nav class="tabs" aria-label="{{ _('Status') }}">
    {% for state, label in labels_by_state.items() %}
      <a href="{{ path }}?state={{ state }}" aria-current="{{ (state == current_state) | lower }}">{{ label }}</a>
    {% endfor %}
  </nav>
{%- endmacro %}

{# A link that keeps the list's filter and page. The caller gives the lines below the title. #}
{% macro render_list_item(path, is_selected, leading, title, trailing="") -%}
  <li>
    <a class="list-item" href="{{ path }}{{ build_query_string() }}" aria-current="{{ is_selected | lower }}">
      {{ leading }}
      <span class="list-item-text">
        <strong><bdi>{{ title }}</bdi></strong>
        {{ caller() }}
      </span>
      {{ trailing }}
    </a>
  </li>
{%- endmacro %}

{% macro render_pager(path, page) -%}
  {% if page.next_cursor or request.args.cursor %}
    <nav class="pager" aria-label="{{ _('Pages') }}">
      {% if request.args.cursor %}
        <a class="button" href="{{ path }}{{ build_query_string(cursor=none) }}">{{ _("First page") }}</a>
      {% endif %}
      {% if page.next_cursor %}
        <a class="button" rel="next" href="{{ path }}{{ build_query_string(cursor=page.next_cursor) }}">{{ _("Next page") }}</a>
      {% endif %}
    </nav>
  {% endif %}
{%- endmacro %}
