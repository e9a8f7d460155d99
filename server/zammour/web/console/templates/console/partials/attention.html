{% import "console/macros/display.html" as display %}
{% import "console/macros/lists.html" as lists %}

{% set items %}
  {% if open_alerts %}
    {% set alert = open_alerts[0] %}
    {% set caption %}{{ display.render_user_name(alert.user) }} · {{ alert.created_at | format_age }}{% endset %}
    {{ lists.render_link_item(
      url_for("console.tickets.show_tickets", ticket_id=alert.id), "shield", "danger",
      ngettext("%(num)s safety alert", "%(num)s safety alerts", open_alerts | length), caption
    ) }}
  {% endif %}
  {{ lists.render_link_item(
    none, "alert-circle", "danger", _("The background worker is silent"), _("Orders find no driver until it is restarted.")
  ) if is_worker_silent }}
  {% if silent_jobs %}
    {% set job = silent_jobs[0] %}
    {% set urls_by_job_type = {
      "ride": url_for("console.rides.show_ride", ride_id=job.id),
      "delivery": url_for("console.deliveries.show_delivery", delivery_id=job.id),
    } %}
    {{ lists.render_link_item(
      url_for("console.flags.show_flags", job_id=job.id) if job.is_flagged else urls_by_job_type[job.JOB_TYPE],
      "holds", "warning",
      ngettext("%(num)s silent job", "%(num)s silent jobs", silent_jobs | length),
      _("Last position:") ~ " " ~ job.driver_silent_since | format_relative_time
    ) }}
  {% endif %}
  {{ lists.render_link_item(
    url_for("console.holds.show_holds"), "flag", "warning",
    ngettext("%(num)s award of points on hold", "%(num)s awards of points on hold", pending_counts.holds), _("The rides may not be real")
  ) if pending_counts.holds }}
  {{ lists.render_link_item(
    url_for("console.drivers.show_drivers", state="owing"), "cash", "warning",
    ngettext("%(num)s driver owes cash", "%(num)s drivers owe cash", overdue_debt_count), _("For over two days")
  ) if overdue_debt_count }}
  {{ lists.render_link_item(
    url_for("console.drivers.show_drivers", state="expiring"), "applications", "neutral",
    ngettext("%(num)s licence to renew", "%(num)s licences to renew", expiring_licence_count), _("Expired, or expiring soon")
  ) if expiring_licence_count }}
  {{ lists.render_link_item(
    url_for("console.settings.show_settings") ~ "#phones", "call", "warning", _("No on-call phones"), _("An unanswered alert texts nobody.")
  ) if not settings.on_call_phones and not setup_steps }}
{% endset %}

<section class="card stack attention">
  <h2 class="heading">{{ _("Needs attention") }}</h2>
  <ul class="link-list">
    {{ items | trim or lists.render_link_item(none, "checkmark-circle", "success", _("Nothing right now"), _("Alerts and overdue work appear here.")) }}
  </ul>
</section>
