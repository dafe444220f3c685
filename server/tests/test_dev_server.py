import pytest

from dev.__main__ import main


def test_exits_with_one_line_when_mysql_is_unavailable(
    monkeypatch: pytest.MonkeyPatch, closed_port: int
) -> None:
    monkeypatch.setenv("DATABASE_URL", f"mysql+pymysql://api:secret@127.0.0.1:{closed_port}/dev")

    with pytest.raises(SystemExit) as exit_info:
        main()

    [message] = str(exit_info.value).splitlines()
    assert f"MySQL is unavailable at mysql+pymysql://api:***@127.0.0.1:{closed_port}" in message
