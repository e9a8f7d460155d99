{% extends "site/layout.html" %}
{% from "macros.html" import render_illustration %}
{% from "site/macros.html" import render_store_links, render_topic %}

{% block title %}{{ _("Tuk-tuk rides and deliveries in Lebanon") }}{% endblock %}

{% block main %}
  <section class="hero">
    {{ render_illustration() }}
    <div class="hero-text">
      {% block hero %}
        <h1>{{ _("A tuk-tuk at your door") }}</h1>
        <p class="lead">{{ _("Book a tuk-tuk, see the fare before you ride, and pay in cash.") }}</p>
        {{ render_store_links(settings) }}
      {% endblock %}
    </div>
  </section>
  <ul class="features">
    {{ render_topic("cash", _("Know the fare first"), _("You see the estimate and the maximum before you book.")) }}
    {{ render_topic("person-circle", _("Choose your driver"), _("We check every driver's documents. You see their rating and plate.")) }}
    {{ render_topic("shield-checkmark", _("Ride with peace of mind"), _("Each ride starts with your PIN. Share your trip live, with SOS one tap away.")) }}
    {{ render_topic("gift", _("Earn real gifts"), _("Rides earn points, which you spend on gifts at local stores.")) }}
    {{ render_topic("storefront", _("Deliver from your store"), _("Your customer sets the location and follows the order from a link, with no app.")) }}
    {{ render_topic("speedometer", _("Have a tuk-tuk?"), _("Apply in the app, and go online whenever you like.")) }}
  </ul>
{% endblock %}
