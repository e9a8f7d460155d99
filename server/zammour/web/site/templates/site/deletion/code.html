{% extends "site/layout.html" %}
{% from "site/macros.html" import render_field %}

{% block title %}{{ get_app_text("deletion.title") }}{% endblock %}
{% block language_toggle %}{% endblock %}

{% block content %}
  <h1>{{ self.title() }}</h1>
  <p class="lead">{{ _("Enter the code that we sent to") }} <bdi dir="ltr">{{ form.phone.data | format_phone }}</bdi></p>
  <form class="form-card" method="post" action="{{ url_for('.verify_code') }}">
    <input type="hidden" name="form_id" value="{{ uuid4() }}">
    <input type="hidden" name="phone" value="{{ form.phone.data }}">
    {{ render_field(form.code, autocomplete="one-time-code", inputmode="numeric", dir="ltr", autofocus=true) }}
    <button class="button button-primary">{{ _("Check the code") }}</button>
    <button class="button" formaction="{{ url_for('.request_code') }}" formnovalidate>{{ _("Send a new code") }}</button>
  </form>
  <a class="button" href="{{ url_for('.show_phone_form') }}">{{ _("Use another number") }}</a>
{% endblock %}
