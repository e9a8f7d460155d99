{# A filtered table of jobs. A page defines `headings`, `cells` for each `job` of `page`, and `empty_state`. #}
{% extends "console/layouts/navigation.html" %}
{% import "console/macros/display.html" as display %}
{% import "console/macros/forms.html" as forms %}
{% import "console/macros/lists.html" as lists %}
{% from "macros.html" import render_icon %}

{% block page_actions %}
  {{ lists.render_parameter_tabs(_("Status"), "state", labels.JOB_FILTERS, filter_form.state.data or "all") }}
{% endblock %}

{% block content %}
  <form class="filters" role="search" action="{{ page_path }}">
    {{ lists.render_hidden_fields(filter_form) }}
    {{ forms.render_field(filter_form.query) }}
    {{ forms.render_field(filter_form.first_day) }}
    {{ forms.render_field(filter_form.last_day) }}
    <button class="button">{{ render_icon("search") }}{{ _("Search") }}</button>
    {% if page.items %}
      <a class="button" href="{{ page_path }}/export.csv{{ build_query_string(cursor=none) }}">{{ render_icon("download") }}{{ _("Export CSV") }}</a>
    {% endif %}
  </form>
  {% if page.items %}
    {% call display.render_table() %}
      <thead>
        <tr>{% block headings %}{% endblock %}</tr>
      </thead>
      <tbody>
        {% for job in page.items %}<tr>{% block cells scoped %}{% endblock %}</tr>{% endfor %}
      </tbody>
    {% endcall %}
  {% elif build_query_string(lang=none, cursor=none) %}
    {{ display.render_empty_state("search", _("Nothing matches"), _("Try other dates, another status or a shorter search.")) }}
  {% else %}
    {% block empty_state %}{% endblock %}
  {% endif %}
  {{ lists.render_pager(page_path, page) }}
{% endblock %}
