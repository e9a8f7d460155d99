{% extends "console/layouts/standalone.html" %}

{% block title %}{{ _("Enter the code") }}{% endblock %}

{% block content %}
  <p class="secondary">{{ _("We sent it to %(phone)s.", phone=display.render_phone(phone)) }}</p>
  {{ display.render_flashed_messages() }}
  <form class="stack" method="post">
    {{ forms.render_csrf_token() }}
    {{ forms.render_field(form.code, autocomplete="one-time-code", inputmode="numeric", dir="ltr", autofocus=true) }}
    <button class="button button-primary">{{ _("Sign in") }}</button>
  </form>
  <form class="row spread" method="post" action="{{ url_for('.resend_code') }}">
    {{ forms.render_csrf_token() }}
    <a class="link-button" href="{{ url_for('.request_code') }}">{{ _("Use another number") }}</a>
    <button class="link-button">{{ _("Send a new code") }}</button>
  </form>
{% endblock %}
