from collections import defaultdict

from shorecall_server.live.client import LiveClient
from shorecall_server.reports.geo import SearchArea, compute_cell, parse_spot_key


class SubscriptionIndex:
    """Clients by grid cell, so that a report is compared only with nearby subscriptions."""

    def __init__(self) -> None:
        self._areas: dict[LiveClient, SearchArea] = {}
        self._clients_by_cell: dict[int, set[LiveClient]] = defaultdict(set)

    def set_subscription(self, client: LiveClient, area: SearchArea) -> None:
        self.remove_subscription(client)
        self._areas[client] = area
        for cell in area.cells:
            self._clients_by_cell[cell].add(client)

    def remove_subscription(self, client: LiveClient) -> None:
        area = self._areas.pop(client, None)
        for cell in area.cells if area else ():
            self._clients_by_cell[cell].remove(client)
            if not self._clients_by_cell[cell]:
                del self._clients_by_cell[cell]

    def find_clients(self, spot_key: str) -> list[LiveClient]:
        candidates = self._clients_by_cell.get(compute_cell(parse_spot_key(spot_key)), ())
        return [client for client in candidates if self._areas[client].contains(spot_key)]
