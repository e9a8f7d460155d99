{% extends "site/layout.html" %}
{% from "macros.html" import render_icon %}

{% macro render_debt(balance, items) -%}
  {% set order = balance.oldest_order %}
  {% set name = order.driver.user | format_user_name if balance.viewer_role == Role.STORE else order.store.name %}
  <p>{{ get_app_text("deletion.debts.%s" % balance.viewer_role, name=name, items=items) }}</p>
{%- endmacro %}

{% block title %}{{ get_app_text("deletion.confirmTitle") }}{% endblock %}
{% block language_toggle %}{% endblock %}

{% block content %}
  <h1>{{ self.title() }}</h1>
  <p class="lead">{{ get_app_text("deletion.introduction") }}</p>
  {% if error_code %}
    <p class="notice tone-danger" role="alert">{{ _("Finish or cancel your ride first.") if error_code == "active_ride" else _("Finish or cancel your open orders first.") }}</p>
  {% endif %}
  {% if balances.cash or balances.packages %}
    <div class="notice tone-warning">
      {{ render_icon("cash") }}
      <div>
        <strong>{{ get_app_text("deletion.debts.title") }}</strong>
        {% for balance in balances.cash %}{{ render_debt(balance, balance.goods.amount_lbp | format_money(balance.goods.amount_usd_cents)) }}{% endfor %}
        {% for balance in balances.packages %}
          {{ render_debt(balance, get_app_text("deletion.debts.packageCount", count=balance.orders | length)) }}
        {% endfor %}
        <p>{{ get_app_text("deletion.debts.advice") }}</p>
      </div>
    </div>
  {% endif %}
  {% if user.points_balance > 0 %}
    {% set points = ngettext("%(balance)s point", "%(balance)s points", user.points_balance, balance=user.points_balance | format_number) %}
    <p class="notice tone-warning">{{ render_icon("star") }}{{ get_app_text("deletion.balance", points=points) }}</p>
  {% endif %}
  {% include "site/deletion/consequences.html" %}
  <form class="form-card" method="post" action="{{ url_for('.confirm_deletion') }}">
    <input type="hidden" name="token" value="{{ token }}">
    <p><strong><bdi dir="ltr">{{ user.phone | format_phone }}</bdi></strong><br>{{ get_app_text("deletion.confirmMessage") }}</p>
    <button class="button button-danger">{{ get_app_text("deletion.confirm") }}</button>
    <a class="button" href="{{ url_for('site.show_home') }}">{{ _("Keep my account") }}</a>
  </form>
{% endblock %}
