{% extends "console/layouts/list_detail.html" %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/lists.html" as lists %}
{% from "macros.html" import render_icon %}

{% block head %}
  {{ super() }}
  {% if form %}<script type="module" src="{{ url_for('static', filename='console/gift-picture.js') }}"></script>{% endif %}
{% endblock %}

{% block page_actions %}
  <a class="button" href="{{ url_for('.create_gift', cursor=none) }}">{{ render_icon("add") }}{{ _("New gift") }}</a>
{% endblock %}

{% block list_item %}
  {% set caption = ngettext(
    "%(points)s point · %(stock)s in stock",
    "%(points)s points · %(stock)s in stock",
    item.cost_points,
    points=item.cost_points | format_number,
    stock=item.stock | format_number
  ) %}
  {% call lists.render_item(
    url_for(".show_gifts", gift_id=item.id), item.name[locale], caption, item == gift, icon=item.icon, picture_url=item.picture_url
  ) %}
    {% if not item.is_listed %}
      {{ display.render_badge("neutral", _("Hidden")) }}
    {% elif not item.stock %}
      {{ display.render_badge("warning", _("None left")) }}
    {% endif %}
  {% endcall %}
{% endblock %}

{% block detail %}
  {% include "console/partials/gift.html" %}
{% endblock %}

{% block empty_state %}
  {{ display.render_empty_state("gift", _("No gifts yet"), _("Members reserve gifts with their points, and collect them at a store.")) }}
{% endblock %}
