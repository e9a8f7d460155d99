{% extends "console/layouts/navigation.html" %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/forms.html" as forms %}

{# The caller receives the form of `group`, and gives its fields. #}
{% macro render_group(group, title, description) %}
  {% set content = caller(forms_by_group[group]) %}
  {% call forms.render_form(url_for(".save_settings", group=group), class="card stack", warns_unsaved=true, id=group) %}
    {{ forms_by_group[group].checksum(id=false, value=checksums[group]) }}
    <div>
      <h2 class="heading">{{ title }}</h2>
      <p class="secondary">{{ description }}</p>
    </div>
    {{ content }}
    <div class="row end"><button class="button">{{ _("Save changes") }}</button></div>
  {% endcall %}
{% endmacro %}

{% block head %}
  {{ super() }}
  <script type="module" src="{{ url_for('static', filename='console/sample-fares.js') }}"></script>
{% endblock %}

{% block content %}
  {{ display.render_notice("warning", _("New bookings are paused.")) if settings.pause_message }}
  <div class="panels">
    <div class="stack">
      {% call(form) render_group("tariff", _("Tariff"), _("For fares and delivery fees. A job that is already priced keeps its price.")) %}
        <div class="field-pair">
          {% for field in form if field.name in form.setting_names %}{{ forms.render_field(field) }}{% endfor %}
        </div>
        <div class="sample-fares" id="sample-fares" data-url="{{ url_for('.show_sample_fares') }}">
          {% include "console/partials/sample_fares.html" %}
        </div>
      {% endcall %}
    </div>
    <div class="stack">
      {% call(form) render_group("rate", _("Dollar rate"), _("Fares also show their value in dollars. A job keeps the rate that it was priced at.")) %}
        {{ forms.render_field(form.lbp_per_usd, _("Leave it empty to show no dollars.")) }}
      {% endcall %}
      {% call(form) render_group("pause", _("Bookings"), _("While bookings are paused, riders and stores see your message.")) %}
        {{ forms.render_checkbox(form.is_paused, _("Rides and orders that already exist continue."), role="switch") }}
        {{ forms.render_field(form.message_en, rows=2, dir="ltr", lang="en") }}
        {{ forms.render_field(form.message_ar, rows=2, dir="rtl", lang="ar") }}
      {% endcall %}
      {% call(form) render_group("phones", _("Phones"), _("How users reach you, and who hears of an emergency.")) %}
        {{ forms.render_field(form.support_phone, _("Users call it from Help."), dir="ltr", inputmode="tel") }}
        {{ forms.render_field(form.on_call_phones, _("One mobile number a line. They get a text when nobody takes a safety alert."), rows=3, data_phone_number=true) }}
      {% endcall %}
    </div>
  </div>
{% endblock %}
