{# `name` is an Ionicons name. The page's style sheet gives `.icon-<name>` its mask-image. #}
{% macro render_icon(name) -%}
  <span class="icon icon-{{ name }}" aria-hidden="true"></span>
{%- endmacro %}

{% macro render_brand() -%}
  <span class="brand">
    <img src="/static/logo.svg" alt="" width="36" height="36">
    {{ _("Zammour") }}
  </span>
{%- endmacro %}

{# Links to `path`, by default the current one, in the other language. #}
{% macro render_language_toggle(path="") -%}
  {% set language, name = ("en", "English") if get_request_locale() == "ar" else ("ar", "العربية") %}
  <a class="language-toggle" href="{{ path }}{{ build_query_string(lang=language) }}" lang="{{ language }}">
    {{- render_icon("globe-outline") }}{{ name -}}
  </a>
{%- endmacro %}

{% macro render_illustration() -%}
  <div class="illustration">
    <img src="/static/tuk-tuk-side.svg" alt="">
  </div>
{%- endmacro %}
