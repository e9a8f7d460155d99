{% from "pages/macros.html" import render_confirmation -%}

{# The form is outside the panel, so that an update keeps what the customer has typed. -#}
<form id="acceptance-form" class="contents stack" data-views="fee"{{ " hidden" if order.state != DeliveryState.AWAITING_ACCEPTANCE }}>
  <label class="field">
    <span class="field-label">{{ _("Building and floor (optional)") }}</span>
    <textarea id="building-note" class="input" rows="1" maxlength="{{ max_note_length }}"
      placeholder="{{ _('Haddad building, 3rd floor') }}">{{ order.building_note }}</textarea>
  </label>
  <div class="button-row sticky-actions">
    <button class="button" type="button" data-command="decline">{{ _("Decline") }}</button>
    <button id="accept" class="button button-primary">{{ _("Accept") }}</button>
  </div>
</form>

{{ render_confirmation("decline", _("Decline this delivery?"), _("We'll tell the store, and no driver will come."), _("Decline")) }}
{{ render_confirmation("cancel", _("Cancel this delivery?"), _("We'll tell the store, and no driver will come."), _("Cancel delivery")) }}
