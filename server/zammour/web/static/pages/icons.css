.icon-alert-circle {
  mask-image: url("../vendor/icons/alert-circle.svg");
}

.icon-call {
  mask-image: url("../vendor/icons/call.svg");
}

.icon-close-circle {
  mask-image: url("../vendor/icons/close-circle.svg");
}

.icon-cloud-offline {
  mask-image: url("../vendor/icons/cloud-offline.svg");
}

.icon-flag {
  mask-image: url("../vendor/icons/flag.svg");
}

.icon-home {
  mask-image: url("../vendor/icons/home.svg");
}

.icon-location {
  mask-image: url("../vendor/icons/location.svg");
}

.icon-map {
  mask-image: url("../vendor/icons/map.svg");
}

.icon-navigate {
  mask-image: url("../vendor/icons/navigate.svg");
}

.icon-person {
  mask-image: url("../vendor/icons/person.svg");
}

.icon-search {
  mask-image: url("../vendor/icons/search.svg");
}

.icon-star {
  mask-image: url("../vendor/icons/star.svg");
}

.icon-storefront {
  mask-image: url("../vendor/icons/storefront.svg");
}

.icon-time {
  mask-image: url("../vendor/icons/time.svg");
}

/* Fetches the icons of the connection notices while there still is a connection. */
.page:not(.system-fonts)::after {
  content: "";
  mask-image: url("../vendor/icons/cloud-offline.svg"), url("../vendor/icons/alert-circle.svg");
}
