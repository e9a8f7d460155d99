from dev.factories.drivers import create_driver
from dev.factories.rides import create_ride
from tests.helpers.clients import get_error
from tests.helpers.trips import post_as_rider


def test_driver_rating_is_mean_of_rated_rides():
    driver = create_driver()
    first_ride, second_ride = [create_ride(state="completed", driver=driver) for _ in range(2)]
    post_as_rider(first_ride, "rating", rating=5)

    assert post_as_rider(second_ride, "rating", rating=4).json["driver"]["rating"] == 4.5


def test_repeated_rating_counts_once():
    ride = create_ride(state="completed")

    for _ in range(2):
        post_as_rider(ride, "rating", rating=5)

    assert ride.driver.rating_count == 1


def test_rating_cannot_change():
    response = post_as_rider(create_ride(state="completed", rating=5), "rating", rating=1)

    assert get_error(response) == (409, "already_rated")


def test_unfinished_ride_cannot_be_rated():
    response = post_as_rider(create_ride(state="in_progress"), "rating", rating=5)

    assert get_error(response) == (409, "ride_not_completed")
