from dev.openapi import OPENAPI_PATH, render_openapi


def test_openapi_file_matches_routes() -> None:
    assert OPENAPI_PATH.read_text() == render_openapi(), "Run `npm run generate:openapi`."
