{% import "console/macros/forms.html" as forms %}

{% macro render_points(points) %}{{ ngettext("%(num)s point", "%(num)s points", points) }}{% endmacro %}

{# With `user_id`, either action returns to that user's page. #}
{% macro render_hold_actions(award, user_id=none) %}
  {% set suffix = "-" ~ award.id if user_id else "" %}
  {% call forms.render_confirmed_action(
    "release-points" ~ suffix, _("Release points"), _("Release these points?"),
    url_for("console.holds.resolve_hold", award_id=award.id, outcome="release", user_id=user_id), tone="neutral" if user_id else "brand"
  ) %}
    <p>{{ _("They are added to the balance now.") }}</p>
  {% endcall %}
  {% call forms.render_confirmed_action(
    "drop-points" ~ suffix, _("Drop points"), _("Drop these points?"),
    url_for("console.holds.resolve_hold", award_id=award.id, outcome="drop", user_id=user_id)
  ) %}
    <p>{{ _("They are never added. The fare does not change.") }}</p>
  {% endcall %}
{% endmacro %}
