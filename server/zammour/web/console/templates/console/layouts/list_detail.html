{# A paged list beside a detail pane. A page defines that pane's `detail` block and `selected_item`. #}
{% extends "console/layouts/navigation.html" %}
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
          {{ lists.render_items(list_path, page.items | build_list_items(section), selected_item and selected_item.id) }}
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
      {{ self.detail() }}
    </section>
  </main>
{% endblock %}
