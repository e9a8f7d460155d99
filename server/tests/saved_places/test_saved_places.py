from functools import partial

import pytest

from dev.factories.accounts import create_user
from dev.factories.saved_places import create_saved_place
from dev.seeds.accounts import ensure_test_user
from dev.seeds.saved_places import seed_data
from tests.helpers.clients import create_client, get_error
from tests.helpers.concurrency import run_concurrently
from tests.helpers.trips import DAMASCUS
from zammour.core.auth.access import Role
from zammour.saved_places.models import SavedPlaceKind
from zammour.saved_places.service import (
    MAX_OTHER_PLACE_COUNT,
    delete_user_places,
    list_saved_places,
)

URL = "/me/saved-places"
MARTYRS_SQUARE = {"lat": 33.8955, "lng": 35.5072}


def post_place(user, **fields):
    return create_client(user).post(URL, json={"kind": "home", **MARTYRS_SQUARE, **fields})


def put_place(user, saved_place, **fields):
    body = {"kind": "home", **MARTYRS_SQUARE, **fields}
    return create_client(user).put(f"{URL}/{saved_place.id}", json=body)


def create_user_at_limit():
    user = create_user()
    for index in range(MAX_OTHER_PLACE_COUNT):
        create_saved_place(user, SavedPlaceKind.OTHER, label=f"Place {index}")
    return user


def test_list_orders_home_then_work_then_others():
    user = create_user()
    create_saved_place(user, SavedPlaceKind.OTHER, label="Gym")
    create_saved_place(user, SavedPlaceKind.WORK)
    create_saved_place(user, SavedPlaceKind.HOME)

    items = create_client(user).get(URL).json["items"]

    assert [item["kind"] for item in items] == ["home", "work", "other"]


def test_list_omits_places_of_other_users():
    create_saved_place(create_user())

    assert create_client(create_user()).get(URL).json == {"items": [], "nextCursor": None}


def test_create_keeps_given_names():
    names = {"en": "Beirut Souks", "ar": "أسواق بيروت"}

    assert post_place(create_user(), names=names).json["names"] == names


def test_create_without_names_describes_coordinate():
    response = post_place(create_user())

    assert response.json["names"] == {"en": "Martyrs' Square", "ar": "ساحة الشهداء"}


@pytest.mark.parametrize("kind", [SavedPlaceKind.HOME, SavedPlaceKind.WORK])
def test_create_replaces_previous_home_or_work(kind):
    user = create_user()
    create_saved_place(user, kind)

    post_place(user, kind=kind)

    assert [place.lat for place in list_saved_places(user)] == [MARTYRS_SQUARE["lat"]]


def test_concurrent_requests_leave_one_home():
    user = create_user()
    body = {"kind": "home", **MARTYRS_SQUARE}

    responses = run_concurrently(
        [partial(create_client(user).post, URL, json=body) for _ in range(4)]
    )

    assert {response.status_code for response in responses} == {201}
    assert len(list_saved_places(user)) == 1


def test_repeated_create_adds_one_other_place():
    user = create_user()

    post_place(user, kind="other", label="Gym")
    post_place(user, kind="other", label="Gym")

    assert len(list_saved_places(user)) == 1


@pytest.mark.parametrize("label", [None, "  ", "x" * 41])
def test_create_other_place_rejects_invalid_label(label):
    assert post_place(create_user(), kind="other", label=label).status_code == 422


def test_create_rejects_coordinate_outside_service_area():
    assert get_error(post_place(create_user(), **DAMASCUS._asdict())) == (
        422,
        "outside_service_area",
    )


def test_create_rejects_other_place_past_limit():
    response = post_place(create_user_at_limit(), kind="other", label="Gym")

    assert get_error(response) == (409, "saved_place_limit_reached")


def test_limit_does_not_apply_to_home():
    assert post_place(create_user_at_limit()).status_code == 201


def test_update_changes_label_at_limit():
    user = create_user_at_limit()
    saved_place = list_saved_places(user)[0]

    put_place(user, saved_place, kind="other", label="بيت جدتي")

    assert saved_place.label == "بيت جدتي"


def test_update_to_home_replaces_previous_home():
    user = create_user()
    create_saved_place(user, SavedPlaceKind.HOME)
    work = create_saved_place(user, SavedPlaceKind.WORK)

    put_place(user, work, kind="home")

    assert [(place.id, place.kind) for place in list_saved_places(user)] == [(work.id, "home")]


def test_rejected_update_keeps_previous_home():
    user = create_user()
    home = create_saved_place(user, SavedPlaceKind.HOME)
    work = create_saved_place(user, SavedPlaceKind.WORK)

    put_place(user, work, kind="home", **DAMASCUS._asdict())

    assert list_saved_places(user) == [home, work]


def test_delete_removes_place():
    user = create_user()
    saved_place = create_saved_place(user)

    create_client(user).delete(f"{URL}/{saved_place.id}")

    assert list_saved_places(user) == []


def test_delete_user_places_affects_one_user():
    user, other_user = create_user(), create_user()
    create_saved_place(user)
    other_place = create_saved_place(other_user)

    delete_user_places(user)

    assert list_saved_places(user) == []
    assert list_saved_places(other_user) == [other_place]


def test_repeated_seeding_creates_one_home_and_one_work():
    seed_data()
    seed_data()

    saved_places = list_saved_places(ensure_test_user(Role.RIDER))
    assert [place.kind for place in saved_places] == ["home", "work"]
