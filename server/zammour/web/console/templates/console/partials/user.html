{% from "macros.html" import render_icon %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/forms.html" as forms %}

{% macro render_role(role, icon, description, is_editable=false) %}
  {% set label = labels.ROLES[role] %}
  <div class="row" role="group" aria-label="{{ label }}">
    <span class="icon-tile {{ 'tone-brand' if role in user.roles else 'tone-neutral' }}">{{ render_icon(icon) }}</span>
    <div class="fill">
      <p>
        <strong>{{ label }}</strong>
        {% if role in user.roles %}<span class="badge tone-success">{{ _("Granted") }}</span>{% endif %}
      </p>
      <p class="secondary">{{ description }}</p>
    </div>
    {% if is_editable and role in user.roles %}
      {% call forms.render_confirmed_action(
        "revoke-" ~ role, _("Remove"), _("Remove this role?"), url_for(".revoke_role", user_id=user.id, role=role)
      ) %}
        <p>{{ label }} · {{ display.render_user_name(user) }}</p>
      {% endcall %}
    {% elif is_editable %}
      {% call forms.render_confirmed_action(
        "grant-" ~ role,
        _("Grant"),
        _("Grant this role?"),
        url_for(".grant_role", user_id=user.id, role=role),
        is_destructive=false
      ) %}
        <p>{{ label }} · {{ display.render_user_name(user) }}</p>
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
    <h2 class="title">{{ display.render_user_name(user) }}</h2>
    <p class="secondary">{{ display.render_user_caption(user) }}</p>
  </div>
  {% if user.suspended_at %}
    {% call forms.render_confirmed_action(
      "reinstate", _("Reinstate"), _("Reinstate this account?"), url_for(".reinstate_user", user_id=user.id), is_destructive=false
    ) %}
      <p>{{ _("They will be able to sign in again.") }}</p>
    {% endcall %}
  {% elif user != g.reviewer %}
    {% call forms.render_confirmed_action("suspend", _("Suspend"), _("Suspend this account?"), url_for(".suspend_user", user_id=user.id)) %}
      <p>{{ _("They are signed out at once. A ride or delivery that has not started is cancelled.") }}</p>
    {% endcall %}
  {% endif %}
</div>

{% if user.suspended_at %}
  <p class="notice tone-danger">
    {{ render_icon("alert-circle") }}{{ _("Suspended since %(time)s", time=user.suspended_at | format_datetime) }}
  </p>
{% endif %}

<dl class="card facts">
  {{ display.render_fact(_("Joined"), user.created_at | format_datetime) }}
  {{ display.render_fact(_("Points"), user.points_balance | format_number) }}
  {% set application_status %}
    {% if application.submitted_at %}
      <a href="{{ url_for('console.applications.show_applications', application_id=application.id, state=application.state) }}">
        {{- labels.APPLICATION_STATES[application.state] -}}
      </a>
    {% else %}
      {{ _("Not submitted") }}
    {% endif %}
  {% endset %}
  {{ display.render_fact(_("Driver application"), application_status) }}
</dl>

<div class="card stack">
  <h3 class="heading">{{ _("Roles") }}</h3>
  {% set vehicle %}
    {% if driver_profile %}
      <bdi dir="ltr">{{ driver_profile.plate }}</bdi> · {{ labels.VEHICLE_COLOURS[driver_profile.vehicle_colour] }}
    {% else %}
      {{ _("A driver needs an approved application first.") }}
    {% endif %}
  {% endset %}
  {{ render_role("driver", "navigate", vehicle, is_editable=driver_profile) }}
  {{ render_role("store", "storefront", render_store_links(owned_stores)) }}
  {{ render_role("counter", "gift", render_store_links(counter_stores)) }}
  {{ render_role("reviewer", "id-card", _("Can use this whole console, and see applicants' documents."), is_editable=user != g.reviewer) }}
</div>

{% if audit_page.items %}
  {% with entries = audit_page.items %}{% include "console/partials/audit_table.html" %}{% endwith %}
  {% if audit_page.next_cursor %}
    <a href="{{ url_for('console.audit.show_audit_log', user_id=user.id, cursor=audit_page.next_cursor) }}">{{ _("Next page") }}</a>
  {% endif %}
{% endif %}
