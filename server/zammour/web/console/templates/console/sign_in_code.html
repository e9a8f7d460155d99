{% extends "console/layouts/standalone.html" %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/forms.html" as forms %}

{% block title %}{{ _("Enter the code") }}{% endblock %}

{% block content %}
  <p class="secondary">{{ _("We sent it to %(phone)s.", phone=display.render_phone(phone)) }}</p>
  {{ display.render_flashed_messages() }}
  {% call forms.render_form(url_for(".verify_code")) %}
    {{ forms.render_field(form.code, autocomplete="one-time-code", inputmode="numeric", dir="ltr", autofocus=true) }}
    <button class="button button-primary">{{ _("Sign in") }}</button>
  {% endcall %}
  {% call forms.render_form(url_for(".resend_code"), class="row spread") %}
    <a class="link-button" href="{{ url_for('.request_code') }}">{{ _("Use another number") }}</a>
    <button class="link-button">{{ _("Send a new code") }}</button>
  {% endcall %}
{% endblock %}
