{% import "console/macros/display.html" as display %}
{% from "macros.html" import render_icon %}

{% macro render_rating(rating) -%}
  <span class="rating">{{ render_icon("star") }}{{ rating }}</span>
{%- endmacro %}

{% macro render_status_badges(driver) -%}
  {% if driver.user.suspended_at %}
    {{ display.render_badge("danger", _("Suspended")) }}
  {% elif Role.DRIVER not in driver.user.roles %}
    {{ display.render_badge("neutral", _("Former driver")) }}
  {% elif driver.status != DriverStatus.OFFLINE %}
    {{ display.render_badge("brand", _("On a job")) if driver.status == DriverStatus.BUSY else display.render_badge("success", _("Online")) }}
  {% endif %}
  {{ display.render_badge("warning", _("Licence expired")) if driver.has_expired_licence }}
{%- endmacro %}
