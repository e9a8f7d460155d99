{# Links `application` to `duplicate_accounts` and `earlier_rejections`. #}
{% import "console/macros/display.html" as display %}

{% for field, users in duplicate_accounts.items() if users %}
  {% set message %}
    {{ _("This plate is also on another account:") if field == "plate" else _("This licence is also on another account:") }}
    {% for user in users %}
      {{ display.render_user_link(user) }}{{ " · " if not loop.last }}
    {% endfor %}
  {% endset %}
  {{ display.render_notice("danger" if users | selectattr("suspended_at") | list else "warning", message) }}
{% endfor %}

{% if earlier_rejections %}
  {% set message %}
    {{ _("This person was rejected before:") }}
    {% for rejection in earlier_rejections %}
      <br>
      <a href="{{ url_for('.show_applications', application_id=rejection.id, state='rejected', cursor=none) }}">
        {{- rejection.reviewed_at | format_datetime("d MMM y") -}}
      </a>
      · <bdi>{{ rejection.rejection_note | isolate_phone_numbers }}</bdi>
    {% endfor %}
  {% endset %}
  {{ display.render_notice("warning", message) }}
{% endif %}
