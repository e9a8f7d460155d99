.icon-add {
  mask-image: url("../vendor/icons/add.svg");
}

.icon-arrow-forward {
  mask-image: url("../vendor/icons/arrow-forward.svg");
}

[dir="rtl"] .icon-arrow-forward {
  transform: scaleX(-1);
}

.icon-caret {
  mask-image: url("../vendor/icons/caret-down.svg");
}

.icon-cash {
  mask-image: url("../vendor/icons/cash.svg");
}

.icon-download {
  mask-image: url("../vendor/icons/download-outline.svg");
}

.icon-star {
  mask-image: url("../vendor/icons/star.svg");
}

.icon-alert-circle {
  mask-image: url("../vendor/icons/alert-circle.svg");
}

.icon-call {
  mask-image: url("../vendor/icons/call.svg");
}

.icon-checkmark-circle {
  mask-image: url("../vendor/icons/checkmark-circle.svg");
}

.icon-flag {
  mask-image: url("../vendor/icons/flag.svg");
}

.icon-menu {
  mask-image: url("../vendor/icons/menu.svg");
}

.icon-person {
  mask-image: url("../vendor/icons/person.svg");
}

.icon-search {
  mask-image: url("../vendor/icons/search.svg");
}

.icon-shield {
  mask-image: url("../vendor/icons/shield.svg");
}

.icon-volume-mute {
  mask-image: url("../vendor/icons/volume-mute.svg");
}

/* The sidebar's icons, named after the keys of labels.SECTIONS. */

.icon-applications {
  mask-image: url("../vendor/icons/id-card.svg");
}

.icon-tickets {
  mask-image: url("../vendor/icons/chatbubbles.svg");
}

.icon-rides {
  mask-image: url("../vendor/icons/navigate.svg");
}

.icon-overview {
  mask-image: url("../vendor/icons/stats-chart.svg");
}

.icon-map {
  mask-image: url("../vendor/icons/map.svg");
}

.icon-deliveries {
  mask-image: url("../vendor/icons/cube.svg");
}

.icon-drivers {
  mask-image: url("../vendor/icons/speedometer.svg");
}

.icon-settings {
  mask-image: url("../vendor/icons/options.svg");
}

.icon-stores {
  mask-image: url("../vendor/icons/storefront.svg");
}

.icon-gifts {
  mask-image: url("../vendor/icons/gift.svg");
}

.icon-users {
  mask-image: url("../vendor/icons/people.svg");
}

.icon-flags {
  mask-image: url("../vendor/icons/flag.svg");
}

.icon-holds {
  mask-image: url("../vendor/icons/hourglass.svg");
}

.icon-audit {
  mask-image: url("../vendor/icons/time.svg");
}

/* The gifts' icons, named after the values of GiftIcon. */

.icon-gift {
  mask-image: url("../vendor/icons/gift.svg");
}

.icon-cup {
  mask-image: url("../vendor/icons/cafe.svg");
}

.icon-bag {
  mask-image: url("../vendor/icons/bag-handle.svg");
}

.icon-umbrella {
  mask-image: url("../vendor/icons/umbrella.svg");
}

.icon-headphones {
  mask-image: url("../vendor/icons/headset.svg");
}

.icon-shirt {
  mask-image: url("../vendor/icons/shirt.svg");
}

.icon-battery {
  mask-image: url("../vendor/icons/battery-charging.svg");
}

.icon-ticket {
  mask-image: url("../vendor/icons/ticket.svg");
}
