{% from "pages/macros.html" import render_progress with context -%}

{% if order.replacement_reason == UnassignmentReason.COURIER_CANCELLED -%}
  {{ render_progress(order, _("Finding another driver"), _("Your driver cancelled. Your order is still at the store.")) }}
{%- elif order.replacement_reason == UnassignmentReason.COURIER_SILENT -%}
  {{ render_progress(order, _("Finding another driver"), _("We lost contact with your driver before the pickup.")) }}
{%- elif order.is_flagged -%}
  {{ render_progress(order, _("We can't reach your driver"), _("We've told the store and our support team.")) }}
{%- elif order.state == DeliveryState.SEARCHING and order.needs_attention -%}
  {{ render_progress(order, _("Finding a driver"), _("It's taking longer than usual. We're still looking.")) }}
{%- elif order.state == DeliveryState.SEARCHING -%}
  {{ render_progress(order, _("Finding a driver"), _("We're asking the tuk-tuks near the store.")) }}
{%- elif order.state == DeliveryState.ASSIGNED -%}
  {{ render_progress(order, _("Driver found"), _("Heading to the store for your order"), extra_seconds=order.trip.duration_seconds) }}
{%- else -%}
  {{ render_progress(order, _("Your order is on the way"), _("Keep your phone close. The driver may call.")) }}
{%- endif %}
