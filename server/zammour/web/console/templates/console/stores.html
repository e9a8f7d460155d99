{% extends "console/layouts/list_detail.html" %}
{% from "macros.html" import render_icon %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/forms.html" as forms %}
{% import "console/macros/lists.html" as lists %}
{% set list_path = url_for(".show_stores") %}
{% set page_path = url_for(".show_stores", store_id=store.id) if store else request.path %}

{% block title %}{{ _("Stores") }}{% endblock %}

{% block head %}
  {{ super() }}
  {% if form %}
    <link rel="stylesheet" href="{{ url_for('static', filename='vendor/maplibre/maplibre-gl.css') }}">
    <script type="module" src="{{ url_for('static', filename='console/store-map.js') }}"></script>
  {% endif %}
{% endblock %}

{% block list_action %}
  <a class="button button-primary" href="{{ url_for('.create_store') }}">{{ render_icon("add") }}{{ _("New store") }}</a>
{% endblock %}

{% block list_item %}
  {% set tile %}<span class="icon-tile tone-brand">{{ render_icon("storefront") }}</span>{% endset %}
  {% call lists.render_list_item(url_for(".show_stores", store_id=item.id), item == store, tile, item.name) %}
    <span class="secondary">
      {{ display.render_user_name(item.owner) }}{% if item.is_gift_pickup %} · {{ _("Gift pickup") }}{% endif %}
    </span>
  {% endcall %}
{% endblock %}

{% block detail %}
  {% if form %}
    <h2 class="title"><bdi>{{ store.name if store else _("New store") }}</bdi></h2>
    <form class="card stack" method="post" action="{{ page_path }}" data-warn-unsaved>
      {{ forms.render_csrf_token() }}
      <div class="columns">
        <div class="stack">
          {{ forms.render_field(form.name, _("Add each branch as a store of its own."), dir="auto") }}
          {{ forms.render_field(form.owner_phone, _("The owner signs in to the app with this number.")) }}
          {{ forms.render_field(
            form.location,
            _("Click the map, or paste coordinates or a full map link."),
            dir="ltr",
            placeholder="34.4367, 35.8497"
          ) }}
          {{ forms.render_checkbox(form.is_gift_pickup, _("Members can collect their gifts here.")) }}
        </div>
        <div
          class="store-map"
          id="store-map"
          dir="ltr"
          data-resolve-url="{{ url_for('.resolve_coordinate') }}"
          data-labels='{{ {
            "Map.Title": _("Map"),
            "Marker.Title": _("Store pin"),
            "NavigationControl.ZoomIn": _("Zoom in"),
            "NavigationControl.ZoomOut": _("Zoom out"),
          } | tojson }}'
        ></div>
      </div>
      <div class="row end">
        <button class="button button-primary">{{ _("Save changes") if store else _("Add store") }}</button>
      </div>
    </form>
  {% else %}
    {{ display.render_empty_state(_("No stores yet"), _("A store sends orders with drivers, and can hand over gifts.")) }}
  {% endif %}

  {% if store %}
    <div class="card stack">
      <h3 class="heading">{{ _("Gift counter") }}</h3>
      {% for user in staff %}
        <div class="row">
          {{ display.render_avatar(user.name) }}
          <div class="fill">
            <p><strong>{{ display.render_user_link(user) }}</strong></p>
            <p class="secondary">{{ display.render_user_caption(user) }}</p>
          </div>
          {% call forms.render_confirmed_action(
            "remove-" ~ user.id,
            _("Remove"),
            _("Remove this staff member?"),
            url_for(".remove_staff", store_id=store.id, user_id=user.id)
          ) %}
            <p>{{ _("They will no longer be able to scan gift codes.") }}</p>
          {% endcall %}
        </div>
      {% else %}
        <p class="secondary">{{ _("Nobody can scan gift codes here yet.") }}</p>
      {% endfor %}
      <form class="inline-form" method="post" action="{{ url_for('.add_staff', store_id=store.id) }}">
        {{ forms.render_csrf_token() }}
        {{ forms.render_field(staff_form.phone, _("Someone who works at another store moves to this one.")) }}
        <button class="button">{{ _("Add staff") }}</button>
      </form>
    </div>
  {% endif %}
{% endblock %}
