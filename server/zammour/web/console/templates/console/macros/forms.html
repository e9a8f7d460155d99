{% from "macros.html" import render_icon %}

{# A form that posts to `url`. The caller gives its content. Keyword arguments become attributes.
   With `autocomplete`, going back would put old input beside a current checksum and a new `form_id`. #}
{% macro render_form(url, class="stack", warns_unsaved=false) -%}
  <form class="{{ class }}" method="post" action="{{ url }}" autocomplete="off"{{ kwargs | xmlattr }}{{ " data-warn-unsaved" if warns_unsaved }}>
    <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
    <input type="hidden" name="form_id" value="{{ uuid4() }}">
    {{ caller() }}
  </form>
{%- endmacro %}

{% macro render_error(field) -%}
  {% if field.errors %}
    <p class="field-error" id="{{ field.id }}-message" role="alert">{{ field.errors[0] }}</p>
  {% endif %}
{%- endmacro %}

{# Keyword arguments become attributes of the control. #}
{% macro render_field(field, hint=none) -%}
  {% set message_id = field.id ~ "-message" %}
  <div class="field">
    {{ field.label(class="field-label") }}
    {{ field(
      class="input",
      aria_invalid="true" if field.errors else false,
      aria_describedby=message_id if field.errors or hint else false,
      **kwargs
    ) }}
    {% if field.errors %}
      {{ render_error(field) }}
    {% elif hint %}
      <p class="secondary" id="{{ message_id }}">{{ hint }}</p>
    {% endif %}
  </div>
{%- endmacro %}

{% macro render_checkbox(field, hint=none) -%}
  <label class="checkbox">
    {{ field(**kwargs) }}
    <span>
      {{ field.label.text }}
      {% if hint %}<span class="secondary">{{ hint }}</span>{% endif %}
    </span>
  </label>
{%- endmacro %}

{# A button that opens a dialog, which posts to `url`. The caller gives the dialog's content.
   Keyword arguments become attributes of the button that confirms. #}
{% macro render_confirmed_action(id, label, title, url, tone="danger", is_open=false) -%}
  {# The call block below has its own `caller` and `kwargs`, which shadow those of this macro. #}
  {% set content, confirm_attributes = caller(), kwargs %}
  {% set button_class = {"danger": "button-danger", "brand": "button-primary", "neutral": ""}[tone] %}
  <button class="button {{ button_class }}" type="button" data-dialog="{{ id }}">{{ label }}</button>
  <dialog class="dialog" id="{{ id }}" aria-labelledby="{{ id }}-title" {{ "data-open" if is_open }}>
    {% call render_form(url) %}
      <span class="dialog-icon tone-{{ tone }}">
        {{ render_icon("alert-circle" if tone == "danger" else "checkmark-circle") }}
      </span>
      <h2 id="{{ id }}-title">{{ title }}</h2>
      {{ content }}
      <div class="dialog-actions">
        <button class="button" type="button" data-dismiss>{{ _("Go back") }}</button>
        <button class="button {{ button_class or 'button-primary' }}"{{ confirm_attributes | xmlattr }}>{{ label }}</button>
      </div>
    {% endcall %}
  </dialog>
{%- endmacro %}
