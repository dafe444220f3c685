import random
from unittest.mock import Mock

import pytest

from shorecall_server.live.client import LiveClient
from shorecall_server.live.subscription_index import SubscriptionIndex
from shorecall_server.reports.geo import SearchArea, parse_spot_key
from tests.distance import compute_distance_km


@pytest.mark.parametrize(("latitude", "longitude"), [(47.6, -2.7), (-17, 180), (80, 0), (89.8, 9)])
def test_finds_same_clients_as_linear_search(latitude: float, longitude: float) -> None:
    generator = random.Random(3)

    def generate_spot_key() -> str:
        wrapped_longitude = (longitude + generator.uniform(-0.2, 0.2) + 180) % 360 - 180
        return f"{latitude + generator.uniform(-0.2, 0.2):.3f}_{wrapped_longitude:.3f}"

    subscriptions = {
        Mock(LiveClient): (generate_spot_key(), generator.uniform(0, 10)) for _ in range(50)
    }
    index = SubscriptionIndex()
    for client, (center, radius_km) in subscriptions.items():
        index.set_subscription(client, SearchArea([center], radius_km))

    for spot_key in (generate_spot_key() for _ in range(100)):
        assert set(index.find_clients(spot_key)) == {
            client
            for client, (center, radius_km) in subscriptions.items()
            if compute_distance_km(parse_spot_key(center), parse_spot_key(spot_key)) <= radius_km
        }


def test_finds_client_once_when_two_keys_match() -> None:
    index, client = SubscriptionIndex(), Mock(LiveClient)
    index.set_subscription(client, SearchArea(["47.650_-2.760", "47.651_-2.760"], 2))

    assert index.find_clients("47.650_-2.761") == [client]


def test_does_not_find_removed_client() -> None:
    index, client = SubscriptionIndex(), Mock(LiveClient)
    index.set_subscription(client, SearchArea(["47.650_-2.760"], 2))

    index.remove_subscription(client)

    assert index.find_clients("47.650_-2.760") == []


def test_does_not_compare_distant_subscriptions() -> None:
    index, area = SubscriptionIndex(), Mock(wraps=SearchArea(["10.000_10.000"], 10))
    area.cells = SearchArea(["10.000_10.000"], 10).cells
    index.set_subscription(Mock(LiveClient), area)

    index.find_clients("47.650_-2.760")

    area.contains.assert_not_called()
