{# The side navigation. A page sets `page_path`, the path that shows it in answer to a GET. #}
{% extends "console/layouts/root.html" %}
{% from "macros.html" import render_brand, render_icon, render_language_toggle %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/forms.html" as forms %}

{% block body %}
  <div class="shell">
    <header class="sidebar">
      {{ render_brand() }}
      <nav aria-label="{{ _('Reviewer console') }}">
        {% for section, view_name, icon, label in [
          ("applications", "show_applications", "id-card", _("Applications")),
          ("tickets", "show_tickets", "chatbubbles", _("Tickets")),
          ("rides", "show_rides", "navigate", _("Active rides")),
          ("stores", "show_stores", "storefront", _("Stores")),
          ("gifts", "show_gifts", "gift", _("Gifts")),
          ("users", "show_users", "people", _("Users")),
          ("audit", "show_audit_log", "time", _("Audit log")),
        ] %}
          <a
            class="sidebar-link"
            href="{{ url_for('console.' ~ section ~ '.' ~ view_name) }}"
            aria-current="{{ (request.blueprint == 'console.' ~ section) | lower }}"
          >
            <span class="icon-tile tone-brand">{{ render_icon(icon) }}</span>
            <span class="fill">{{ label }}</span>
            {% if pending_counts[section] %}
              <span class="badge count">{{ pending_counts[section] | format_number }}</span>
            {% endif %}
          </a>
        {% endfor %}
      </nav>
      <div class="sidebar-footer">
        {{ render_language_toggle(page_path) }}
        <form class="row" method="post" action="{{ url_for('console.sign_in.sign_out') }}">
          {{ forms.render_csrf_token() }}
          {{ display.render_avatar(g.reviewer.name) }}
          <div class="fill">
            <p><strong>{{ display.render_user_name(g.reviewer) }}</strong></p>
            <button class="link-button">{{ _("Sign out") }}</button>
          </div>
        </form>
      </div>
    </header>
    {% block main %}{% endblock %}
  </div>
{% endblock %}
