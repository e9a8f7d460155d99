{# The sidebar, which is a drawer on a narrow screen, beside a page. A page defines `content`, and
   `page_actions` for the controls beside its title. One without a title, such as a map, replaces `main`. #}
{% extends "console/layouts/root.html" %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/forms.html" as forms %}
{% from "macros.html" import render_brand, render_icon, render_language_toggle %}

{% block title %}{{ labels.SECTIONS[section] }}{% endblock %}

{% block body %}
  <div class="shell" data-page-path="{{ page_path }}">
    <header class="top-bar">
      <button class="button icon-button menu-button" popovertarget="sidebar" aria-label="{{ _('Menu') }}">{{ render_icon("menu") }}</button>
      {{ render_brand() }}
      <button class="button icon-button tone-warning" aria-label="{{ _('Turn on alert sound') }}" data-enable-sound hidden>{{ render_icon("volume-mute") }}</button>
    </header>
    {% include "console/partials/alert_banner.html" %}
    <aside class="sidebar" id="sidebar" popover>
      {{ render_brand() }}
      <nav aria-label="{{ _('Reviewer console') }}" {{ "data-urgent" if pending_counts["urgentTickets"] }}>
        {% for heading, sections in labels.SECTION_GROUPS %}
          <p class="sidebar-heading">{{ heading }}</p>
          {% for name, label in sections.items() %}
            <a class="sidebar-link" href="/console/{{ name }}"{% if name == section %} aria-current="true"{% endif %}>
              {{ render_icon(name) }}
              <span class="fill">{{ label }}</span>
              {% if name in pending_counts %}
                <span class="badge count tone-danger" data-count="{{ name }}">{{ pending_counts[name] or "" }}</span>
              {% endif %}
            </a>
          {% endfor %}
        {% endfor %}
      </nav>
      <div class="sidebar-footer">
        <button class="language-toggle tone-warning" data-enable-sound hidden>{{ render_icon("volume-mute") }}{{ _("Turn on alert sound") }}</button>
        {{ render_language_toggle(page_path) }}
        {% call forms.render_form(url_for("console.sign_in.sign_out"), class="row") %}
          {{ display.render_avatar(reviewer.name) }}
          <div class="fill">
            <p><strong><bdi>{{ reviewer | format_user_name }}</bdi></strong></p>
            <button class="link-button">{{ _("Sign out") }}</button>
          </div>
        {% endcall %}
      </div>
    </aside>
    {% block main %}
      <main class="page stack">
        <div class="page-header">
          {% block back_link %}{% endblock %}
          <h1>{% block heading %}{{ labels.SECTIONS[section] }}{% endblock %}</h1>
          <div class="page-actions">{% block page_actions %}{% endblock %}</div>
        </div>
        {{ display.render_flashed_messages() }}
        {{ display.render_notice("warning", _("We kept what you typed. It is not saved yet."), id="restored-input-notice", hidden="") }}
        {% block content %}{% endblock %}
      </main>
    {% endblock %}
  </div>
{% endblock %}
