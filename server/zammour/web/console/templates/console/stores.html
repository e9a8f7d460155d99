{% extends "console/layouts/list_detail.html" %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/lists.html" as lists %}
{% import "console/macros/maps.html" as maps %}
{% from "macros.html" import render_icon %}

{% block head %}
  {{ super() }}
  {% if form %}
    {{ maps.render_map_assets() }}
    <script type="module" src="{{ url_for('static', filename='console/store-map.js') }}"></script>
  {% endif %}
{% endblock %}

{% block page_actions %}
  {{ lists.render_search(search_form, list_path, _("Search by name")) }}
  <a class="button" href="{{ url_for('.create_store', query=none, cursor=none) }}">{{ render_icon("add") }}{{ _("New store") }}</a>
{% endblock %}

{% block list_item %}
  {% call lists.render_item(
    url_for(".show_stores", store_id=item.id), item.name, item.owner | format_user_name, item == store, icon="stores", user=item.owner
  ) %}
    {% if item.closed_at %}
      {{ display.render_badge("neutral", _("Closed")) }}
    {% elif item.is_gift_pickup %}
      {{ display.render_badge("success", _("Gifts")) }}
    {% endif %}
  {% endcall %}
{% endblock %}

{% block detail %}
  {% include "console/partials/store.html" %}
{% endblock %}

{% block empty_state %}
  {% if request.args.get("query") %}
    {{ display.render_empty_state("search", _("No store found"), _("Check the spelling, or search for a part of the name.")) }}
  {% else %}
    {{ display.render_empty_state("storefront", _("No stores yet"), _("A store sends orders with drivers, and can hand over gifts.")) }}
  {% endif %}
{% endblock %}
