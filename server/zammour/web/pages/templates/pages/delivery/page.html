{% extends "pages/live_layout.html" %}
{% from "macros.html" import render_icon %}

{% block title %}{{ _("Your order from") }} {{ order.store.name }}{% endblock %}

{% block head %}
  {{- super() }}
  <meta property="og:description" content="{{ _('Share your location to see the delivery fee.') }}">
  <script type="module" src="{{ url_for('static', filename='pages/delivery.js') }}"></script>
{% endblock %}

{% block map_overlay %}
  <span class="center-pin" data-views="pin" hidden>{{ render_icon("home") }}</span>
{% endblock %}

{% block sheet %}
  <div class="row store-heading" data-views="methods fee status">
    <span class="icon-tile tone-neutral">{{ render_icon("storefront") }}</span>
    <h1 class="row-text heading">
      <span class="secondary">{{ _("Your order from") }}</span>
      <span><bdi>{{ order.store.name }}</bdi></span>
    </h1>
    {%- if order.store.phone %}
    <a class="button icon-button" href="tel:{{ order.store.phone }}" aria-label="{{ _('Call the store') }}">{{ render_icon("call") }}</a>
    {%- endif %}
  </div>
  {% include "pages/delivery/alerts.html" %}
  {% include "pages/delivery/location.html" %}
  <div class="contents stack" data-views="fee status"{{ " hidden" if order.state == DeliveryState.AWAITING_LOCATION }}>
    {%- include "pages/delivery/panel.html" -%}
  </div>
  {% include "pages/delivery/acceptance.html" %}
{% endblock %}
