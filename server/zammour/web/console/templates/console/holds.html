{% extends "console/layouts/list_detail.html" %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/lists.html" as lists %}
{% import "console/macros/points.html" as points %}

{% block list_item %}
  {% call lists.render_item(
    url_for(".show_holds", award_id=item.id), item.user | format_user_name, labels.POINTS_REASONS[item.reason], item == award, item.created_at, user=item.user
  ) %}
    {{ display.render_badge("brand", points.render_points(item.points)) }}
  {% endcall %}
{% endblock %}

{% block detail %}
  {% call display.render_item_header(award.user | format_user_name, award.user, labels.POINTS_REASONS[award.reason]) %}
    {{ display.render_state_badge(award.state, labels.AWARD_STATES) }}
  {% endcall %}
  <div class="card stack">
    <h3 class="heading">{{ points.render_points(award.points) }}</h3>
    <p class="secondary">{{ _("This ride was too short, too fast or repeated too often, and its driver has reached the points limit for such rides.") }}</p>
    <div class="columns">
      <dl>
        <dt class="secondary">{{ _("Billed distance") }}</dt>
        <dd class="title">{{ ride.distance_meters | format_distance }}</dd>
      </dl>
      <dl>
        {% set trip_seconds = ride.trip_seconds | int %}
        <dt class="secondary">{{ _("Trip time") }}</dt>
        <dd class="title">{{ _("%(minutes)s min %(seconds)s s", minutes=trip_seconds // 60, seconds=trip_seconds % 60) }}</dd>
      </dl>
    </div>
    {% if award.state == AwardState.HELD %}
      <div class="row wrap">
        {{ points.render_hold_actions(award) }}
      </div>
    {% endif %}
  </div>
  {% include "console/partials/ride.html" %}
{% endblock %}

{% block empty_state %}
  {{ display.render_empty_state("gift", _("No points on hold"), _("Points from rides that may not be real wait here.")) }}
{% endblock %}
