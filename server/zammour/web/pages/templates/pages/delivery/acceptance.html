{% from "macros.html" import render_icon -%}

{# The form is outside the panel, so that an update keeps what the customer has typed. -#}
<form id="acceptance-form" class="contents stack" data-views="fee"{{ " hidden" if order.state != "awaiting_acceptance" }}>
  <label class="field">
    <span class="field-label">{{ _("Building and floor (optional)") }}</span>
    <textarea id="building-note" class="input" rows="1" maxlength="{{ max_note_length }}"
      placeholder="{{ _('Haddad building, 3rd floor') }}">{{ order.building_note }}</textarea>
  </label>
  <div class="button-row sticky-actions">
    <button class="button" type="button" data-decline>{{ _("Decline") }}</button>
    <button id="accept" class="button button-primary">{{ _("Accept") }}</button>
  </div>
</form>

<dialog id="decline-dialog" class="dialog" aria-labelledby="decline-heading">
  <form class="stack" method="dialog">
    <span class="dialog-icon tone-danger">{{ render_icon("close-circle") }}</span>
    <h2 id="decline-heading">{{ _("Decline this delivery?") }}</h2>
    <p class="secondary">{{ _("We'll tell the store, and no driver will come.") }}</p>
    <div class="dialog-actions">
      <button class="button">{{ _("Back") }}</button>
      <button class="button button-danger" value="decline">{{ _("Decline") }}</button>
    </div>
  </form>
</dialog>
