{% extends "site/home.html" %}
{% from "site/macros.html" import render_store_links %}

{% block title %}{{ _("A friend invited you") }}{% endblock %}

{% block hero %}
  <h1>{{ self.title() }}</h1>
  <p class="lead">{{ _("Install Zammour, then come back here to open it with your code.") }}</p>
  {{ render_store_links(settings) }}
  <div class="invitation">
    <p><span class="secondary">{{ _("Your invite code") }}</span> <strong dir="ltr">{{ invite_code }}</strong></p>
    <a class="button" href="zammour://invite/{{ invite_code }}">{{ _("Open the app") }}</a>
  </div>
{% endblock %}
