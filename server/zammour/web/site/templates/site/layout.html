{% extends "base.html" %}
{% from "macros.html" import render_brand, render_language_toggle %}

{% block head %}
  <meta property="og:title" content="{{ self.title() }} · {{ _('Zammour') }}">
  <meta name="description" property="og:description" content="{{ _('Book a tuk-tuk, see the fare before you ride, and pay in cash.') }}">
  {%- for name in ("site/site", "site/icons") %}
  <link rel="stylesheet" href="{{ url_for('static', filename='%s.css' % name) }}">
  {%- endfor %}
{% endblock %}

{% block body %}
  <header class="site-header">
    <a href="{{ url_for('site.show_home') }}">{{ render_brand() }}</a>
    {% block language_toggle %}{{ render_language_toggle() }}{% endblock %}
  </header>
  <main>
    {% block main %}<div class="article">{% block content %}{% endblock %}</div>{% endblock %}
  </main>
  <footer class="site-footer">
    <a href="{{ url_for('site.show_privacy_notice') }}">{{ get_app_text("privacy.title") }}</a>
    <a href="{{ url_for('site.deletion.show_phone_form') }}">{{ get_app_text("deletion.title") }}</a>
    {% block support_link %}
      {% set phone = get_business_settings().support_phone %}
      {% if phone %}<a href="tel:{{ phone }}">{{ _("Call us") }} <bdi dir="ltr">{{ phone | format_phone }}</bdi></a>{% endif %}
    {% endblock %}
  </footer>
{% endblock %}
