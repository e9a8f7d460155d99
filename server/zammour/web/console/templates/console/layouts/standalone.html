{# A centred card without navigation, for sign-in and error pages. #}
{% extends "console/layouts/root.html" %}
{% from "macros.html" import render_brand, render_illustration, render_language_toggle %}

{% block body %}
  <div class="standalone">
    <header class="row spread">{{ render_brand() }}{{ render_language_toggle() }}</header>
    <main class="standalone-card stack">
      {{ render_illustration() }}
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
  </div>
{% endblock %}
