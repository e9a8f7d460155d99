{% extends "base.html" %}

{% block head %}
  {% for name in ["layout", "components", "forms", "sections", "icons"] %}
    <link rel="stylesheet" href="{{ url_for('static', filename='console/' ~ name ~ '.css') }}">
  {% endfor %}
  <script type="module" src="{{ url_for('static', filename='console/forms.js') }}"></script>
{% endblock %}
