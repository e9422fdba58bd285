from tests.factories.seat_fixtures import *  # noqa: F403  # pytest finds fixtures by name
