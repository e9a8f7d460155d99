.icon-alert-circle {
  mask-image: url("../vendor/icons/alert-circle.svg");
}

.icon-call {
  mask-image: url("../vendor/icons/call.svg");
}

.icon-cash {
  mask-image: url("../vendor/icons/cash.svg");
}

.icon-checkmark-circle {
  mask-image: url("../vendor/icons/checkmark-circle.svg");
}

.icon-eye {
  mask-image: url("../vendor/icons/eye.svg");
}

.icon-gift {
  mask-image: url("../vendor/icons/gift.svg");
}

.icon-id-card {
  mask-image: url("../vendor/icons/id-card.svg");
}

.icon-link {
  mask-image: url("../vendor/icons/link.svg");
}

.icon-location {
  mask-image: url("../vendor/icons/location.svg");
}

.icon-logo-apple {
  mask-image: url("../vendor/icons/logo-apple.svg");
}

.icon-logo-google-playstore {
  mask-image: url("../vendor/icons/logo-google-playstore.svg");
}

.icon-person {
  mask-image: url("../vendor/icons/person.svg");
}

.icon-person-circle {
  mask-image: url("../vendor/icons/person-circle.svg");
}

.icon-receipt {
  mask-image: url("../vendor/icons/receipt.svg");
}

.icon-shield-checkmark {
  mask-image: url("../vendor/icons/shield-checkmark.svg");
}

.icon-speedometer {
  mask-image: url("../vendor/icons/speedometer.svg");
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

.icon-trash {
  mask-image: url("../vendor/icons/trash.svg");
}
