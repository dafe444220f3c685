"""The queries of flags."""

from datetime import datetime
from typing import NamedTuple

from sqlalchemy import Connection, func, insert, select, update

from shorecall_server.reports.models import FlagRecord, ReportRecord


class FlaggedReport(NamedTuple):
    """A report as the operator sees it: `comment` is the original, also if it is disputed."""

    id: int
    flag_count: int
    is_disputed: bool
    created_at: datetime
    spot_key: str
    wind_kt: float
    gust_kt: float
    comment: str


def has_flag(connection: Connection, report_id: int, network_hash: str) -> bool:
    statement = select(FlagRecord).filter_by(report_id=report_id, network_hash=network_hash)
    return connection.execute(statement).first() is not None


def insert_flag(connection: Connection, report_id: int, network_hash: str) -> None:
    connection.execute(insert(FlagRecord).values(report_id=report_id, network_hash=network_hash))


def count_flags(connection: Connection, report_id: int) -> int:
    statement = select(func.count()).where(FlagRecord.report_id == report_id)
    return connection.execute(statement).scalar_one()


def mark_disputed(connection: Connection, report_id: int) -> None:
    connection.execute(update(ReportRecord).filter_by(id=report_id).values(is_disputed=True))


def list_flagged_reports(connection: Connection, since: datetime) -> list[FlaggedReport]:
    """Return the reports that have a flag, by descending flag count and then newest first."""
    flags = (
        select(FlagRecord.report_id, func.count().label("flag_count"))
        .group_by(FlagRecord.report_id)
        .subquery()
    )
    columns = {**ReportRecord.__table__.c, **flags.c}
    statement = (
        select(*(columns[name] for name in FlaggedReport._fields))
        .join_from(flags, ReportRecord, ReportRecord.id == flags.c.report_id)
        .where(ReportRecord.created_at >= since)
        .order_by(flags.c.flag_count.desc(), ReportRecord.id.desc())
    )
    return [FlaggedReport(*row) for row in connection.execute(statement)]
