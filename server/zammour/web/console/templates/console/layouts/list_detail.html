{# A paged list beside a detail pane. A page sets `list_path`, and the view passes `page`. #}
{% extends "console/layouts/navigation.html" %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/lists.html" as lists %}

{% block main %}
  <main class="list-detail">
    <div class="list-pane">
      <div class="list-header stack">
        <div class="row spread">
          <h1>{{ self.title() }}</h1>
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
      {{ display.render_notices() }}
      {% block detail %}{% endblock %}
    </section>
  </main>
{% endblock %}
