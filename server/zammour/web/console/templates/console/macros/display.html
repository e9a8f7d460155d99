{% from "macros.html" import render_icon %}

{% set TONES_BY_STATE = {
  "needs_changes": "warning",
  "approved": "success",
  "completed": "success",
  "delivered": "success",
  "released": "success",
  "collected": "success",
  "declined": "neutral",
  "dropped": "neutral",
  "rejected": "danger",
  "cancelled": "neutral",
  "closed": "neutral",
  "expired": "neutral",
} %}

{# Keyword arguments become attributes. #}
{% macro render_notice(tone, message) -%}
  <p class="notice tone-{{ tone }}"{{ kwargs | xmlattr }}>
    {{- render_icon("checkmark-circle" if tone == "success" else "alert-circle") }}<span dir="auto">{{ message -}}
  </span></p>
{%- endmacro %}

{% macro render_flashed_messages() -%}
  {% for category, message in get_flashed_messages(with_categories=true) | unique %}
    {{ render_notice("danger", message, role="alert") if category == "error" else render_notice("success", message, role="status") }}
  {% endfor %}
{%- endmacro %}

{% macro render_badge(tone, text) -%}
  <span class="badge tone-{{ tone }}">{{ text }}</span>
{%- endmacro %}

{% macro render_state_badge(state, labels_by_state) -%}
  {{ render_badge(TONES_BY_STATE.get(state, "brand"), labels_by_state[state]) }}
{%- endmacro %}

{% macro render_avatar(name) -%}
  <span class="avatar tone-neutral" aria-hidden="true">{{ name | get_initial or render_icon("person") }}</span>
{%- endmacro %}

{% macro render_phone(phone) -%}
  <bdi class="unbroken" dir="ltr">{{ phone | format_phone }}</bdi>
{%- endmacro %}

{% macro render_suspension_badge(user) -%}
  {% if user.suspended_at %} {{ render_badge("danger", _("Suspended")) }}{% endif %}
{%- endmacro %}

{% macro render_user_name(user) -%}
  <bdi>{{ user | format_user_name }}</bdi>{{ render_suspension_badge(user) }}
{%- endmacro %}

{% macro render_user_link(user) -%}
  <a href="{{ url_for('console.users.show_users', user_id=user.id) }}"><bdi>{{ user | format_user_name }}</bdi></a>{{ render_suspension_badge(user) }}
{%- endmacro %}

{# The line below a name. An account without a name already shows its phone as the name. #}
{% macro render_user_caption(user) -%}
  {% if user.name %}<a class="phone-link" href="tel:{{ user.phone }}">{{ render_phone(user.phone) }}</a>
  {%- elif user.phone %}{{ _("Not registered yet") }}{% endif %}
{%- endmacro %}

{% macro render_person(user, role_label=none, photo_url=none) -%}
  <div class="row fill">
    {% if photo_url %}<img class="avatar" src="{{ photo_url }}" alt="">{% else %}{{ render_avatar(user.name) }}{% endif %}
    <div class="fill">
      <p><strong>{{ render_user_link(user) }}</strong></p>
      <p class="secondary">{% if role_label %}{{ role_label }} · {% endif %}{{ render_user_caption(user) }}</p>
    </div>
  </div>
{%- endmacro %}

{# Like render_person, with a button that calls `user`. #}
{% macro render_contact(user, role_label=none, photo_url=none) -%}
  <div class="row">
    {{ render_person(user, role_label, photo_url) }}
    {% if user.phone %}
      <a class="icon-tile tone-brand" href="tel:{{ user.phone }}" aria-label="{{ _('Call %(name)s', name=user | format_user_name) }}">{{ render_icon("call") }}</a>
    {% endif %}
  </div>
{%- endmacro %}

{# The heading of an item that `user` sent. The caller gives its badges. #}
{% macro render_item_header(title, user, note=none) -%}
  <div class="row wrap">
    <div class="fill">
      <h2 class="title"><bdi>{{ title }}</bdi></h2>
      {% if user.phone %}
        <p class="secondary">
          {{ render_user_caption(user) }} · {% if note %}{{ note }} · {% endif %}
          <a class="unbroken" href="{{ url_for('console.users.show_users', user_id=user.id) }}">{{ _("View account") }}</a>
        </p>
      {% endif %}
    </div>
    {{ render_suspension_badge(user) }}
    {{ caller() }}
  </div>
{%- endmacro %}

{# One figure, in a <dl class="stats">. The caller gives its value. #}
{% macro render_stat(label, caption=none) -%}
  <div class="card stat">
    <dt class="secondary">{{ label }}</dt>
    <dd class="title">{{ caller() }}</dd>
    {% if caption %}<dd class="secondary">{{ caption }}</dd>{% endif %}
  </div>
{%- endmacro %}

{# The caller gives the <thead> and <tbody>. A cell with a number takes the class "numeric".
   On a phone each row is a block, and a cell shows its `data-label`. #}
{% macro render_table(title=none) -%}
  <div class="card table-card" tabindex="0">
    <table class="table table-stacked">
      {% if title %}<caption class="heading">{{ title }}</caption>{% endif %}
      {{ caller() }}
    </table>
  </div>
{%- endmacro %}

{% macro render_artwork(name) -%}
  <img class="artwork" src="{{ url_for('static', filename='console/art/%s.svg' % name) }}" alt="" width="240" height="206">
{%- endmacro %}

{% macro render_empty_state(artwork_name, title, message) -%}
  <div class="card empty-state">
    {{ render_artwork(artwork_name) }}
    <h2>{{ title }}</h2>
    <p class="secondary">{{ message }}</p>
  </div>
{%- endmacro %}
