{% extends "base.html" %}

{% block head %}
  <link rel="stylesheet" href="{{ url_for('static', filename='console/layout.css') }}">
  <link rel="stylesheet" href="{{ url_for('static', filename='console/shell.css') }}">
  <link rel="stylesheet" href="{{ url_for('static', filename='console/components.css') }}">
  <link rel="stylesheet" href="{{ url_for('static', filename='console/list-detail.css') }}">
  <link rel="stylesheet" href="{{ url_for('static', filename='console/forms.css') }}">
  <link rel="stylesheet" href="{{ url_for('static', filename='console/operations.css') }}">
  <link rel="stylesheet" href="{{ url_for('static', filename='console/sections.css') }}">
  <link rel="stylesheet" href="{{ url_for('static', filename='console/icons.css') }}">
  <link rel="stylesheet" href="{{ url_for('static', filename='console/alerts.css') }}">
  <script type="module" src="{{ url_for('static', filename='console/main.js') }}"></script>
{% endblock %}
