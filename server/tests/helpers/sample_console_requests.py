"""A valid request for each route of the reviewer console."""

from dev.factories.accounts import create_reviewer, create_user, generate_phone
from dev.factories.deliveries import create_delivery
from dev.factories.drivers import add_driver_profile, create_driver
from dev.factories.gifts import create_gift, create_reservation
from dev.factories.photos import create_upload
from dev.factories.points import credit_points
from dev.factories.rides import create_held_award, create_ride
from dev.factories.stores import create_counter_staff, create_store
from dev.factories.support import create_alert, create_ticket
from tests.helpers.samples import SampleRequest, create_complete_draft
from zammour.applications.service import submit_application
from zammour.core.runtime.clock import get_now


def build_reviewer_request(path_values=None, **values):
    return SampleRequest(create_reviewer(), path_values or {}, values)


def build_application_request():
    draft = create_complete_draft(create_user())
    application = submit_application(draft.id, draft.user)
    add_driver_profile(application.user).verified_at = None
    return build_reviewer_request(
        {"application_id": application.id, "kind": "selfie"},
        version=application.version,
        note="Expired licence",
        licence_expires_on="2099-01-01",
        **{"selfie-is_flagged": "y", "selfie-note": "Too dark"},
    )


def build_gift_request():
    gift = create_gift(picture=create_upload())
    return build_reviewer_request(
        {"gift_id": gift.id},
        name_en="Cup",
        name_ar="كوب",
        cost_points=100,
        stock=5,
        icon="cup",
        store_ids=str(gift.stores[0].id),
        picture=create_upload().read(),
    )


def build_ride_request():
    ride = create_ride(state="in_progress")
    create_ticket(ride=ride)
    path_values = {"ride_id": ride.id, "outcome": "cancel"}
    return build_reviewer_request(path_values)


def build_store_request():
    store = create_store()
    return build_reviewer_request(
        {"store_id": store.id, "change": "close", "user_id": create_counter_staff(store).id},
        name="Port Bakery",
        owner_phone=store.owner.phone,
        phone=generate_phone(),
        location="33.8959, 35.4822",
        text="33.8959, 35.4822",
    )


def build_ticket_request():
    ticket = create_ticket()
    ticket.delivery_order = create_delivery(state="picked_up")
    return build_reviewer_request({"ticket_id": ticket.id}, body="We found it.")


def build_user_request():
    user = create_driver()
    credit_points(user, 100)
    path_values = {
        "user_id": user.id,
        "role": "driver",
        "reservation_id": create_reservation(user).id,
    }
    return build_reviewer_request(path_values, sign=1, points=20, reason="Sorry for the wait")


CONSOLE_REQUEST_BUILDERS = {
    "console.alerts.*": lambda: build_reviewer_request({"ticket_id": create_alert().id}),
    "console.job_maps.*": lambda: build_reviewer_request(
        {"ride_id": create_ride(state="in_progress").id, "delivery_id": create_delivery().id}
    ),
    "console.applications.*": build_application_request,
    "console.flags.*": lambda: build_reviewer_request({"job_id": create_ride().id}),
    "console.gifts.*": build_gift_request,
    "console.holds.*": lambda: build_reviewer_request(
        {"award_id": create_held_award().id, "outcome": "release"}
    ),
    "console.rides.*": build_ride_request,
    "console.deliveries.*": lambda: build_reviewer_request(
        {"delivery_id": create_delivery(state="picked_up").id, "outcome": "cancel"}
    ),
    "console.drivers.*": lambda: build_reviewer_request(
        {"driver_id": create_driver().id}, plate="M 123456", vehicle_colour="blue"
    ),
    "console.live_map.*": lambda: build_reviewer_request({"subject_id": create_ride().id}),
    "console.settings.*": lambda: build_reviewer_request({"group": "rate"}, lbp_per_usd=90_000),
    "console.sign_in.*": lambda: build_reviewer_request(phone=generate_phone(), code="123456"),
    "console.stores.*": build_store_request,
    "console.tickets.*": build_ticket_request,
    "console.users.grant_role": lambda: build_reviewer_request(
        {"user_id": create_user().id, "role": "reviewer"}
    ),
    "console.users.reinstate_user": lambda: build_reviewer_request(
        {"user_id": create_user(suspended_at=get_now()).id}
    ),
    "console.users.*": build_user_request,
    "console.*": lambda: build_reviewer_request({"unknown_path": "unknown"}),
}
