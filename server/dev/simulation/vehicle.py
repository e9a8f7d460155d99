import random
from collections import deque
from math import cos, degrees, radians, sin, tau

from zammour.core.coordinates import EARTH_RADIUS_METERS, Coordinate, calculate_distance_meters


class Vehicle:
    def __init__(self, position: Coordinate) -> None:
        self.position = position
        self.waypoints: deque[Coordinate] = deque()

    def follow_route(self, route: list[dict[str, float]]) -> None:
        self.waypoints = deque(Coordinate(**point) for point in route)

    def resume_route(self, route: list[dict[str, float]], position: Coordinate) -> None:
        """Continue from `position`, skipping the points before the nearest one."""
        self.position = position
        distances = [calculate_distance_meters(position, Coordinate(**point)) for point in route]
        self.follow_route(route[distances.index(min(distances)) :] if route else [])

    def drive_distance(self, distance_meters: float) -> None:
        while self.waypoints:
            waypoint = self.waypoints[0]
            waypoint_meters = calculate_distance_meters(self.position, waypoint)
            if waypoint_meters > distance_meters:
                fraction = distance_meters / waypoint_meters
                self.position = Coordinate(
                    self.position.lat + (waypoint.lat - self.position.lat) * fraction,
                    self.position.lng + (waypoint.lng - self.position.lng) * fraction,
                )
                return
            distance_meters -= waypoint_meters
            self.position = self.waypoints.popleft()


def choose_coordinate(center: Coordinate, distance_meters: float) -> Coordinate:
    """Return a coordinate at `distance_meters` from `center`, in a random direction."""
    bearing = random.uniform(0, tau)
    offset_degrees = degrees(distance_meters / EARTH_RADIUS_METERS)
    return Coordinate(
        center.lat + offset_degrees * cos(bearing),
        center.lng + offset_degrees * sin(bearing) / cos(radians(center.lat)),
    )
