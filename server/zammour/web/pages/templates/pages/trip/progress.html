{% from "pages/macros.html" import render_progress with context -%}
{% set arrival_meters = ride.unconfirmed_arrival_meters -%}

{% if ride.state == RideState.COMPLETED -%}
  {{ render_progress(ride, _("Trip completed"), _("Finished at %(time)s", time=ride.ended_at | format_time)) }}
{%- elif ride.state == RideState.CANCELLED -%}
  {{ render_progress(ride, _("Trip cancelled"), _("Cancelled at %(time)s", time=ride.ended_at | format_time)) }}
{%- elif ride.state == RideState.EXPIRED -%}
  {{ render_progress(ride, _("Trip cancelled"), _("The driver didn't answer the request.")) }}
{%- elif ride.rider_left_at -%}
  {{ render_progress(ride, _("The rider has left this tuk-tuk"), _("Its position is no longer shared. Our support team has been told.")) }}
{%- elif ride.has_position_sharing_expired -%}
  {{ render_progress(ride, _("Live tracking has ended"), _("This trip has been open for a long time, so its position is no longer shared."), has_position=false) }}
{%- elif ride.state == RideState.REQUESTED -%}
  {{ render_progress(ride, _("Waiting for the driver"), _("The tuk-tuk appears once the driver accepts.")) }}
{%- elif ride.state == RideState.ACCEPTED -%}
  {{ render_progress(ride, _("Driver on the way"), _("Heading to the pickup")) }}
{%- elif arrival_meters -%}
  {{ render_progress(ride, _("The driver reports arriving"), _("GPS shows the tuk-tuk %(distance)s from the pickup.", distance=arrival_meters | format_distance), has_eta=false) }}
{%- elif ride.state == RideState.ARRIVING -%}
  {{ render_progress(ride, _("Driver at pickup"), _("The trip is about to start."), has_eta=false) }}
{%- elif ride.dropped_off_at -%}
  {{ render_progress(ride, _("At the destination"), _("Arrived at %(time)s", time=ride.dropped_off_at | format_time), has_eta=false) }}
{%- else -%}
  {{ render_progress(ride, _("Trip in progress"), _("Started at %(time)s", time=ride.started_at | format_time)) }}
{%- endif %}
