from datetime import datetime

from sqlalchemy import BigInteger, Double, ForeignKey, Index, SmallInteger, String
from sqlalchemy.orm import Mapped, mapped_column

from shorecall_server.database import Base, UtcDateTime
from shorecall_server.reports.schemas import MAX_COMMENT_LENGTH

TABLE_OPTIONS = {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_bin"}


class ReportRecord(Base):
    __tablename__ = "reports"
    __table_args__ = (
        Index(None, "cell", "created_at", "spot_key"),
        Index(None, "cell", "priority", "created_at"),
        Index(None, "spot_key", "created_at"),
        TABLE_OPTIONS,
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    spot_key: Mapped[str] = mapped_column(String(16))
    # The result of geo.compute_cell for spot_key.
    cell: Mapped[int]
    wind_kt: Mapped[float] = mapped_column(Double)
    gust_kt: Mapped[float] = mapped_column(Double)
    dir_deg: Mapped[float] = mapped_column(Double)
    sea_state: Mapped[str] = mapped_column(String(6))
    current_feel: Mapped[int] = mapped_column(SmallInteger)
    comment: Mapped[str] = mapped_column(String(MAX_COMMENT_LENGTH))
    created_at: Mapped[datetime] = mapped_column(UtcDateTime, index=True)
    is_disputed: Mapped[bool] = mapped_column(server_default="0")
    # 0 for the first post of an address in its hour, -1 for the second, and so on. It ranks a
    # flood below other riders' reports without identifying the address.
    priority: Mapped[int] = mapped_column(server_default="0")
    # The keyed hash of spotKey, deviceTag and idempotencyKey.
    idempotency_hash: Mapped[str | None] = mapped_column(String(64), unique=True)


class FlagRecord(Base):
    __tablename__ = "report_flags"
    __table_args__ = TABLE_OPTIONS

    report_id: Mapped[int] = mapped_column(
        ForeignKey(ReportRecord.id, ondelete="CASCADE"), primary_key=True
    )
    # The keyed hash of the report's id and the client's network.
    network_hash: Mapped[str] = mapped_column(String(64), primary_key=True)


class RateLimitRecord(Base):
    """The number of accepted posts or flags in a window that ends at `expires_at`."""

    __tablename__ = "rate_limits"
    __table_args__ = TABLE_OPTIONS

    # "<kind>:<hash>". Every transaction locks rows in ascending key order, to avoid deadlocks.
    # An index on expires_at would let a DELETE use another order.
    counter_key: Mapped[str] = mapped_column(String(72), primary_key=True)
    post_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(UtcDateTime)
