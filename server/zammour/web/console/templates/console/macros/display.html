{% from "macros.html" import render_icon, render_illustration %}

{% macro render_notices() -%}
  {% for category, message in get_flashed_messages(with_categories=true) %}
    {% if category == "error" %}
      <p class="notice tone-danger" role="alert">{{ render_icon("alert-circle") }}{{ message }}</p>
    {% else %}
      <p class="notice tone-success" role="status">{{ render_icon("checkmark-circle") }}{{ message }}</p>
    {% endif %}
  {% endfor %}
{%- endmacro %}

{% macro render_state_badge(state, labels_by_state) -%}
  {% set tones_by_state = {
    "needs_changes": "warning",
    "approved": "success",
    "completed": "success",
    "delivered": "success",
    "rejected": "danger",
    "cancelled": "neutral",
    "closed": "neutral",
    "expired": "neutral",
  } %}
  <span class="badge tone-{{ tones_by_state.get(state, 'brand') }}">{{ labels_by_state[state] }}</span>
{%- endmacro %}

{% macro render_relative_time(time) -%}
  <time datetime="{{ time.isoformat(timespec='seconds') }}" title="{{ time | format_datetime }}">
    {{- time | format_relative_time -}}
  </time>
{%- endmacro %}

{% macro render_avatar(name) -%}
  <span class="avatar tone-brand" aria-hidden="true">{{ name[0] | upper if name else render_icon("person") }}</span>
{%- endmacro %}

{% macro render_phone(user) -%}
  {% if user.phone %}<bdi class="unbroken" dir="ltr">{{ user.phone | format_phone }}</bdi>{% endif %}
{%- endmacro %}

{% macro render_user_name(user) -%}
  {% if user.deleted_at %}{{ _("Deleted account") }}
  {%- elif user.name %}<bdi>{{ user.name }}</bdi>
  {%- else %}{{ render_phone(user) }}{% endif %}
{%- endmacro %}

{# The line below a name. An account without a name already shows its phone as the name. #}
{% macro render_user_caption(user) -%}
  {{ render_phone(user) if user.name or user.deleted_at else _("Not registered yet") }}
{%- endmacro %}

{% macro render_user_link(user) -%}
  <a href="{{ url_for('console.users.show_users', user_id=user.id) }}">{{ render_user_name(user) }}</a>
{%- endmacro %}

{% macro render_fact(label, value, caption=none) -%}
  <div>
    <dt class="secondary">{{ label }}</dt>
    <dd><strong>{{ value }}</strong></dd>
    {% if caption %}<dd class="secondary">{{ caption }}</dd>{% endif %}
  </div>
{%- endmacro %}

{% macro render_user_fact(label, user) -%}
  {{ render_fact(label, render_user_link(user), render_user_caption(user)) }}
{%- endmacro %}

{% macro render_empty_state(title, message) -%}
  <div class="empty-state">
    {{ render_illustration() }}
    <h2>{{ title }}</h2>
    <p class="secondary">{{ message }}</p>
  </div>
{%- endmacro %}
