<table class="table">
  <thead>
    <tr>
      <th>{{ _("Sample fares, LBP") }}</th>
      <th class="numeric">{{ _("Now") }}</th>
      <th class="numeric">{{ _("After saving") }}</th>
    </tr>
  </thead>
  <tbody>
    {% for distance_meters, current_lbp, new_lbp in samples %}
      <tr>
        <td>{{ distance_meters | format_distance }}</td>
        <td class="numeric">{{ current_lbp | format_number }}</td>
        <td class="numeric {{ 'changed-fare' if new_lbp != current_lbp }}">{{ "–" if new_lbp is none else new_lbp | format_number }}</td>
      </tr>
    {% endfor %}
  </tbody>
</table>
