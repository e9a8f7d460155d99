{# static/console/alert-banner.js fills these in and shows them. #}
{% import "console/macros/forms.html" as forms %}
{% from "macros.html" import render_icon %}

<div class="alert-bar" aria-live="assertive">
  {% call forms.render_form("", class="alert-banner row", id="alert-banner", hidden="") %}
    {{ render_icon("shield") }}
    <p class="fill"><strong></strong> <span aria-live="off"></span></p>
    <button class="button">{{ _("I'm on it") }}</button>
  {% endcall %}
  <p class="alert-outage tone-warning" id="alert-outage" hidden>{{ _("Safety alerts are not reaching this page. Check the connection, and reload.") }}</p>
</div>
