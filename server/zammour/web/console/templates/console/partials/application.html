{% import "console/macros/display.html" as display %}
{% import "console/macros/forms.html" as forms %}
{% from "macros.html" import render_icon %}

{% set is_own = application.user == reviewer %}
{% set is_in_review = application.state == ApplicationState.SUBMITTED and not is_own %}
{% set item_values = application.item_values %}
{% set version_input = version_form.version(id=false, value=application.version) %}

{% macro render_item_value(item, value) %}
  {% if item == "vehicleColour" %}
    <svg class="swatch" viewBox="0 0 16 16" aria-hidden="true"><circle cx="8" cy="8" r="7" fill="{{ value }}"/></svg>
    {{ labels.VEHICLE_COLOURS[value] }}
  {% elif item in ["dateOfBirth", "licenceNumber", "plate"] %}
    <bdi dir="ltr">{{ value }}</bdi>
  {% else %}
    <bdi>{{ value }}</bdi>
  {% endif %}
{% endmacro %}

{# A field or a photo, with its flag control and the notes on it. #}
{% macro render_item(item) %}
  {% set label = labels.APPLICATION_ITEMS[item] | escape %}
  {% set flag_form = flag_forms[item] %}
  {% set is_photo = item in application.photo_paths %}
  <div class="review-item" role="group" aria-label="{{ label }}">
    <div class="row spread">
      <span class="secondary">{{ label }}</span>
      {% if is_in_review %}
        <label class="chip flag-toggle">
          {{ flag_form.is_flagged() }}{{ render_icon("flag") }}{{ flag_form.is_flagged.label.text }}
        </label>
      {% endif %}
    </div>

    {% if is_photo %}
      {% set photo_url = url_for(".show_photo", application_id=application.id, kind=item) %}
      <a class="review-photo" href="{{ photo_url }}" target="_blank" title="{{ _('Open full size') }}">
        <img src="{{ photo_url }}" alt="{{ label }}">
      </a>
    {% else %}
      <p>
        <strong>{{ render_item_value(item, item_values[item]) }}</strong>
        {% if item == "dateOfBirth" %}
          <span class="secondary unbroken">· {{ _("Age %(age)s", age=calculate_age(application.date_of_birth)) }}</span>
        {% endif %}
      </p>
    {% endif %}

    {% for flag in application.flags if flag.field == item %}
      <p class="review-note tone-warning" dir="auto">{{ flag.note | isolate_phone_numbers }}</p>
    {% endfor %}
    {% for flag in application.resolved_flags if flag.field == item %}
      <div class="review-note tone-{{ 'success' if application.is_changed(flag) else 'warning' }}">
        <strong>
          {% if application.is_changed(flag) %}
            {{ _("New photo") if is_photo else _("Changed from %(value)s", value=render_item_value(item, flag.flagged_value)) }}
          {% else %}
            {{ _("Unchanged: the applicant confirms that it is correct") }}
          {% endif %}
        </strong>
        <p>{{ _("The reviewer had asked:") }} <bdi>{{ flag.note | isolate_phone_numbers }}</bdi></p>
      </div>
    {% endfor %}
    {% if is_in_review %}
      <div class="flag-note">{{ forms.render_field(flag_form.note, rows=3, dir="auto") }}</div>
    {% endif %}
  </div>
{% endmacro %}

{% set submission_note = _("Sent %(time)s", time=application.submitted_at | format_datetime) %}
{% call display.render_item_header(application.full_name, application.user, submission_note) %}
  {{ display.render_state_badge(application.state, labels.APPLICATION_STATES) }}
{% endcall %}

{% if application.user.suspended_at %}
  {{ display.render_notice("danger", _("This account is suspended.")) }}
{% endif %}
{% include "console/partials/application_warnings.html" %}
{% if application.rejection_note %}
  {{ display.render_notice("danger", application.rejection_note | isolate_phone_numbers) }}
{% elif is_own and application.state == ApplicationState.SUBMITTED %}
  {{ display.render_notice("warning", _("Another reviewer must decide your own application.")) }}
{% elif application.resolved_flags %}
  {% set changes %}
    {{ _("Answered since the last review:") }}
    {% for flag in application.resolved_flags %}{{ labels.APPLICATION_ITEMS[flag.field] }}{{ " · " if not loop.last }}{% endfor %}
  {% endset %}
  {{ display.render_notice("success", changes) }}
{% endif %}

{% if driver %}
  {% include "console/partials/application_driver.html" %}
{% endif %}

{% call forms.render_form(url_for(".flag_application", application_id=application.id), id="flags", warns_unsaved=true) %}
  {{ version_input }}
  {% for title, field_items, photo_items in [
    (_("Identity"), ["fullName", "dateOfBirth", "town"], ["id_front", "id_back", "selfie"]),
    (_("Driving licence"), ["licenceNumber"], ["licence"]),
    (_("Vehicle"), ["plate", "vehicleColour"], ["vehicle"]),
  ] if photo_items | select("in", application.required_items) | list %}
    <div class="card review-group">
      <div class="review-fields">
        <h3 class="heading">{{ title }}</h3>
        {% for item in field_items if item in application.required_items %}{{ render_item(item) }}{% endfor %}
      </div>
      <div class="review-photos">
        {% for item in photo_items if item in application.photo_paths %}{{ render_item(item) }}{% endfor %}
        {% if not application.photo_paths %}<p class="secondary">{{ _("The photos were deleted after their retention period.") }}</p>{% endif %}
      </div>
    </div>
  {% endfor %}
{% endcall %}

{% if application.state in [ApplicationState.SUBMITTED, ApplicationState.NEEDS_CHANGES] and not is_own %}
  <div class="card row action-bar">
    {% call forms.render_confirmed_action(
      "reject",
      _("Reject"),
      _("Reject this application?"),
      url_for(".reject_application", application_id=application.id),
      is_open=rejection_form.errors
    ) %}
      {{ version_input }}
      {{ forms.render_field(rejection_form.note, _("The applicant reads this, and may apply again."), rows=3, dir="auto") }}
    {% endcall %}
    <p class="secondary fill">
      {{ _("Flag a field or photo to ask for a change.") if is_in_review else _("Waiting for the applicant's changes.") }}
    </p>
    {% if is_in_review %}
      <button class="button button-primary request-changes" form="flags">{{ _("Request changes") }}</button>
      {% call forms.render_confirmed_action(
        "approve",
        _("Approve"),
        _("Approve this application?"),
        url_for(".approve_application", application_id=application.id),
        tone="brand",
        is_open=expiry_form.errors
      ) %}
        {{ version_input }}
        <p>{{ _("These details replace the ones on record.") if application.update_kind else _("The applicant can then go online and take rides.") }}</p>
        {% if application.licence_number %}
          <div class="review-photo">
            <img src="{{ url_for('.show_photo', application_id=application.id, kind='licence') }}" alt="" loading="lazy">
          </div>
          {{ forms.render_field(expiry_form.licence_expires_on, _("The driver cannot go online after this day.")) }}
        {% endif %}
      {% endcall %}
    {% endif %}
  </div>
{% endif %}
