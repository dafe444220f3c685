import json

from fastapi.testclient import TestClient
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from shorecall_server.reports.geo import Position, compute_cell, list_cells
from tests.distance import compute_distance_km
from tests.reports.factories import JSON_HEADERS, SPOT_KEY, build_body, fetch_reports

# derandomize seeds each test from its source. The examples of one test share a client.
SEEDED_SETTINGS = settings(
    derandomize=True,
    deadline=None,
    max_examples=200,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)

latitudes = st.integers(-90_000, 90_000).map(lambda value: value / 1000)
longitudes = st.integers(-180_000, 180_000).map(lambda value: value / 1000)
spot_keys = st.builds("{:.3f}_{:.3f}".format, latitudes, longitudes)
text_with_surrogates = st.text(st.characters() | st.characters(categories=["Cs", "Cc"]))
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | text_with_surrogates,
    lambda children: st.lists(children) | st.dictionaries(text_with_surrogates, children),
    max_leaves=3,
)
field_names = st.sampled_from([*build_body(), "comment", "createdAt", "unknown"])
timestamps = st.builds(
    "{:%m-%dT%H:%M:%S}{}".format, st.datetimes(), st.sampled_from(["Z", "+23:59", "-23:59", ""])
).flatmap(lambda suffix: st.integers(0, 9999).map(lambda year: f"{year:04}-{suffix}"))


@SEEDED_SETTINGS
@given(overrides=st.dictionaries(field_names, json_values, max_size=2))
def test_post_returns_no_5xx_for_any_field_value(
    client: TestClient, overrides: dict[str, object]
) -> None:
    content = json.dumps(build_body(**overrides))

    response = client.post("/reports", content=content, headers=JSON_HEADERS)

    assert response.status_code in {201, 400, 413, 429}


@SEEDED_SETTINGS
@given(
    content=st.binary() | json_values.map(json.dumps),
    content_type=st.sampled_from(["application/json", "text/plain", "multipart/form-data", ""]),
)
def test_post_rejects_arbitrary_body(
    client: TestClient, content: bytes | str, content_type: str
) -> None:
    response = client.post("/reports", content=content, headers={"Content-Type": content_type})

    assert response.status_code in {400, 413}


@SEEDED_SETTINGS
@given(
    overrides=st.fixed_dictionaries(
        {},
        optional={
            "spotKeys": st.lists(spot_keys).map(",".join) | st.text(),
            "radiusKm": (st.floats(0, 10) | st.floats()).map(str) | st.text(),
            "since": timestamps | (st.integers() | st.floats()).map(str) | st.text(),
        },
    )
)
def test_get_returns_no_5xx_for_any_query(client: TestClient, overrides: dict[str, str]) -> None:
    response = client.get("/reports", params={"spotKeys": SPOT_KEY} | overrides)

    assert response.status_code in {200, 400}


@settings(SEEDED_SETTINGS, max_examples=60)
@given(
    spot_key=spot_keys,
    wind_kt=st.floats(0, 100),
    comment=st.text(st.characters(codec="utf-8", exclude_characters="\x00"), max_size=200),
)
def test_valid_report_round_trips(
    client: TestClient, spot_key: str, wind_kt: float, comment: str
) -> None:
    body = build_body(spotKey=spot_key, windKt=wind_kt, gustKt=100, comment=comment)

    client.post("/reports", json=body).raise_for_status()

    report = fetch_reports(client, spot_key)[0]
    assert (report["windKt"], report["comment"]) == (wind_kt, comment)


@SEEDED_SETTINGS
@given(
    center=st.tuples(latitudes, longitudes | st.sampled_from([-179.99, 179.99])),
    latitude_offset=st.floats(-0.09, 0.09),
    longitude_offset=st.floats(-0.5, 0.5),
)
def test_cells_cover_every_position_within_radius(
    center: Position, latitude_offset: float, longitude_offset: float
) -> None:
    latitude, longitude = center
    position = (
        max(-90, min(90, latitude + latitude_offset)),
        (longitude + longitude_offset + 180) % 360 - 180,
    )
    radius_km = compute_distance_km(center, position) + 1e-6

    assert compute_cell(position) in list_cells(center, radius_km)
