{# A centred card without navigation, for sign-in and error pages. #}
{% extends "console/layouts/root.html" %}
{% from "macros.html" import render_brand, render_illustration, render_language_toggle %}

{% block body %}
  <div class="standalone">
    <header class="row spread">{{ render_brand() }}{{ render_language_toggle(reload_path) }}</header>
    <main class="standalone-card stack">
      {% block illustration %}{{ render_illustration() }}{% endblock %}
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
  </div>
{% endblock %}
