{% import "console/macros/display.html" as display %}
{% import "console/macros/forms.html" as forms %}
{% from "macros.html" import render_icon %}

{% macro render_role(role, icon, description, is_editable=false) %}
  {% set label = labels.ROLES[role] %}
  <div class="row" role="group" aria-label="{{ label }}">
    <span class="icon-tile tone-neutral">{{ render_icon(icon) }}</span>
    <div class="fill">
      <p>
        <strong>{{ label }}</strong>
        {{ display.render_badge("success", _("Granted")) if role in user.roles }}
      </p>
      <p class="secondary">{{ description }}</p>
    </div>
    {% if is_editable and role in user.roles %}
      {% call forms.render_confirmed_action(
        "revoke-" ~ role, _("Remove"), _("Remove this role?"), url_for(".revoke_role", user_id=user.id, role=role)
      ) %}
        <p>{{ label }} · <bdi>{{ user | format_user_name }}</bdi></p>
      {% endcall %}
    {% elif is_editable %}
      {% call forms.render_confirmed_action(
        "grant-" ~ role,
        _("Grant"),
        _("Grant this role?"),
        url_for(".grant_role", user_id=user.id, role=role),
        tone="neutral"
      ) %}
        <p>{{ label }} · <bdi>{{ user | format_user_name }}</bdi></p>
      {% endcall %}
    {% endif %}
  </div>
{% endmacro %}

{% macro render_store_links(stores) %}
  {% for store in stores %}
    <a href="{{ url_for('console.stores.show_stores', store_id=store.id) }}"><bdi>{{ store.name }}</bdi></a>{{ " · " if not loop.last }}
  {% else %}
    {{ _("Assign this role on the page of a store.") }}
  {% endfor %}
{% endmacro %}

<div class="row">
  <div class="fill">
    <h2 class="title"><bdi>{{ user | format_user_name }}</bdi></h2>
    <p class="secondary">{{ display.render_user_caption(user) }}</p>
  </div>
  {% if user.suspended_at %}
    {% call forms.render_confirmed_action(
      "reinstate", _("Reinstate"), _("Reinstate this account?"), url_for(".reinstate_user", user_id=user.id), tone="neutral"
    ) %}
      <p>{{ _("They will be able to sign in again.") }}</p>
    {% endcall %}
  {% elif user.id != reviewer.id %}
    {% call forms.render_confirmed_action("suspend", _("Suspend"), _("Suspend this account?"), url_for(".suspend_user", user_id=user.id)) %}
      <p>{{ _("They are signed out at once. A ride or delivery that has not started is cancelled.") }}</p>
    {% endcall %}
  {% endif %}
</div>

{% if user.suspended_at %}
  {{ display.render_notice("danger", _("Suspended since %(time)s", time=user.suspended_at | format_datetime)) }}
{% endif %}

{% if active_ride %}
  <p class="notice tone-brand">
    {{ render_icon("rides") }}<span class="fill">{{ _("This account has an active ride.") }}</span>
    <a href="{{ url_for('console.rides.show_ride', ride_id=active_ride.id) }}">{{ _("View ride") }}</a>
  </p>
{% endif %}

{% if open_ticket %}
  <p class="notice tone-warning">
    {{ render_icon("tickets") }}<span class="fill">{{ _("This account has an open ticket.") }}</span>
    <a href="{{ url_for('console.tickets.show_tickets', ticket_id=open_ticket.id) }}">{{ _("View ticket") }}</a>
  </p>
{% endif %}

<dl class="stats">
  {% call display.render_stat(_("Points")) %}{{ user.points_balance | format_number }}{% endcall %}
  {% call display.render_stat(_("Joined"), user.created_at | format_relative_time) %}
    {{ user.created_at | format_datetime("d MMM y") }}
  {% endcall %}
  {% call display.render_stat(_("Driver application")) %}
    {% if application %}
      <a href="{{ url_for('console.applications.show_applications', application_id=application.id) }}">{{ labels.APPLICATION_STATES[application.state] }}</a>
    {% else %}
      {{ _("Not submitted") }}
    {% endif %}
  {% endcall %}
</dl>

<div class="card stack">
  <h3 class="heading">{{ _("Roles") }}</h3>
  {% set vehicle %}
    {% if driver %}
      <bdi class="plate" dir="ltr">{{ driver.plate }}</bdi> {{ labels.VEHICLE_COLOURS[driver.vehicle_colour] }} ·
      <a href="{{ url_for('console.drivers.show_driver', driver_id=user.id) }}">{{ _("View driver") }}</a>
    {% else %}
      {{ _("A driver needs an approved application first.") }}
    {% endif %}
  {% endset %}
  {{ render_role("driver", "rides", vehicle, is_editable=driver is not none) }}
  {{ render_role("store", "stores", render_store_links(owned_stores)) }}
  {{ render_role("counter", "gifts", render_store_links([counter_store] if counter_store else [])) }}
  {{ render_role("reviewer", "applications", _("Can use this whole console, and see applicants' documents."), is_editable=user.id != reviewer.id) }}
</div>

{% include "console/partials/user_rewards.html" %}

{% if audit_page.items %}
  {% with entries = audit_page.items %}{% include "console/partials/audit_table.html" %}{% endwith %}
  {% if audit_page.next_cursor %}
    <a class="link-button" href="{{ url_for('console.audit.show_audit_log', user_id=user.id, cursor=audit_page.next_cursor) }}">{{ _("Next page") }}</a>
  {% endif %}
{% endif %}
