{% from "macros.html" import render_icon -%}
{% from "pages/macros.html" import render_confirmation, render_driver, render_outcome, render_panel, render_steps with context -%}

{% macro render_address(details, is_editable=false) -%}
<div class="row address">
  {{ render_icon("location") }}
  <div class="row-text">
    <strong><bdi>{{ order.destination_name[get_request_locale()] }}</bdi></strong>
    <p class="secondary">
      {%- for part in (order.destination_area and order.destination_area[get_request_locale()], details) if part -%}
      <bdi>{{ part }}</bdi>{{ " · " if not loop.last }}
      {%- endfor -%}
    </p>
  </div>
  {%- if is_editable %}
  <button class="button button-compact button-link" data-open-view="methods">{{ _("Change") }}</button>
  {%- endif %}
</div>
{%- endmacro -%}

{% macro render_payment() -%}
{% set goods_usd_cents = order.collect_amount_usd_cents -%}
{% set has_goods = order.collect_amount_lbp or goods_usd_cents -%}
{% set total_lbp = order.fee_lbp + (order.collect_amount_lbp or 0) -%}
<dl id="payment" class="payment" data-fee-lbp="{{ order.fee_lbp }}">
  {%- if has_goods %}
  <div><dt>{{ _("Delivery fee") }}</dt><dd>{{ order.fee_lbp | format_fare(order.lbp_per_usd) }}</dd></div>
  <div><dt>{{ _("Your order") }}</dt><dd>{{ order.collect_amount_lbp | format_money(goods_usd_cents) }}</dd></div>
  {%- endif %}
  <div class="payment-total{{ ' payment-mixed' if goods_usd_cents }}">
    <dt>
      <strong>{{ _("Total") if has_goods else _("Delivery fee") }}</strong>
      <small>{{ _("Paid in cash") if order.state == DeliveryState.DELIVERED else _("Cash to the driver") }}</small>
    </dt>
    <dd>
      <strong>{{ total_lbp | format_money(goods_usd_cents) }}</strong>
      <small>{{ total_lbp | format_dollar_equivalent(order.lbp_per_usd, goods_usd_cents) }}</small>
    </dd>
  </div>
</dl>
{%- endmacro -%}

{# The store can restart the search of an order that found no driver. -#}
{% call render_panel(order, is_final=order.ended_at and order.cancel_reason != DeliveryCancelReason.NO_DRIVER) %}
  {%- if order.state == DeliveryState.AWAITING_ACCEPTANCE %}
    {{ render_address(order.distance_meters | format_distance, is_editable=true) }}
    {{ render_payment() }}
    {%- if order.distance_meters > settings.long_trip_meters %}
    {{ render_confirmation(
      "long-trip",
      _("You're %(distance)s from the store", distance=order.distance_meters | format_distance),
      _("That takes about %(minutes)s minutes by tuk-tuk.", minutes=(order.trip.duration_seconds / 60) | round | int),
      _("Accept"),
      is_destructive=false
    ) }}
    {%- endif %}
  {%- elif order.state in (DeliveryState.SEARCHING, DeliveryState.ASSIGNED, DeliveryState.PICKED_UP) %}
    {% include "pages/delivery/progress.html" %}
    {{ render_steps({DeliveryState.SEARCHING: 1, DeliveryState.ASSIGNED: 2, DeliveryState.PICKED_UP: 3}[order.state], 3) }}
    {{ render_driver(order.driver) if order.driver else render_address(order.building_note and order.building_note | isolate_phone_numbers) }}
    {%- if order.driver_phone %}
    <a class="button button-compact" href="tel:{{ order.driver_phone }}">{{ render_icon("call") }}{{ _("Call the driver") }}</a>
    {%- endif %}
    {{ render_payment() }}
    {%- if order.state != DeliveryState.PICKED_UP %}
    <button class="button button-compact button-link" data-command="cancel">{{ _("Cancel this delivery") }}</button>
    {%- endif %}
  {%- elif order.state == DeliveryState.DELIVERED %}
    {{ render_outcome("doorstep", _("Delivered"), _("Your order arrived at %(time)s. Enjoy!", time=order.ended_at | format_time)) }}
    {{ render_payment() }}
  {%- elif order.state == DeliveryState.DECLINED %}
    {{ render_outcome("cancelled-parcel", _("You declined this delivery"), _("There's no fee to pay. If you change your mind, ask the store for a new link.")) }}
  {%- elif order.cancel_reason == DeliveryCancelReason.NO_DRIVER %}
    {{ render_outcome("waiting-parcel", _("No driver was available"), _("There's nothing to pay. If the store sends your order again, you'll see it here.")) }}
  {%- elif order.cancel_reason == DeliveryCancelReason.NOT_DELIVERED %}
    {{ render_outcome("returned-parcel", _("We couldn't deliver"), _("There's nothing to pay. Your order goes back to the store, who can arrange another delivery.")) }}
  {%- elif order.state == DeliveryState.CANCELLED %}
    {{ render_outcome("cancelled-parcel", _("Delivery cancelled"), _("There's no fee to pay. Contact the store if you still want your order.")) }}
  {%- endif %}
{% endcall %}
