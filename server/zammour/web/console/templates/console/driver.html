{% extends "console/layouts/item.html" %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/drivers.html" as drivers %}
{% import "console/macros/forms.html" as forms %}
{% import "console/macros/jobs.html" as jobs %}
{% import "console/macros/lists.html" as lists %}

{% block heading %}<bdi>{{ driver.user | format_user_name }}</bdi>{% endblock %}

{% block page_actions %}{{ drivers.render_status_badges(driver) }}{% endblock %}

{% block content %}
  <dl class="stats">
    {% call display.render_stat(_("Rating"), ngettext("%(num)s rating", "%(num)s ratings", driver.rating_count)) %}
      {{ drivers.render_rating(driver.rating) if driver.rating else "–" }}
    {% endcall %}
    {% call display.render_stat(_("Jobs"), _("Rides and deliveries")) %}{{ statistics.job_count | format_number }}{% endcall %}
    {% call display.render_stat(_("Acceptance"), _("Of requests received")) %}{{ statistics.acceptance_percent | format_percent }}{% endcall %}
    {% call display.render_stat(_("Cancellations"), _("After accepting")) %}{{ statistics.cancelled_count | format_number }}{% endcall %}
  </dl>

  <div class="panels">
    <div class="stack">
      <section class="card stack">
        <h2 class="heading">{{ _("Driver") }}</h2>
        {{ display.render_person(driver.user) }}
        <dl class="details">
          {{ jobs.render_detail(_("Last seen"), driver.last_seen_at | format_relative_time if driver.last_seen_at else "–") }}
          {{ jobs.render_detail(_("Licence number"), driver.licence_number or "–") }}
          {{ jobs.render_detail(_("Licence valid until"), driver.licence_expires_on | format_day if driver.licence_expires_on else "–") }}
        </dl>
        <div class="row wrap">
          <a class="button" href="{{ url_for('console.rides.show_rides', query=driver.user.phone) }}">{{ _("Rides") }}</a>
          <a class="button" href="{{ url_for('console.deliveries.show_deliveries', query=driver.user.phone) }}">{{ _("Deliveries") }}</a>
          <a class="button" href="{{ url_for('console.users.show_users', user_id=driver.user_id) }}">{{ _("View account") }}</a>
        </div>
      </section>

      {% call forms.render_form(url_for(".update_vehicle", driver_id=driver.user_id), class="card stack", warns_unsaved=true) %}
        <h2 class="heading">{{ _("Vehicle") }}</h2>
        {{ form.checksum(value=checksum) }}
        <div class="field-pair">
          {{ forms.render_field(form.plate, dir="ltr") }}
          {{ forms.render_field(form.vehicle_colour) }}
        </div>
        <div class="row end"><button class="button">{{ _("Save changes") }}</button></div>
      {% endcall %}

      <section class="card stack">
        <h2 class="heading">{{ _("Cash owed") }}</h2>
        {% for balance in debts %}
          <div class="row">
            <div class="fill">
              <p><strong><bdi>{{ balance.oldest_order.store.name }}</bdi></strong></p>
              <p class="secondary">
                {{ balance.oldest_order.ended_at | format_relative_time }}
                {% for order in balance.orders %}
                  · <a href="{{ url_for('console.deliveries.show_delivery', delivery_id=order.id) }}">{{ _("Order %(number)s", number=order.number) }}</a>
                {% endfor %}
              </p>
            </div>
            <strong>{{ balance.goods.amount_lbp | format_money(balance.goods.amount_usd_cents) }}</strong>
          </div>
        {% else %}
          <p class="secondary">{{ _("This driver owes no store any cash.") }}</p>
        {% endfor %}
      </section>
    </div>

    <section class="card stack">
      <h2 class="heading">{{ _("Ratings") }}</h2>
      {% if counts_by_rating %}
        <div class="rating-bars">
          {% for rating in range(5, 0, -1) %}
            {{ drivers.render_rating(rating) }}
            <progress value="{{ counts_by_rating.get(rating, 0) }}" max="{{ counts_by_rating.values() | sum }}" aria-hidden="true"></progress>
            <span class="secondary">{{ counts_by_rating.get(rating, 0) | format_number }}</span>
          {% endfor %}
        </div>
        <ul class="link-list">
          {% for ride in rating_page.items %}
            <li>
              <a class="list-item" href="{{ url_for('console.rides.show_ride', ride_id=ride.id) }}">
                <strong>{{ drivers.render_rating(ride.rating) }}</strong>
                <span class="fill">
                  {{ display.render_user_name(ride.rider) }}
                  {% for reason in ride.rating_reasons %}{{ display.render_badge("warning", labels.RATING_REASONS[reason]) }} {% endfor %}
                </span>
                <span class="secondary unbroken">{{ ride.created_at | format_datetime("d MMM") }}</span>
              </a>
            </li>
          {% endfor %}
        </ul>
        {{ lists.render_pager(page_path, rating_page) }}
      {% else %}
        <p class="secondary">{{ _("No rider has rated this driver yet.") }}</p>
      {% endif %}
    </section>
  </div>
{% endblock %}
