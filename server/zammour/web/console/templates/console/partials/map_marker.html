{# The live map's panel for `ride`, `order` or a free `driver`. #}
{% import "console/macros/display.html" as display %}
{% import "console/macros/drivers.html" as drivers %}
{% import "console/macros/jobs.html" as jobs %}
{% from "macros.html" import render_icon %}

<div class="row">
  <a class="button icon-button" href="#" aria-label="{{ _('Back to the list') }}">{{ render_icon("arrow-back") }}</a>
  {% if ride %}
    <h2 class="fill">{{ _("Ride") }}</h2>
    {{ display.render_state_badge(ride.state, labels.RIDE_STATES) }}
  {% elif order %}
    <h2 class="fill">{{ _("Order %(number)s", number=order.number) }}</h2>
    {{ display.render_state_badge(order.state, labels.DELIVERY_STATES) }}
  {% else %}
    <h2 class="fill">{{ _("Driver") }}</h2>
    {{ drivers.render_status_badges(driver) }}
  {% endif %}
</div>

{% if position %}
  <div class="position-card">
    <p class="secondary">{{ _("Last position:") }} {{ position.recorded_at | format_age }}</p>
    <p><strong><bdi>{{ address.name[locale] }}</bdi></strong></p>
    <p class="secondary"><bdi>{{ address.area[locale] }}</bdi> · <bdi dir="ltr">{{ "%.4f, %.4f" | format(*position.coordinate) }}</bdi></p>
  </div>
{% endif %}

{{ display.render_contact(ride.rider, _("Rider")) if ride }}
{{ display.render_contact(order.owner, _("Store owner")) if order }}
{% if driver %}
  <div>
    {{ display.render_contact(driver.user, _("Driver")) }}
    <p class="driver-details secondary"><span><bdi class="plate" dir="ltr">{{ driver.plate }}</bdi> {{ labels.VEHICLE_COLOURS[driver.vehicle_colour] }}</span></p>
  </div>
{% endif %}

{% if ride %}<div class="divided">{{ jobs.render_ride_route(ride, locale) }}</div>{% endif %}
{% if order %}<div class="divided">{{ jobs.render_order_route(order, locale) }}</div>{% endif %}

{% if ride %}<a class="button" href="{{ url_for('console.rides.show_ride', ride_id=ride.id) }}">{{ _("View ride") }}</a>{% endif %}
{% if order %}<a class="button" href="{{ url_for('console.deliveries.show_delivery', delivery_id=order.id) }}">{{ _("View order") }}</a>{% endif %}
{% if driver %}<a class="button" href="{{ url_for('console.drivers.show_driver', driver_id=driver.user_id) }}">{{ _("View driver") }}</a>{% endif %}
