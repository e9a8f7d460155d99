{% extends "site/layout.html" %}
{% from "site/macros.html" import render_result %}

{% block title %}{{ get_app_text("deletion.done") }}{% endblock %}
{% block language_toggle %}{% endblock %}

{% block content %}
  {{ render_result("checkmark-circle", "success", self.title(), get_app_text("deletion.phone.text")) }}
{% endblock %}
