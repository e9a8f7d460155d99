{% from "macros.html" import render_icon -%}
{% from "pages/macros.html" import render_artwork -%}

{% macro render_view_header(heading) -%}
<div class="row">
  <button class="button icon-button" data-close-view aria-label="{{ _('Back') }}">{{ render_icon("arrow-back") }}</button>
  <h2>{{ heading }}</h2>
</div>
{%- endmacro -%}

<section class="stack" data-views="methods"{{ " hidden" if order.state != DeliveryState.AWAITING_LOCATION }}>
  <div>
    <h2>{{ _("Where should we deliver?") }}</h2>
    <p class="secondary">{{ _("Share your location to see the delivery fee.") }}</p>
  </div>
  <button id="share-location" class="button button-primary">{{ render_icon("navigate") }}{{ _("Share my location") }}</button>
  <div class="button-row">
    <button class="button button-compact" data-open-view="search">{{ render_icon("search") }}{{ _("Search") }}</button>
    <button id="open-pin" class="button button-compact" disabled aria-busy="true">{{ render_icon("map") }}{{ _("Choose on map") }}</button>
  </div>
  <p id="map-failure" class="secondary" hidden>{{ _("The map can't be shown here. Share your location or search instead.") }}</p>
  <button class="button button-compact button-link" data-command="decline" data-order-state="{{ DeliveryState.AWAITING_LOCATION }}">{{ _("Decline this delivery") }}</button>
  <button class="button button-compact button-link" data-close-view data-order-state="{{ DeliveryState.AWAITING_ACCEPTANCE }}" hidden>{{ _("Keep the same place") }}</button>
</section>

<section class="stack" data-views="search" hidden>
  {{ render_view_header(_("Search for a place")) }}
  <label class="field">
    <span class="field-label">{{ _("Street, landmark or town") }}</span>
    <input id="place-query" class="input" type="search" enterkeyhint="search" maxlength="{{ max_query_length }}" autocomplete="off">
  </label>
  <div id="search-prompt" class="outcome">
    {{ render_artwork("signpost") }}
    <p>{{ _("Type a place near you, like a school, a hospital or a square.") }}</p>
  </div>
  <div id="no-places" class="outcome" role="status" hidden>
    {{ render_artwork("magnifier") }}
    <p>{{ _("No places found. Try another spelling, or a landmark nearby.") }}</p>
  </div>
  <ul id="places"></ul>
  <template id="place-template">
    <li>
      <button class="place row">
        <span class="icon-tile tone-neutral">{{ render_icon("location") }}</span>
        <span class="row-text"><strong></strong><span class="secondary"></span></span>
      </button>
    </li>
  </template>
</section>

<section class="stack" data-views="pin" hidden>
  {{ render_view_header(_("Put the pin on your door")) }}
  <p class="card row address" role="status">
    {{- render_icon("location") -}}
    <strong id="pin-address" data-unnamed="{{ _('The place under the pin') }}" data-unmoved="{{ _('The pin is still on the store') }}"
      data-outside="{{ _('Outside service area') }}"></strong>
  </p>
  <button id="confirm-pin" class="button button-primary">{{ _("Deliver here") }}</button>
</section>
