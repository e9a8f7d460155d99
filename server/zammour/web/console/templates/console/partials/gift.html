<h2 class="title">{{ gift.name[locale] if gift else _("New gift") }}</h2>
{% if gift and gift.is_listed and not gift.store_ids %}
  {{ display.render_notice("warning", _("The app does not show this gift, because it has no pickup store.")) }}
{% endif %}
{% set form_url = url_for(".update_gift", gift_id=gift.id) if gift else url_for(".create_gift") %}
<form class="card stack" method="post" action="{{ form_url }}" enctype="multipart/form-data" data-warn-unsaved>
  {{ forms.render_csrf_token() }}
  <input type="hidden" name="shown_stock" value="{{ form.shown_stock.data }}">
  {% if checksum %}<input type="hidden" name="checksum" value="{{ checksum }}">{% endif %}
  <div class="columns">
    {{ forms.render_field(form.name_en, dir="ltr", lang="en") }}
    {{ forms.render_field(form.name_ar, dir="rtl", lang="ar") }}
    {{ forms.render_field(form.cost_points) }}
    {{ forms.render_field(form.stock, _("Leave out the items that are already reserved.")) }}
  </div>

  <div class="row">
    <span class="icon-tile gift-picture tone-brand" id="picture-preview">
      {% if picture_url %}<img src="{{ picture_url }}" alt="">{% else %}{{ render_icon(form.icon.data) }}{% endif %}
    </span>
    <div class="field">
      <div class="row">
        <label class="chip">
          <input
            type="file"
            id="picture"
            name="picture"
            accept="image/jpeg,image/png,image/webp"
            data-size-error="{{ _('This picture is too large. Choose a smaller one.') }}"
            {{ form.picture.render_kw | xmlattr }}
          >
          {{- render_icon("add") }}{{ _("Choose a picture") }}
        </label>
        {% if picture_url %}{{ forms.render_checkbox(form.removes_picture) }}{% endif %}
      </div>
      {{ forms.render_error(form.picture) }}
      {% if request.files.get("picture") and not form.picture.errors %}
        <p class="field-error">{{ _("Choose the picture again.") }}</p>
      {% endif %}
      <p class="secondary">{{ _("Optional. JPEG, PNG or WebP, up to 10 MB.") }}</p>
    </div>
  </div>

  <fieldset class="field">
    <legend class="field-label">
      {{ form.icon.label.text }} <span class="secondary">· {{ _("Shown when the gift has no picture.") }}</span>
    </legend>
    <div class="chips">
      {% for icon, label in labels.GIFT_ICONS.items() %}
        <label class="chip">
          <input type="radio" name="icon" value="{{ icon }}"{% if icon == form.icon.data %} checked{% endif %}>
          <span class="icon icon-{{ icon }}"></span>{{ label }}
        </label>
      {% endfor %}
    </div>
    {{ forms.render_error(form.icon) }}
  </fieldset>

  <fieldset class="field">
    <legend class="field-label">{{ form.store_ids.label.text }}</legend>
    <div class="checkboxes">
      {% set chosen_ids = form.store_ids.data or [] %}
      {% for store in form.store_ids.choices %}
        <label class="checkbox">
          <input type="checkbox" name="store_ids" value="{{ store.value }}"{% if store.value in chosen_ids %} checked{% endif %}>
          <bdi>{{ store.label }}</bdi>
        </label>
      {% else %}
        <a href="/console/stores">{{ _("Turn on gift pickup for a store first.") }}</a>
      {% endfor %}
    </div>
    {{ forms.render_error(form.store_ids) }}
  </fieldset>

  <div class="row spread divided">
    {{ forms.render_checkbox(form.is_listed, _("Hiding a gift keeps its reservations.")) }}
    <button class="button button-primary">{{ _("Save changes") if gift else _("Add gift") }}</button>
  </div>
</form>
