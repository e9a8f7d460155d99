{% import "console/macros/display.html" as display %}
{% import "console/macros/forms.html" as forms %}
{% from "macros.html" import render_icon %}

<h2 class="title">{{ gift.name[locale] if gift else _("New gift") }}</h2>
{% if gift and gift.is_listed and not gift.pickup_stores %}
  {{ display.render_notice("warning", _("The app does not show this gift, because it has no pickup store.")) }}
{% endif %}
{% set picture_url = gift and gift.picture_url %}
{% set form_url = url_for(".update_gift", gift_id=gift.id) if gift else url_for(".create_gift") %}
{% call forms.render_form(form_url, class="card stack", enctype="multipart/form-data", warns_unsaved=true) %}
  {{ form.claimed_count() }}
  {{ form.checksum(value=checksum) if gift }}
  <div class="columns">
    {{ forms.render_field(form.name_en, dir="ltr", lang="en") }}
    {{ forms.render_field(form.name_ar, dir="rtl", lang="ar") }}
    {{ forms.render_field(form.cost_points) }}
    {{ forms.render_field(form.stock, _("Leave out the items that are already reserved.")) }}
  </div>

  <div class="row">
    <span class="icon-tile gift-picture tone-neutral" id="picture-preview">
      {% if picture_url %}<img src="{{ picture_url }}" alt="">{% else %}{{ render_icon(form.icon.data) }}{% endif %}
    </span>
    <div class="field">
      <div class="row wrap">
        <label class="chip">
          {{ form.picture(accept="image/jpeg,image/png,image/webp", data_size_error=_("This picture is too large. Choose a smaller one.")) }}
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
      {% for option in form.icon %}
        <label class="chip">{{ option() }}{{ render_icon(option.data) }}{{ option.label.text }}</label>
      {% endfor %}
    </div>
    {{ forms.render_error(form.icon) }}
  </fieldset>

  <fieldset class="field">
    <legend class="field-label">{{ form.store_ids.label.text }}</legend>
    <div class="checkboxes">
      {% for option in form.store_ids %}
        <label class="checkbox">{{ option() }}<bdi>{{ option.label.text }}</bdi></label>
      {% else %}
        <a href="{{ url_for('console.stores.show_stores') }}">{{ _("Turn on gift pickup for a store first.") }}</a>
      {% endfor %}
    </div>
    {{ forms.render_error(form.store_ids) }}
  </fieldset>

  <div class="row wrap spread divided">
    {{ forms.render_checkbox(form.is_listed, _("Hiding a gift keeps its reservations.")) }}
    <button class="button button-primary">{{ _("Save changes") if gift else _("Add gift") }}</button>
  </div>
{% endcall %}
