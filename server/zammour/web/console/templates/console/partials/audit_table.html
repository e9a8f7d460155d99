{# Lists `entries`, which all concern `user` if that is set. A subject's section is the plural of its type. #}
{% import "console/macros/display.html" as display %}
{% from "macros.html" import render_icon %}

{% macro render_value(field_name, value) -%}
  {% if value is number %}{{ value | format_number }}
  {%- elif field_name == "vehicle_colour" %}{{ labels.VEHICLE_COLOURS[value] }}
  {%- else %}<bdi class="unbroken">{{ value }}</bdi>{% endif %}
{%- endmacro %}

{% macro render_change(field_name, values) %}
  {{- labels.FIELDS[field_name] -}}
  {% if values and values[1] is boolean -%}
    : {{ _("on") if values[1] else _("off") }}
  {%- elif values and values[0] is none -%}
    : {{ render_value(field_name, values[1]) }}
  {%- elif values -%}
    : {{ _("from %(old)s to %(new)s", old=render_value(field_name, values[0]), new=render_value(field_name, values[1])) }}
  {%- endif %}
{% endmacro %}

{% macro render_details(details) %}
  {% set separator = joiner(" · ") %}
  {% if details.name %}
    {{ separator() }}<bdi>{{ details.name[locale] if details.name is mapping else details.name }}</bdi>
  {% endif %}
  {% if details.role %}{{ separator() }}{{ labels.ROLES[details.role] }}{% endif %}
  {% for item in details.flagged_items %}{{ separator() }}{{ labels.APPLICATION_ITEMS[item] }}{% endfor %}
  {% for field_name in details.changes %}{{ separator() }}{{ render_change(field_name, details.changes[field_name]) }}{% endfor %}
{% endmacro %}

{% call display.render_table(labels.SECTIONS["audit"] if user) %}
  <thead>
    <tr>
      <th>{{ _("Action") }}</th>
      {% if not user %}<th>{{ _("Account") }}</th>{% endif %}
      <th>{{ _("Reviewer") }}</th>
      <th class="numeric">{{ _("Time") }}</th>
    </tr>
  </thead>
  <tbody>
    {% for entry in entries %}
      {% set subject_section = entry.action.subject_type ~ "s" %}
      <tr>
        <td>
          <a class="row" href="/console/{{ subject_section }}/{{ entry.subject_id }}">
            <span class="icon-tile tone-neutral">{{ render_icon(subject_section) }}</span>
            <div>
              <strong>{{ labels.AUDIT_ACTIONS[entry.action] }}</strong>
              {% if entry.details %}<p class="secondary">{{ render_details(entry.details) }}</p>{% endif %}
            </div>
          </a>
        </td>
        {% if not user %}<td>{{ display.render_user_link(entry.affected_user) if entry.affected_user }}</td>{% endif %}
        <td>{{ display.render_user_link(entry.actor) if entry.actor else _("Server command") }}</td>
        <td class="secondary numeric">{{ entry.created_at | format_datetime }}</td>
      </tr>
    {% endfor %}
  </tbody>
{% endcall %}
