{% extends "console/layouts/standalone.html" %}

{% block title %}{{ _("Reviewer console") }}{% endblock %}

{% block content %}
  <p class="secondary">{{ _("Sign in with your mobile number. We will text you a code.") }}</p>
  {{ display.render_flashed_messages() }}
  <form class="stack" method="post">
    {{ forms.render_csrf_token() }}
    {{ forms.render_field(form.phone, autocomplete="tel", autofocus=true) }}
    <button class="button button-primary">{{ _("Send code") }}</button>
  </form>
{% endblock %}
