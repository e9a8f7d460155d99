{% extends "site/layout.html" %}
{% from "site/macros.html" import render_field %}

{% block title %}{{ get_app_text("deletion.title") }}{% endblock %}

{% block content %}
  <h1>{{ self.title() }}</h1>
  <p class="lead">{{ _("We'll text you a code. Nothing is deleted until you confirm.") }}</p>
  {% if is_expired %}
    <p class="notice tone-warning" role="alert">{{ _("This code has expired. Ask for a new one.") }}</p>
  {% endif %}
  <form class="form-card" method="post" action="{{ url_for('.request_code') }}">
    {{ render_field(form.phone, autocomplete="tel") }}
    <button class="button button-primary">{{ _("Send code") }}</button>
  </form>
  {% include "site/deletion/consequences.html" %}
{% endblock %}
