import pytest
from pydantic import ValidationError

from shorecall_server.settings import Settings


@pytest.fixture(autouse=True)
def set_valid_environment(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setenv("DATABASE_URL", "mysql+pymysql://api:secret@mysql.invalid:3306/shorecall")
    monkeypatch.setenv("REDIS_URL", "redis://redis.invalid:6379/1")
    monkeypatch.setenv("HASH_SECRET", "0123456789abcdef")


def test_reads_urls_from_environment() -> None:
    settings = Settings()

    assert (settings.database_url.host, settings.redis_url.host) == (
        "mysql.invalid",
        "redis.invalid",
    )


@pytest.mark.parametrize("variable_name", ["DATABASE_URL", "REDIS_URL", "HASH_SECRET"])
def test_error_names_missing_variable(monkeypatch: pytest.MonkeyPatch, variable_name: str) -> None:
    monkeypatch.delenv(variable_name)

    with pytest.raises(ValidationError, match=variable_name.lower()):
        Settings()


def test_error_for_invalid_url_omits_password(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setenv("DATABASE_URL", "postgresql://api:secret@db.invalid/shorecall")

    with pytest.raises(ValidationError, match="database_url") as error_info:
        Settings()

    assert "secret" not in str(error_info.value)
