{# Each item, and `job`, is a ride or an order. Each JobType has a partial of its name. #}
{% extends "console/layouts/list_detail.html" %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/lists.html" as lists %}

{% block list_item %}
  {% call lists.render_item(
    url_for(".show_flags", job_id=item.id),
    item.driver.user | format_user_name,
    {"ride": _("Ride"), "delivery": _("Order %(number)s", number=item.number)}[item.JOB_TYPE],
    item == job,
    item.driver_silent_since,
    user=item.driver.user
  ) %}{% endcall %}
{% endblock %}

{% block detail %}
  <h2 class="title"><bdi>{{ job.driver.user | format_user_name }}</bdi></h2>
  {% if job.is_flagged and not job.ended_at %}
    {{ display.render_notice("warning", _("The driver's phone has been offline since %(time)s.", time=job.driver_silent_since | format_datetime)) }}
  {% endif %}
  {% with ride = job, order = job %}{% include "console/partials/%s.html" % job.JOB_TYPE %}{% endwith %}
{% endblock %}

{% block empty_state %}
  {{ display.render_empty_state("road", _("No flagged jobs"), _("A ride or an order appears here when its driver's phone stays offline on the way.")) }}
{% endblock %}
