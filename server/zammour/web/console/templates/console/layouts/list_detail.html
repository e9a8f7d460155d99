{# A paged list beside a detail pane. The `list_item` block renders each `item` of `page`. #}
{% extends "console/layouts/navigation.html" %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/lists.html" as lists %}
{% from "macros.html" import render_icon %}

{% set list_path = "/console/" ~ section %}

{% block main %}
  <main class="list-detail">
    <div class="list-pane">
      <div class="list-header stack">
        <div class="row spread">
          <h1>{{ labels.SECTIONS[section] }}</h1>
          {% block list_action %}{% endblock %}
        </div>
        {% block list_filter %}{% endblock %}
      </div>
      <div class="list-body">
        {% if page.items %}
          <ul>
            {% for item in page.items %}{% block list_item scoped %}{% endblock %}{% endfor %}
          </ul>
        {% else %}
          <p class="list-empty secondary">{{ _("This list is empty.") }}</p>
        {% endif %}
        {{ lists.render_pager(list_path, page) }}
      </div>
    </div>
    <section class="detail-pane" aria-label="{{ _('Details') }}">
      {{ display.render_flashed_messages() }}
      <p class="notice tone-warning" id="restored-input-notice" hidden>
        {{ render_icon("alert-circle") }}{{ _("We kept what you typed. It is not saved yet.") }}
      </p>
      {% block detail %}{% endblock %}
    </section>
  </main>
{% endblock %}
