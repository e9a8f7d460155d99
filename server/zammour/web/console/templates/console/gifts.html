{% extends "console/layouts/list_detail.html" %}
{% set selected_item = gift %}

{% block head %}
  {{ super() }}
  {% if form %}<script type="module" src="/static/console/gift-picture.js"></script>{% endif %}
{% endblock %}

{% block list_action %}
  <a class="button button-primary" href="{{ url_for('.create_gift', cursor=none) }}">{{ render_icon("add") }}{{ _("New gift") }}</a>
{% endblock %}

{% block detail %}
  {% if form %}
    {% include "console/partials/gift.html" %}
  {% else %}
    {{ display.render_empty_state("gift", _("No gifts yet"), _("Members reserve gifts with their points, and collect them at a store.")) }}
  {% endif %}
{% endblock %}
