{# The live map's panel while nothing is selected. A link's fragment selects its job. #}
{% import "console/macros/display.html" as display %}
{% import "console/macros/lists.html" as lists %}

{% if ride_page.items or order_page.items %}
  <h2>{{ _("Active jobs") }}</h2>
  <ul class="link-list">
    {% for ride in ride_page.items %}
      {{ lists.render_link_item("#" ~ ride.id, "rides", "brand", display.render_user_name(ride.rider), labels.RIDE_STATES[ride.state]) }}
    {% endfor %}
    {% for order in order_page.items %}
      {{ lists.render_link_item("#" ~ order.id, "deliveries", "neutral", order.store.name, labels.DELIVERY_STATES[order.state]) }}
    {% endfor %}
  </ul>
  {% if ride_page.next_cursor %}<a class="button" href="{{ url_for('console.rides.show_rides', state='active') }}">{{ _("All active rides") }}</a>{% endif %}
  {% if order_page.next_cursor %}<a class="button" href="{{ url_for('console.deliveries.show_deliveries', state='active') }}">{{ _("All active deliveries") }}</a>{% endif %}
{% else %}
  {{ display.render_empty_state("road", _("No active jobs"), _("Click a dot on the map to see its driver.")) }}
{% endif %}
