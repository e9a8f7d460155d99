{% extends "console/layouts/list_detail.html" %}
{% set selected_item = store %}

{% block head %}
  {{ super() }}
  {% if form %}
    <link rel="stylesheet" href="/static/vendor/maplibre/maplibre-gl.css">
    <script type="module" src="/static/console/store-map.js"></script>
  {% endif %}
{% endblock %}

{% block list_action %}
  <a class="button button-primary" href="{{ url_for('.create_store', query=none, cursor=none) }}">{{ render_icon("add") }}{{ _("New store") }}</a>
{% endblock %}

{% block list_filter %}{{ lists.render_search(list_path, _("Search by name")) }}{% endblock %}

{% block detail %}
  {% if form %}
    <h2 class="title"><bdi>{{ store.name if store else _("New store") }}</bdi></h2>
    {% if store and store.owner.deleted_at %}
      {{ display.render_notice("warning", _("The owner deleted their account. Enter a new owner's number.")) }}
    {% endif %}
    {% set form_url = url_for(".update_store", store_id=store.id) if store else url_for(".create_store") %}
    <form class="card stack" method="post" action="{{ form_url }}" data-warn-unsaved>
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
  {% elif request.args.get("query") %}
    {{ display.render_empty_state("search", _("No store found"), _("Check the spelling, or search for a part of the name.")) }}
  {% else %}
    {{ display.render_empty_state("storefront", _("No stores yet"), _("A store sends orders with drivers, and can hand over gifts.")) }}
  {% endif %}

  {% if store %}
    <div class="card stack">
      <h3 class="heading">{{ _("Gift counter") }}</h3>
      {% for user in staff %}
        <div class="row">
          {{ display.render_person(user) }}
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
