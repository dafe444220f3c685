import httpx2
import pytest
from websockets import ConnectionClosed

from shorecall_server.live.client import MAX_QUEUED_MESSAGES
from shorecall_server.settings import Settings
from tests.live.messages import publish_payload, serialize_report
from tests.live.sockets import open_subscription, receive_message
from tests.reports.factories import SPOT_KEY, build_body
from tests.workers import StartWorker


def test_delivers_report_posted_to_another_worker(start_worker: StartWorker) -> None:
    first_worker, second_worker = start_worker(), start_worker()

    with open_subscription(first_worker, SPOT_KEY) as connection:
        response = httpx2.post(
            f"{second_worker.url}/reports", json=build_body(spotKey=SPOT_KEY), trust_env=False
        )

        assert receive_message(connection)["report"] == response.json()


def test_disconnects_stalled_client_while_another_receives_every_report(
    start_worker: StartWorker, settings: Settings
) -> None:
    worker = start_worker()
    # The total of 40 MB exceeds the socket buffers, so that the server's writes block.
    report_count, comment = 4 * MAX_QUEUED_MESSAGES, "x" * 100_000

    with (
        open_subscription(worker, SPOT_KEY) as stalled_connection,
        open_subscription(worker, SPOT_KEY) as connection,
    ):
        for report_id in range(report_count):
            publish_payload(settings, serialize_report(report_id, comment))
            assert receive_message(connection)["report"]["id"] == str(report_id)

        with pytest.raises(ConnectionClosed):
            [receive_message(stalled_connection) for _ in range(report_count)]


def test_continues_after_invalid_channel_message(
    start_worker: StartWorker, settings: Settings
) -> None:
    with open_subscription(start_worker(), SPOT_KEY) as connection:
        publish_payload(settings, "invalid")
        publish_payload(settings, serialize_report(1))

        assert receive_message(connection)["report"]["id"] == "1"
