{% extends "console/layouts/standalone.html" %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/forms.html" as forms %}

{% block title %}{{ _("Reviewer console") }}{% endblock %}

{% block content %}
  <p class="secondary">{{ _("Sign in with your mobile number. We will text you a code.") }}</p>
  {{ display.render_flashed_messages() }}
  {% call forms.render_form(url_for(".request_code")) %}
    {{ forms.render_field(form.phone, autocomplete="tel", autofocus=true) }}
    <button class="button button-primary">{{ _("Send code") }}</button>
  {% endcall %}
{% endblock %}
