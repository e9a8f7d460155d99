{% extends "base.html" %}
{% from "macros.html" import render_brand, render_language_toggle %}

{% block head %}
  {%- for name in ("layout", "sheet", "panel", "icons") %}
  <link rel="stylesheet" href="{{ url_for('static', filename='pages/%s.css' % name) }}">
  {%- endfor %}
{% endblock %}

{% block body %}
  <div id="page" class="page {% block page_class %}{% endblock %}">
    <header class="page-header">{{ render_brand() }}{{ render_language_toggle() }}</header>
    {% block banner %}{% endblock %}
    <main class="page-content">
      {% block map %}{% endblock %}
      <div id="sheet" class="sheet stack" tabindex="0">{% block sheet %}{% endblock %}</div>
    </main>
  </div>
{% endblock %}
