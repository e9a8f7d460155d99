{% for entry in ledger_page.items %}
  <div class="row">
    <div class="fill">
      <p>
        {% if entry.reason == PointsReason.RIDE %}
          <a href="{{ url_for('console.rides.show_ride', ride_id=entry.ref_id) }}">{{ labels.POINTS_REASONS[entry.reason] }}</a>
        {% else %}
          {{ labels.POINTS_REASONS[entry.reason] }}
        {% endif %}
        {% if entry.subject %}· <bdi>{{ entry.subject[locale] }}</bdi>{% endif %}
      </p>
      <p class="secondary">{{ entry.created_at | format_datetime }}</p>
    </div>
    <strong class="{{ 'points-credit' if entry.delta > 0 }}" dir="ltr">{{ "+" if entry.delta > 0 else "−" }}{{ entry.delta | abs | format_number }}</strong>
  </div>
{% else %}
  <p class="secondary">{{ _("No points earned or spent yet.") }}</p>
{% endfor %}
