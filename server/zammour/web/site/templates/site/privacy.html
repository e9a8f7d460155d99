{% extends "site/layout.html" %}
{% from "site/macros.html" import render_topic %}

{% block title %}{{ get_app_text("privacy.title") }}{% endblock %}

{% block content %}
  {% set icon_names = {
    "account": "person",
    "location": "location",
    "visibility": "eye",
    "links": "link",
    "driverPhoto": "person-circle",
    "documents": "id-card",
    "retention": "time",
    "deletion": "trash",
  } %}
  {% set periods = {
    "documentPeriod": get_app_text("privacy.afterDays", count=settings.document_retention_days),
    "tracePeriod": get_app_text("privacy.afterDays", count=settings.trace_retention_days),
    "customerPeriod": get_app_text("privacy.afterDays", count=settings.customer_retention_days),
  } %}
  <h1>{{ self.title() }}</h1>
  <p class="lead">{{ get_app_text("privacy.bannerMessage") }}</p>
  <ul>
    {% for topic in topics %}
      {{ render_topic(
        icon_names.get(topic, "shield-checkmark"),
        get_app_text("privacy.%s.title" % topic),
        get_app_text("privacy.%s.text" % topic, **periods),
      ) }}
    {% endfor %}
  </ul>
{% endblock %}
