{% extends "console/layouts/list_detail.html" %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/forms.html" as forms %}
{% import "console/macros/lists.html" as lists %}

{% macro render_points(points) %}{{ ngettext("%(num)s point", "%(num)s points", points) }}{% endmacro %}

{% block list_item %}
  {% call lists.render_item(
    url_for(".show_holds", award_id=item.id), item.user | format_user_name, labels.AWARD_REASONS[item.reason], item == award, item.created_at
  ) %}
    {{ display.render_badge("brand", render_points(item.points)) }}
  {% endcall %}
{% endblock %}

{% block detail %}
  {% call display.render_item_header(award.user | format_user_name, award.user, labels.AWARD_REASONS[award.reason]) %}
    {{ display.render_state_badge(award.state, labels.AWARD_STATES) }}
  {% endcall %}
  <div class="card stack">
    <h3 class="heading">{{ render_points(award.points) }}</h3>
    <p class="secondary">{{ _("This ride was too fast for its distance, and its driver has reached the points limit for such rides.") }}</p>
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
    {% if award.state == "held" %}
      <div class="row wrap">
        {% call forms.render_confirmed_action(
          "release-points", _("Release points"), _("Release these points?"), url_for(".resolve_hold", award_id=award.id, outcome="release"), tone="brand"
        ) %}
          <p>{{ _("They are added to the balance now.") }}</p>
        {% endcall %}
        {% call forms.render_confirmed_action(
          "drop-points", _("Drop points"), _("Drop these points?"), url_for(".resolve_hold", award_id=award.id, outcome="drop")
        ) %}
          <p>{{ _("They are never added. The fare does not change.") }}</p>
        {% endcall %}
      </div>
    {% endif %}
  </div>
  {% include "console/partials/ride.html" %}
{% endblock %}

{% block empty_state %}
  {{ display.render_empty_state("gift", _("No points on hold"), _("Points from rides that were too fast for their distance wait here.")) }}
{% endblock %}
