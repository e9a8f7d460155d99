{% import "console/macros/display.html" as display %}
{% import "console/macros/forms.html" as forms %}
{% import "console/macros/points.html" as points %}

<div class="card stack">
  <div class="row spread">
    <h3 class="heading">{{ _("Points ledger") }}</h3>
    {% call forms.render_confirmed_action(
      "adjust-points", _("Adjust points"), _("Adjust points"), url_for(".adjust_points", user_id=user.id), tone="neutral", is_open=form.errors
    ) %}
      <div class="chips">
        {% for option in form.sign %}<label class="chip">{{ option() }}{{ option.label.text }}</label>{% endfor %}
      </div>
      {{ forms.render_field(form.points) }}
      {{ forms.render_field(
        form.reason,
        _("They read it in the app, which they use in Arabic.") if user.locale == "ar" else _("They read it in the app, which they use in English."),
        dir="auto"
      ) }}
    {% endcall %}
  </div>
  {% include "console/partials/ledger_entries.html" %}
  {% if ledger_page.next_cursor %}
    <a class="link-button" href="{{ url_for('.show_ledger', user_id=user.id, cursor=none, query=none) }}">{{ _("Show the whole ledger") }}</a>
  {% endif %}
</div>

{% if held_awards %}
  <div class="card stack">
    <h3 class="heading">{{ _("Points on hold") }}</h3>
    {% for award in held_awards %}
      <div class="row wrap">
        <div class="fill">
          <p><a href="{{ url_for('console.holds.show_holds', award_id=award.id) }}">{{ points.render_points(award.points) }}</a></p>
          <p class="secondary">{{ labels.POINTS_REASONS[award.reason] }} · {{ award.created_at | format_datetime }}</p>
        </div>
        {{ points.render_hold_actions(award, user.id) }}
      </div>
    {% endfor %}
  </div>
{% endif %}

{% if reservations %}
  <div class="card stack">
    <h3 class="heading">{{ _("Reservations") }}</h3>
    {% for reservation in reservations %}
      <div class="row wrap">
        <div class="fill">
          <p><strong><bdi>{{ reservation.gift.name[locale] }}</bdi></strong> {{ display.render_state_badge(reservation.state, labels.RESERVATION_STATES) }}</p>
          <p class="secondary">
            {{ points.render_points(reservation.cost_points) }} · <bdi>{{ reservation.store.name }}</bdi> · {{ reservation.created_at | format_datetime("d MMM y") }}
          </p>
        </div>
        {% if reservation.state == ReservationState.RESERVED %}
          {% call forms.render_confirmed_action(
            "cancel-" ~ reservation.id, _("Cancel reservation"), _("Cancel this reservation?"),
            url_for(".cancel_reservation", user_id=user.id, reservation_id=reservation.id)
          ) %}
            <p>{{ _("The points return to the member, and the gift to the stock.") }}</p>
          {% endcall %}
        {% endif %}
      </div>
    {% endfor %}
  </div>
{% endif %}
