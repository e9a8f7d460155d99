{# Every console page, and each partial that it includes, can use these macros. #}
{% extends "base.html" %}
{% from "macros.html" import render_brand, render_icon, render_illustration, render_language_toggle %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/forms.html" as forms %}
{% import "console/macros/lists.html" as lists %}

{% block head %}
  <link rel="stylesheet" href="/static/console/layout.css">
  <link rel="stylesheet" href="/static/console/components.css">
  <link rel="stylesheet" href="/static/console/forms.css">
  <link rel="stylesheet" href="/static/console/sections.css">
  <link rel="stylesheet" href="/static/console/icons.css">
  <script type="module" src="/static/console/main.js"></script>
{% endblock %}
