{% import "console/macros/display.html" as display %}
{% import "console/macros/forms.html" as forms %}

<div class="row">
  <div class="fill">
    <h2 class="title"><bdi>{{ store.name if store else _("New store") }}</bdi></h2>
    {% if store %}<p class="secondary">{{ display.render_user_link(store.owner) }}</p>{% endif %}
  </div>
  {% if store and store.closed_at %}
    {% call forms.render_confirmed_action(
      "reopen-store", _("Reopen store"), _("Reopen this store?"), url_for(".set_store_closed", store_id=store.id, change="reopen"), tone="neutral"
    ) %}
      <p>{{ _("It takes orders and gift reservations again.") }}</p>
    {% endcall %}
  {% elif store %}
    {% call forms.render_confirmed_action(
      "close-store", _("Close store"), _("Close this store?"), url_for(".set_store_closed", store_id=store.id, change="close")
    ) %}
      <p>{{ _("It takes no new orders or gift reservations. Those that exist continue.") }}</p>
    {% endcall %}
  {% endif %}
</div>
{% if store and store.closed_at %}
  {{ display.render_notice("warning", _("Closed since %(time)s", time=store.closed_at | format_datetime)) }}
{% endif %}
{% if store and not store.owner.phone %}
  {{ display.render_notice("warning", _("The owner deleted their account. Enter a new owner's number.")) }}
{% endif %}
{% set form_url = url_for(".update_store", store_id=store.id) if store else url_for(".create_store") %}
{% call forms.render_form(form_url, class="card stack", warns_unsaved=true) %}
  {{ form.checksum(value=checksum) if store }}
  <div class="columns">
    <div class="stack">
      {{ forms.render_field(form.name, _("Add each branch as a store of its own."), dir="auto") }}
      {{ forms.render_field(form.owner_phone, _("The owner signs in to the app with this number.")) }}
      {{ forms.render_field(form.public_phone, _("Optional. Drivers and customers can call it.")) }}
      {{ forms.render_field(
        form.location,
        _("Click the map, or paste coordinates or a full map link."),
        dir="ltr",
        placeholder="34.4367, 35.8497"
      ) }}
      {{ forms.render_checkbox(form.is_gift_pickup, _("Members can collect their gifts here.")) }}
    </div>
    <div
      class="map store-map"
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
{% endcall %}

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
    {% call forms.render_form(url_for(".add_staff", store_id=store.id), class="inline-form") %}
      {{ forms.render_field(staff_form.phone, _("Someone who works at another store moves to this one.")) }}
      <button class="button">{{ _("Add staff") }}</button>
    {% endcall %}
  </div>
{% endif %}
