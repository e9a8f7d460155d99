{# Every console page, and each partial that it includes, can use these macros.
   routes.py supplies those of macros/, as `display`, `forms` and `lists`. #}
{% extends "base.html" %}
{% from "macros.html" import render_brand, render_icon, render_illustration, render_language_toggle %}

{% block head %}
  <link rel="stylesheet" href="/static/console/layout.css">
  <link rel="stylesheet" href="/static/console/components.css">
  <link rel="stylesheet" href="/static/console/forms.css">
  <link rel="stylesheet" href="/static/console/sections.css">
  <link rel="stylesheet" href="/static/console/icons.css">
  <script type="module" src="/static/console/main.js"></script>
{% endblock %}
