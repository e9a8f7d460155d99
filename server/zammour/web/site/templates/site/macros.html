{% from "macros.html" import render_icon %}

{% macro render_topic(icon_name, title, text, tone="neutral") -%}
<li class="topic">
  <span class="icon-tile tone-{{ tone }}">{{ render_icon(icon_name) }}</span>
  <div><h2>{{ title }}</h2><p>{{ text }}</p></div>
</li>
{%- endmacro %}

{% macro render_store_links(settings) -%}
<div class="store-links">
  {%- for url, icon_name, name in [
    (settings.play_store_url, "logo-google-playstore", "Google Play"),
    (settings.app_store_url, "logo-apple", "App Store"),
  ] if url %}
  <a class="button{{ ' button-primary' if loop.first }}" href="{{ url }}">{{ render_icon(icon_name) }}{{ name }}</a>
  {%- else %}
  <p class="notice tone-neutral">{{ render_icon("time") }}{{ _("Coming soon to Google Play and the App Store.") }}</p>
  {%- endfor %}
</div>
{%- endmacro %}

{% macro render_field(field) -%}
<div class="field">
  {{ field.label(class="field-label") }}
  {{ field(class="input", aria_invalid="true" if field.errors else "false", aria_describedby="field-error", **kwargs) }}
  <div id="field-error">
    {%- for message in field.errors %}<p class="field-error" role="alert">{{ message }}</p>{% endfor -%}
  </div>
</div>
{%- endmacro %}

{% macro render_result(icon_name, tone, heading, message) -%}
<div class="result">
  <span class="icon-tile tone-{{ tone }}">{{ render_icon(icon_name) }}</span>
  <h1>{{ heading }}</h1>
  <p class="lead">{{ message }}</p>
  <a class="button" href="{{ url_for('site.show_home') }}">{{ _("Go to the home page") }}</a>
</div>
{%- endmacro %}
