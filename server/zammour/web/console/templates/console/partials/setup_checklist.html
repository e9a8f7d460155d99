{% import "console/macros/lists.html" as lists %}

{% set settings_url = url_for("console.settings.show_settings") %}

<section class="card stack">
  <div class="row spread">
    <h2 class="heading">{{ _("Get ready for the first ride") }}</h2>
    <span class="secondary unbroken">{{ _("%(done)s of %(total)s done", done=setup_steps.values() | sum, total=setup_steps | length) }}</span>
  </div>
  <ul class="link-list">
    {% for step, url, title, caption in [
      ("rate", settings_url, _("Check the tariff and set the dollar rate"), _("Riders see both before they book.")),
      ("phones", settings_url ~ "#phones", _("Add the support and on-call phones"), _("How users reach you, and who hears of an emergency.")),
      ("driver", url_for("console.applications.show_applications"), _("Approve a driver"), _("Drivers apply in the app.")),
      ("store", url_for("console.stores.create_store"), _("Add a store"), _("A store sends orders with drivers, and can hand over gifts.")),
      ("gift", url_for("console.gifts.create_gift"), _("Add a gift"), _("Riders spend their points on gifts.")),
    ] %}
      {% if setup_steps[step] %}
        {{ lists.render_link_item(url, "checkmark-circle", "success", title, _("Done")) }}
      {% else %}
        {{ lists.render_link_item(url, "arrow-forward", "brand", title, caption) }}
      {% endif %}
    {% endfor %}
  </ul>
</section>
