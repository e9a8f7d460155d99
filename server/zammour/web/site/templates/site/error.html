{% extends "site/layout.html" %}
{% from "site/macros.html" import render_result %}

{% block title %}{{ _("We can't open this page") }}{% endblock %}
{% block content %}{{ render_result("alert-circle", "warning", self.title(), message) }}{% endblock %}
{# The support number comes from the database, which may be the cause of the error. #}
{% block support_link %}{% endblock %}
