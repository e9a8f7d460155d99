{# What is on record for `driver`, who sent `application`. #}
{% import "console/macros/display.html" as display %}
{% import "console/macros/forms.html" as forms %}

<div class="card stack">
  <div class="row wrap">
    {% if application.update_kind and identity_application %}
      {% set selfie_url = url_for(".show_photo", application_id=identity_application.id, kind="selfie") %}
      <a href="{{ selfie_url }}" target="_blank" title="{{ _('Open full size') }}">
        <img class="reference-photo" src="{{ selfie_url }}" alt="{{ _('Approved selfie') }}">
      </a>
    {% endif %}
    <div class="fill">
      <h3 class="heading">{{ _("On record now") }}</h3>
      <p><bdi class="plate" dir="ltr">{{ driver.plate }}</bdi> {{ labels.VEHICLE_COLOURS[driver.vehicle_colour] }}</p>
      <p class="secondary">
        {{ _("Driving licence") }} <bdi dir="ltr">{{ driver.licence_number or "" }}</bdi> ·
        {% if driver.licence_expires_on %}
          {{ _("Valid until") }} <bdi class="unbroken" dir="ltr">{{ driver.licence_expires_on }}</bdi>
          {{ display.render_badge("danger", _("Licence expired")) if driver.has_expired_licence }}
        {% else %}
          {{ _("No expiry date recorded") }}
        {% endif %}
      </p>
      {% if application.update_kind and identity_application %}
        <a href="{{ url_for('.show_applications', application_id=identity_application.id, state='approved', cursor=none) }}">
          {{- _("Original application") }} · <bdi>{{ identity_application.full_name }}</bdi>
        </a>
      {% endif %}
    </div>
    {% if application.state == ApplicationState.APPROVED and not is_own %}
      {% call forms.render_confirmed_action(
        "licence-expiry",
        _("Set expiry date"),
        _("When does this licence expire?"),
        url_for(".record_licence_expiry", application_id=application.id),
        tone="neutral",
        is_open=expiry_form.errors
      ) %}
        {{ forms.render_field(expiry_form.licence_expires_on, _("The driver cannot go online after this day.")) }}
      {% endcall %}
      {% if driver.needs_reactivation %}
        {% call forms.render_confirmed_action(
          "reactivate",
          _("Approve return"),
          _("Let this driver go online again?"),
          url_for(".reactivate_driver", application_id=application.id),
          tone="brand"
        ) %}
          <p>{{ _("Meet them first, or ask them to send a selfie from the app.") }}</p>
        {% endcall %}
      {% endif %}
    {% endif %}
  </div>
  {% if driver.needs_reactivation %}
    {{ display.render_notice("warning", _("This driver was away for a long time, and the number may have a new owner. Check that it is the same person.")) }}
  {% endif %}
</div>
