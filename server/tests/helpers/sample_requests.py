"""A valid request for each route outside the console, on resources that exist."""

from functools import partial
from uuid import uuid4

from dev.factories.accounts import create_user, generate_phone
from dev.factories.applications import create_driver_with_photo
from dev.factories.deliveries import create_delivery, create_failed_delivery
from dev.factories.drivers import create_driver, create_online_driver
from dev.factories.gifts import create_gift, create_reservation
from dev.factories.photos import create_upload
from dev.factories.points import create_member
from dev.factories.rides import ACHRAFIEH, HAMRA, create_ride
from dev.factories.saved_places import create_saved_place
from dev.factories.stores import create_counter_staff, create_store
from dev.factories.support import create_alert, create_ticket
from tests.helpers.clock import advance_clock
from tests.helpers.samples import SampleRequest, create_complete_draft
from tests.helpers.trips import build_location, build_ride_body
from zammour.accounts.sign_in_codes import send_code
from zammour.applications.service import create_application
from zammour.core.runtime.adapters import get_adapters
from zammour.dispatch.link_tokens import generate_link_token
from zammour.health.checks import record_worker_heartbeat
from zammour.web.site.deletion import create_confirmation_token

NAMES = {"en": "Hamra", "ar": "الحمرا"}
DATE_RANGE = {"from": "2027-01-04", "to": "2027-01-10"}
PLACE_QUERY = {"query": "hamra", **HAMRA._asdict()}
DROP_LOCATION = {"destinationName": NAMES, **ACHRAFIEH._asdict()}
APP_ERROR = {
    "appVersion": "1.2.0",
    "platform": "android",
    "errorName": "TypeError",
    "frames": ["HomeScreen:1:4807"],
}
SAVED_PLACE = {"kind": "other", "label": "Gym", "names": NAMES, "areas": NAMES, **HAMRA._asdict()}


def build_user_request(create_caller=create_user, **values):
    return SampleRequest(create_caller(), values=values)


def build_ride_request(state, actor, **values):
    ride = create_ride(state=state)
    user = ride.rider if actor == "rider" else ride.driver.user
    return SampleRequest(user, {"ride_id": ride.id}, values, is_private=True)


def build_delivery_request(state, actor, **values):
    order = create_delivery(state=state)
    user = order.store.owner if actor == "store" else order.driver.user
    return SampleRequest(user, {"delivery_id": order.id}, values, is_private=True)


def build_fee_agreement_request():
    order = create_delivery(state="awaiting_acceptance")
    values = {"feeLbp": order.fee_lbp}
    return SampleRequest(order.owner, {"delivery_id": order.id}, values, is_private=True)


def build_debt_request(create_order, actor):
    order = create_order(collect_amount_lbp=250_000)
    user = order.owner if actor == "store" else order.driver.user
    return SampleRequest(user, values={"deliveryIds": [str(order.id)]}, is_private=True)


def build_reminders_request():
    cash = [{"storeId": str(uuid4()), "amountLbp": 250_000}]
    return build_user_request(create_driver, cash=cash, packageIds=[str(uuid4())])


def build_store_phone_request():
    store = create_store()
    values = {"phone": "01 345 678"}
    return SampleRequest(store.owner, {"store_id": store.id}, values, is_private=True)


def build_silent_job_request(build_request, state, actor, silent_minutes, **values):
    sample_request = build_request(state, actor, **values)
    advance_clock(minutes=silent_minutes)
    return sample_request


def build_link_request(**values):
    order = create_delivery(state="awaiting_acceptance")
    return SampleRequest(None, {"token": order.link_token}, {"feeLbp": order.fee_lbp, **values})


def build_shared_trip_request():
    ride = create_ride(state="accepted", share_token=generate_link_token())
    return SampleRequest(None, {"token": ride.share_token})


def build_owner_request(parameter_name, create_resource, **values):
    user = create_member()
    return SampleRequest(user, {parameter_name: create_resource(user).id}, values, is_private=True)


def build_photo_request(**values):
    application = create_complete_draft(create_user())
    path_values = {"application_id": application.id, "kind": "selfie"}
    return SampleRequest(application.user, path_values, values, is_private=True)


def build_verification_request(user=None, **values):
    phone = generate_phone()
    send_code(phone, "127.0.0.1")
    code = get_adapters().code_sender.get_last_code(phone)
    return SampleRequest(user, values={"phone": phone, "code": code, **values})


def build_health_request():
    record_worker_heartbeat()
    return SampleRequest(None)


def build_booking_request():
    body = build_ride_body(create_online_driver(HAMRA))
    body["passenger"] = {"name": "Mama", "phone": "03123456"}
    body["shownFare"] = {"estFareLbp": 1_000_000, "maxFareLbp": 1_300_000}
    return build_user_request(**body, pickupName=NAMES, destinationName=NAMES)


def build_order_request():
    store = create_store(coordinate=HAMRA)
    values = {"storeId": str(store.id), "customerName": "Nour", "customerPhone": "03123456"}
    values["location"] = DROP_LOCATION
    return SampleRequest(store.owner, values=values, is_private=True)


def build_ticket_request():
    ride = create_ride(state="completed")
    values = {"body": "I left my bag.", "rideId": str(ride.id)}
    return SampleRequest(ride.rider, values=values, is_private=True)


def build_gift_request():
    gift = create_gift()
    return SampleRequest(create_member(), {"gift_id": gift.id}, {"storeId": str(gift.stores[0].id)})


def build_gift_picture_request():
    gift = create_gift(picture=create_upload())
    return SampleRequest(None, {"gift_id": gift.id, "version": gift.picture_url.split("/")[-1]})


def build_scan_request():
    reservation = create_reservation()
    staff = create_counter_staff(reservation.store)
    return SampleRequest(staff, values={"qrToken": reservation.qr_token})


build_silent_ride_request = partial(build_silent_job_request, build_ride_request)
build_silent_order_request = partial(build_silent_job_request, build_delivery_request)
build_cash_request = partial(build_debt_request, partial(create_delivery, state="delivered"))
build_package_request = partial(build_debt_request, create_failed_delivery)
build_application_request = partial(build_owner_request, "application_id")
build_reservation_request = partial(build_owner_request, "reservation_id", create_reservation)
build_saved_place_request = partial(build_owner_request, "saved_place_id", create_saved_place)

# The first pattern that matches an endpoint applies.
API_REQUEST_BUILDERS = {
    "accounts.request_code": lambda: SampleRequest(None, values={"phone": generate_phone()}),
    "accounts.verify_code": build_verification_request,
    "accounts.change_phone": lambda: build_verification_request(create_user()),
    "accounts.get_command_result": lambda: SampleRequest(
        create_user(), {"idempotency_key": uuid4()}
    ),
    "accounts.register_user": lambda: build_user_request(partial(create_user, name=None), name="M"),
    "app_errors.*": lambda: SampleRequest(None, values=APP_ERROR),
    "applications.start_*": partial(build_user_request, create_driver, kind="licence"),
    "applications.upload_*": lambda: build_photo_request(file=create_upload().read()),
    "applications.download_*": build_photo_request,
    "applications.submit_application": partial(
        build_application_request, create_complete_draft, confirmedFields=["town"]
    ),
    "applications.update_application": partial(build_application_request, create_application),
    "cash.report_cash_handover": partial(build_cash_request, "driver"),
    "cash.confirm_cash_receipt": partial(build_cash_request, "store"),
    "cash.report_package_handover": partial(build_package_request, "driver"),
    "cash.confirm_package_receipt": partial(build_package_request, "store"),
    "cash.import_debt_reminders": build_reminders_request,
    "cash.list_*": lambda: SampleRequest(create_store().owner),
    "chat.mark_messages_read": partial(
        build_ride_request, "accepted", "rider", messageIds=[str(uuid4())]
    ),
    "chat.*": lambda: build_ride_request("accepted", "rider", clientId=str(uuid4()), body="Hi"),
    "deliveries.create_delivery": build_order_request,
    "deliveries.list_*": lambda: SampleRequest(create_store().owner),
    "deliveries.get_delivery": partial(build_delivery_request, "assigned", "store"),
    "deliveries.set_order_location": partial(
        build_delivery_request, "awaiting_location", "store", **DROP_LOCATION
    ),
    "deliveries.record_fee_agreement": build_fee_agreement_request,
    "deliveries.dismiss_failed_order": partial(build_delivery_request, "declined", "store"),
    "deliveries.cancel_delivery": partial(build_delivery_request, "assigned", "store"),
    "deliveries.release_*": partial(build_silent_order_request, "assigned", "store", 5),
    "deliveries.close_*": partial(
        build_silent_order_request, "picked_up", "store", 15, isDelivered=True
    ),
    "deliveries.resend_delivery": partial(build_delivery_request, "cancelled", "store"),
    "deliveries.complete_delivery": partial(build_delivery_request, "picked_up", "driver"),
    "deliveries.fail_*": partial(build_delivery_request, "picked_up", "driver", reason="other"),
    "deliveries.*": partial(build_delivery_request, "assigned", "driver"),
    "delivery_links.set_*": partial(build_link_request, destinationName=NAMES, **HAMRA._asdict()),
    "delivery_links.*": partial(build_link_request, **PLACE_QUERY),
    "dispatch.list_busy_areas": partial(build_user_request, create_driver),
    "dispatch.*": partial(build_user_request, **HAMRA._asdict()),
    "earnings.*": partial(build_user_request, create_driver, **DATE_RANGE),
    "driver_photos.get_*": lambda: SampleRequest(
        None, {"photo_id": create_driver_with_photo().photo_url.split("/")[-1]}
    ),
    "driver_photos.set_*": partial(build_user_request, create_driver, hasPhotoConsent=False),
    "gifts.get_gift_picture": build_gift_picture_request,
    "gifts.reserve_gift": build_gift_request,
    "gifts.scan_reservation": build_scan_request,
    "gifts.*_reservation": build_reservation_request,
    "health.*": build_health_request,
    "pages.*delivery*": build_link_request,
    "pages.*trip*": build_shared_trip_request,
    "places.*": partial(build_user_request, **PLACE_QUERY),
    "push.*": partial(build_user_request, token="device-1"),
    "rides.create_ride": build_booking_request,
    "rides.estimate_ride": build_booking_request,
    "rides.get_active_ride": build_user_request,
    "rides.list_rides": build_user_request,
    "rides.get_shared_trip": build_shared_trip_request,
    "rides.*_offer": partial(build_ride_request, "requested", "driver"),
    "rides.arrive_at_pickup": partial(build_ride_request, "accepted", "driver"),
    "rides.submit_ride_pin": partial(build_ride_request, "arriving", "driver", pin="4807"),
    "rides.drop_off_rider": partial(build_ride_request, "in_progress", "driver"),
    "rides.resume_ride": partial(build_ride_request, "in_progress", "driver"),
    "rides.complete_ride": partial(build_ride_request, "in_progress", "driver"),
    "rides.release_*": partial(build_silent_ride_request, "accepted", "rider", 5),
    "rides.rate_ride": partial(
        build_ride_request, "completed", "rider", rating=3, reasons=["late"]
    ),
    "rides.acknowledge_destination": partial(
        build_ride_request, "accepted", "driver", destinationChangeCount=0
    ),
    "rides.change_ride_destination": partial(
        build_ride_request, "accepted", "rider", destination=HAMRA._asdict(), destinationName=NAMES
    ),
    "rides.estimate_destination_change": partial(
        build_ride_request, "accepted", "rider", **HAMRA._asdict()
    ),
    "rides.set_call_permission": partial(
        build_ride_request, "accepted", "rider", isCallAllowed=True
    ),
    "rides.*": partial(build_ride_request, "accepted", "rider"),
    "saved_places.create_*": partial(build_user_request, **SAVED_PLACE),
    "saved_places.*_place": partial(build_saved_place_request, **SAVED_PLACE),
    "site.deletion.request_code": lambda: SampleRequest(None, values={"phone": generate_phone()}),
    "site.deletion.verify_code": partial(build_verification_request, form_id="form-1"),
    "site.deletion.confirm_deletion": lambda: SampleRequest(
        None, values={"token": create_confirmation_token(create_user())}
    ),
    "site.*": lambda: SampleRequest(None, {"invite_code": "K7M2QX"}),
    "stores.get_counter_store": build_scan_request,
    "stores.set_store_phone": build_store_phone_request,
    "stores.list_stores": lambda: SampleRequest(create_store().owner),
    "support.create_ticket": build_ticket_request,
    "support.get_ticket": partial(build_owner_request, "ticket_id", create_ticket),
    "support.create_ticket_reply": partial(
        build_owner_request, "ticket_id", create_ticket, body="Thanks"
    ),
    "support.mark_ticket_read": partial(
        build_owner_request, "ticket_id", create_ticket, replyCount=1
    ),
    "support.create_alert": partial(build_user_request, position=HAMRA._asdict()),
    "support.*_alert_*": partial(build_owner_request, "ticket_id", create_alert, **HAMRA._asdict()),
    "support.leave_ride": partial(build_ride_request, "in_progress", "rider"),
    "tiles.*": lambda: SampleRequest(None, {"zoom": 10, "x": 612, "y": 409}),
    "tracking.*": lambda: build_user_request(
        lambda: create_ride(state="in_progress").driver.user,
        status="online",
        locations=[build_location(ACHRAFIEH)],
    ),
    "trusted_contacts.*": lambda: SampleRequest(
        create_user(), {"contact_id": uuid4()}, {"name": "Mama", "phone": "03123456"}
    ),
    "*": build_user_request,
}
