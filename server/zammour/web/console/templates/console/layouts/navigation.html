{# The side navigation, beside a page's `main` block. #}
{% extends "console/layouts/root.html" %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/forms.html" as forms %}
{% from "macros.html" import render_brand, render_language_toggle %}

{% block title %}{{ labels.SECTIONS[section] }}{% endblock %}

{% block body %}
  <div class="shell" data-page-path="{{ page_path }}">
    <header class="sidebar">
      {{ render_brand() }}
      <nav aria-label="{{ _('Reviewer console') }}" {{ "data-urgent" if pending_counts["urgentTickets"] }}>
        {% for name, label in labels.SECTIONS.items() %}
          <a class="sidebar-link" href="/console/{{ name }}"{% if name == section %} aria-current="true"{% endif %}>
            <span class="icon-tile tone-brand"><span class="icon icon-{{ name }}"></span></span>
            <span class="fill">{{ label }}</span>
            {% if name in pending_counts %}
              <span class="badge count" data-count="{{ name }}">{{ pending_counts[name] or "" }}</span>
            {% endif %}
          </a>
        {% endfor %}
      </nav>
      <div class="sidebar-footer">
        {{ render_language_toggle(page_path) }}
        {% call forms.render_form(url_for("console.sign_in.sign_out"), class="row") %}
          {{ display.render_avatar(reviewer.name) }}
          <div class="fill">
            <p><strong><bdi>{{ reviewer | format_user_name }}</bdi></strong></p>
            <button class="link-button">{{ _("Sign out") }}</button>
          </div>
        {% endcall %}
      </div>
    </header>
    {% block main %}{% endblock %}
  </div>
{% endblock %}
