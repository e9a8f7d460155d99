{% extends "console/layouts/job_list.html" %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/jobs.html" as jobs %}

{% set rider_label = _("Rider") %}
{% set driver_label = _("Driver") %}
{% set status_label = _("Status") %}
{% set fare_label = _("Fare, LBP") %}

{% block headings %}
  <th>{{ _("Trip") }}</th>
  <th>{{ rider_label }}</th>
  <th>{{ driver_label }}</th>
  <th>{{ status_label }}</th>
  <th class="numeric">{{ fare_label }}</th>
{% endblock %}

{% block cells %}
  <td>
    <a class="row-link" href="{{ url_for('.show_ride', ride_id=job.id) }}">
      <strong>{{ jobs.render_trip(job.pickup_name[locale], job.destination_name[locale]) }}</strong>
      <span class="secondary">{{ job.created_at | format_datetime }}</span>
    </a>
  </td>
  <td data-label="{{ rider_label }}">{{ display.render_user_name(job.rider) }}</td>
  <td data-label="{{ driver_label }}">{{ jobs.render_driver_cell(job.driver) }}</td>
  <td data-label="{{ status_label }}">
    {{ display.render_badge("neutral", _("Not answered")) if job.cancelled_by == RideActor.DRIVER and not job.assigned_at
      else display.render_state_badge(job.state, labels.RIDE_STATES) }}
    {{ display.render_badge("danger", _("Rider left")) if job.rider_left_at }}
  </td>
  <td class="numeric" data-label="{{ fare_label }}">
    {{ (job.final_fare_lbp or job.est_fare_lbp) | format_number if job.state not in (RideState.CANCELLED, RideState.EXPIRED) else "–" }}
  </td>
{% endblock %}

{% block empty_state %}
  {{ display.render_empty_state("road", _("No rides yet"), _("Every ride appears here from the moment it is requested.")) }}
{% endblock %}
