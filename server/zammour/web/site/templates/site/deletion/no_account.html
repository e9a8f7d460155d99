{% extends "site/layout.html" %}
{% from "site/macros.html" import render_result %}

{% block title %}{{ _("This number has no account") }}{% endblock %}
{% block language_toggle %}{% endblock %}

{% block content %}
  {{ render_result("person", "neutral", self.title(), _("There is nothing to delete.")) }}
{% endblock %}
