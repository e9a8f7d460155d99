{% from "macros.html" import render_icon %}

{% macro render_csrf_token() -%}
  <input type="hidden" name="csrf_token" value="{{ get_csrf_token() }}">
{%- endmacro %}

{% macro render_error(field) -%}
  {% if field.errors %}
    <p class="field-error" id="{{ field.id }}-message" role="alert">{{ field.errors[0] }}</p>
  {% endif %}
{%- endmacro %}

{# Keyword arguments become attributes of the control, which is a text area if it has `rows`. #}
{% macro render_field(field, hint=none) -%}
  {% set name = field.name %}
  {% set value = field.raw_data[0] if field.raw_data else "" if field.data is none else field.data %}
  {% set attributes -%}
    class="input" id="{{ name }}" name="{{ name }}"{{ field.render_kw | xmlattr }}{{ kwargs | xmlattr }}
    {%- if field.errors %} aria-invalid="true"{% endif %}
    {%- if field.errors or hint %} aria-describedby="{{ name }}-message"{% endif %}
  {%- endset %}
  <div class="field">
    <label class="field-label" for="{{ name }}">{{ field.label.text }}</label>
    {% if "rows" in kwargs %}
      <textarea {{ attributes }}>{{ value }}</textarea>
    {% else %}
      <input {{ attributes }} value="{{ value }}">
    {% endif %}
    {% if field.errors %}
      {{ render_error(field) }}
    {% elif hint %}
      <p class="secondary" id="{{ name }}-message">{{ hint }}</p>
    {% endif %}
  </div>
{%- endmacro %}

{% macro render_checkbox(field, hint=none) -%}
  <label class="checkbox">
    <input type="checkbox" name="{{ field.name }}" value="y"{% if field.data %} checked{% endif %}>
    <span>
      {{ field.label.text }}
      {% if hint %}<span class="secondary">{{ hint }}</span>{% endif %}
    </span>
  </label>
{%- endmacro %}

{# A button that opens a dialog, which posts to `url`. The caller gives the dialog's content.
   Keyword arguments become attributes of the button that confirms. #}
{% macro render_confirmed_action(id, label, title, url, tone="danger", is_open=false) -%}
  {% set button_class = {"danger": "button-danger", "brand": "button-primary", "neutral": ""}[tone] %}
  <button class="button {{ button_class }}" type="button" data-dialog="{{ id }}">{{ label }}</button>
  <dialog class="dialog" id="{{ id }}" aria-labelledby="{{ id }}-title" {{ "data-open" if is_open }}>
    <form class="stack" method="post" action="{{ url }}">
      {{ render_csrf_token() }}
      <span class="dialog-icon tone-{{ tone }}">
        {{ render_icon("alert-circle" if tone == "danger" else "checkmark-circle") }}
      </span>
      <h2 id="{{ id }}-title">{{ title }}</h2>
      {{ caller() }}
      <div class="dialog-actions">
        <button class="button" type="button" data-dismiss>{{ _("Go back") }}</button>
        <button class="button {{ button_class or 'button-primary' }}"{{ kwargs | xmlattr }}>{{ label }}</button>
      </div>
    </form>
  </dialog>
{%- endmacro %}
