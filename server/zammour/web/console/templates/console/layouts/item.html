{# The page of one item of a table. Its heading follows a link back to the table. #}
{% extends "console/layouts/navigation.html" %}
{% from "macros.html" import render_icon %}

{% block back_link %}
  <a class="button icon-button" href="/console/{{ section }}{{ build_query_string(cursor=none) }}" aria-label="{{ _('Back to the list') }}">
    {{- render_icon("arrow-back") -}}
  </a>
{% endblock %}
