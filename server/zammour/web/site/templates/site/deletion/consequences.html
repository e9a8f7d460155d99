{% from "site/macros.html" import render_topic %}

<ul>
  {% for name, icon_name, tone in [
    ("stores", "storefront", "danger"),
    ("erased", "trash", "danger"),
    ("rewards", "gift", "danger"),
    ("kept", "receipt", "neutral"),
    ("phone", "call", "neutral"),
  ] if name != "stores" or (user and Role.STORE in user.roles) %}
    {{ render_topic(icon_name, get_app_text("deletion.%s.title" % name), get_app_text("deletion.%s.text" % name), tone) }}
  {% endfor %}
</ul>
