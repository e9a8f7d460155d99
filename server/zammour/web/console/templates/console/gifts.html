{% extends "console/layouts/list_detail.html" %}
{% from "macros.html" import render_icon %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/forms.html" as forms %}
{% import "console/macros/lists.html" as lists %}
{% set list_path = url_for(".show_gifts") %}
{% set page_path = url_for(".show_gifts", gift_id=gift.id) if gift else request.path %}

{% macro render_picture(gift) %}
  {% if gift.picture_url %}
    <img src="{{ gift.picture_url }}" alt="" loading="lazy">
  {% else %}
    {{ render_icon(gift.icon or "gift") }}
  {% endif %}
{% endmacro %}

{% block title %}{{ _("Gifts") }}{% endblock %}

{% block head %}
  {{ super() }}
  {% if form %}<script type="module" src="{{ url_for('static', filename='console/gift-picture.js') }}"></script>{% endif %}
{% endblock %}

{% block list_action %}
  <a class="button button-primary" href="{{ url_for('.create_gift') }}">{{ render_icon("add") }}{{ _("New gift") }}</a>
{% endblock %}

{% block list_item %}
  {% set tile %}<span class="icon-tile tone-brand">{{ render_picture(item) }}</span>{% endset %}
  {% set badge %}
    {% if not item.is_listed %}
      <span class="badge tone-neutral">{{ _("Hidden") }}</span>
    {% elif not item.stock %}
      <span class="badge tone-warning">{{ _("None left") }}</span>
    {% endif %}
  {% endset %}
  {% call lists.render_list_item(
    url_for(".show_gifts", gift_id=item.id), item == gift, tile, item.name[get_request_locale()], badge
  ) %}
    <span class="secondary">
      {{ ngettext("%(points)s point", "%(points)s points", item.cost_points, points=item.cost_points | format_number) }} ·
      {{ _("Stock: %(stock)s", stock=item.stock | format_number) }}
    </span>
  {% endcall %}
{% endblock %}

{% block detail %}
  {% if form %}
    <h2 class="title">{{ gift.name[get_request_locale()] if gift else _("New gift") }}</h2>
    <form class="card stack" method="post" action="{{ page_path }}" enctype="multipart/form-data" data-warn-unsaved>
      {{ forms.render_csrf_token() }}{{ form.shown_stock() }}
      <div class="columns">
        {{ forms.render_field(form.name_en, dir="ltr", lang="en") }}
        {{ forms.render_field(form.name_ar, dir="rtl", lang="ar") }}
        {{ forms.render_field(form.cost_points) }}
        {{ forms.render_field(form.stock, _("Leave out the items that are already reserved.")) }}
      </div>

      <div class="row">
        <span class="icon-tile gift-picture tone-brand" id="picture-preview">{{ render_picture(gift) }}</span>
        <div class="field">
          <div>
            <label class="chip">
              {{ form.picture(
                accept="image/jpeg,image/png,image/webp",
                data_size_error=_("This picture is too large. Choose a smaller one.")
              ) }}
              {{- render_icon("add") }}{{ _("Choose a picture") }}
            </label>
          </div>
          {{ forms.render_error(form.picture) }}
          <p class="secondary">
            {{ _("Choose the picture again.") if request.files.picture else _("Optional. JPEG, PNG or WebP, up to 10 MB.") }}
          </p>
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
            {{ forms.render_checkbox(option) }}
          {% else %}
            <a href="{{ url_for('console.stores.show_stores') }}">{{ _("Turn on gift pickup for a store first.") }}</a>
          {% endfor %}
        </div>
        {{ forms.render_error(form.store_ids) }}
      </fieldset>

      <div class="row spread form-footer">
        {{ forms.render_checkbox(form.is_listed, _("Hiding a gift keeps its reservations.")) }}
        <button class="button button-primary">{{ _("Save changes") if gift else _("Add gift") }}</button>
      </div>
    </form>
  {% else %}
    {{ display.render_empty_state(_("No gifts yet"), _("Members reserve gifts with their points, and collect them at a store.")) }}
  {% endif %}
{% endblock %}
