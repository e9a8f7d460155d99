{% from "macros.html" import render_icon %}

{% macro render_csrf_token() -%}
  <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
{%- endmacro %}

{% macro render_error(field) -%}
  {% if field.errors %}
    <p class="field-error" id="{{ field.id }}-message" role="alert">{{ field.errors[0] }}</p>
  {% endif %}
{%- endmacro %}

{# Keyword arguments become attributes of the input. #}
{% macro render_field(field, hint=none) -%}
  <div class="field">
    {{ field.label(class="field-label") }}
    {{ field(
      class="input",
      aria_invalid="true" if field.errors else false,
      aria_describedby=field.id ~ "-message" if field.errors or hint else false,
      **kwargs
    ) }}
    {{ render_error(field) }}
    {% if hint and not field.errors %}
      <p class="secondary" id="{{ field.id }}-message">{{ hint }}</p>
    {% endif %}
  </div>
{%- endmacro %}

{% macro render_checkbox(field, hint=none) -%}
  <label class="checkbox">
    {{ field() }}
    <span>
      <bdi>{{ field.label.text }}</bdi>
      {% if hint %}<span class="secondary">{{ hint }}</span>{% endif %}
    </span>
  </label>
{%- endmacro %}

{# A button that opens a dialog, which posts to `url`. The caller gives the dialog's content. #}
{% macro render_confirmed_action(id, label, title, url, is_destructive=true, is_open=false) -%}
  {% set button_class = "button-danger" if is_destructive else "button-primary" %}
  <button class="button {{ button_class }}" type="button" data-dialog="{{ id }}">{{ label }}</button>
  <dialog class="dialog" id="{{ id }}" aria-labelledby="{{ id }}-title" {{ "data-open" if is_open }}>
    <form class="stack" method="post" action="{{ url }}">
      {{ render_csrf_token() }}
      <span class="dialog-icon {{ 'tone-danger' if is_destructive else 'tone-brand' }}">
        {{ render_icon("alert-circle" if is_destructive else "checkmark-circle") }}
      </span>
      <h2 id="{{ id }}-title">{{ title }}</h2>
      {{ caller() }}
      <div class="dialog-actions">
        <button class="button" type="button" data-dismiss>{{ _("Go back") }}</button>
        <button class="button {{ button_class }}">{{ label }}</button>
      </div>
    </form>
  </dialog>
{%- endmacro %}
