{# Lists `entries`, which all concern `user` if that is set. #}
{% import "console/macros/display.html" as display %}
{% from "macros.html" import render_icon %}

{% set account_label = _("Account") %}
{% set reviewer_label = _("Reviewer") %}

{% macro render_value(text) %}<bdi>{{ text }}</bdi>{% endmacro %}

{% macro render_change(change) %}
  {{- change.label -}}
  {% if change.new_text is not none -%}
    : {{ _("from %(old)s to %(new)s", old=render_value(change.old_text), new=render_value(change.new_text)) }}
  {%- endif %}
{% endmacro %}

{% macro render_details(entry) %}
  {% set details = entry.details %}
  {% set separator = joiner(" · ") %}
  {% if details.name %}
    {{ separator() }}<bdi>{{ details.name[locale] if details.name is mapping else details.name }}</bdi>
  {% endif %}
  {% if details.role %}{{ separator() }}{{ labels.ROLES[details.role] }}{% endif %}
  {% for item in details.flagged_items %}{{ separator() }}{{ labels.APPLICATION_ITEMS[item] }}{% endfor %}
{% endmacro %}

{% call display.render_table(labels.SECTIONS["audit"] if user) %}
  <thead>
    <tr>
      <th>{{ _("Action") }}</th>
      {% if not user %}<th>{{ account_label }}</th>{% endif %}
      <th>{{ reviewer_label }}</th>
      <th class="numeric">{{ _("Time") }}</th>
    </tr>
  </thead>
  <tbody>
    {% for entry in entries %}
      {% set subject_section = get_subject_section(entry) %}
      <tr>
        <td>
          <a class="row" href="/console/{{ subject_section }}{{ '/' ~ entry.subject_id if subject_section not in ('settings', 'map') }}">
            <span class="icon-tile tone-neutral">{{ render_icon(subject_section) }}</span>
            <div>
              <strong>{{ get_action_label(entry) }}</strong>
              <p class="secondary">{{ render_details(entry) }}</p>
              {% for change in list_changes(entry) %}<p class="secondary">{{ render_change(change) }}</p>{% endfor %}
            </div>
          </a>
        </td>
        {% if not user %}<td data-label="{{ account_label }}">{{ display.render_user_link(entry.affected_user) if entry.affected_user else "–" }}</td>{% endif %}
        <td data-label="{{ reviewer_label }}">{{ display.render_user_link(entry.actor) if entry.actor else _("Server command") }}</td>
        <td class="secondary numeric">{{ entry.created_at | format_datetime }}</td>
      </tr>
    {% endfor %}
  </tbody>
{% endcall %}
