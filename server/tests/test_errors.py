import pymysql
import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from sqlalchemy.exc import OperationalError

from shorecall_server.errors import add_error_handler


@pytest.mark.parametrize(
    ("error_code", "expected_status"),
    [
        pytest.param(1040, 503, id="too many connections"),
        pytest.param(1205, 503, id="lock wait timeout"),
        pytest.param(1213, 503, id="deadlock"),
        pytest.param(2003, 503, id="connection refused"),
        pytest.param(2013, 503, id="connection lost"),
        pytest.param(1045, 500, id="access denied"),
        pytest.param(1054, 500, id="unknown column"),
    ],
)
def test_maps_mysql_error_to_status(error_code: int, expected_status: int) -> None:
    app = FastAPI()
    add_error_handler(app)

    @app.get("/")
    def raise_error() -> None:
        raise OperationalError(None, None, pymysql.OperationalError(error_code, "message"))

    assert TestClient(app).get("/").status_code == expected_status
