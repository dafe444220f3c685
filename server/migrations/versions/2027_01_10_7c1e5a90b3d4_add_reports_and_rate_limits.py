"""Add reports and rate limits"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "7c1e5a90b3d4"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "reports",
        sa.Column("id", sa.BigInteger(), primary_key=True),
        sa.Column("spot_key", sa.String(16), nullable=False),
        sa.Column("cell", sa.Integer(), nullable=False),
        sa.Column("wind_kt", sa.Double(), nullable=False),
        sa.Column("gust_kt", sa.Double(), nullable=False),
        sa.Column("dir_deg", sa.Double(), nullable=False),
        sa.Column("sea_state", sa.String(6), nullable=False),
        sa.Column("current_feel", sa.SmallInteger(), nullable=False),
        sa.Column("comment", sa.String(200), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=3), nullable=False),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        "ix_reports_cell_created_at_spot_key", "reports", ["cell", "created_at", "spot_key"]
    )
    op.create_index("ix_reports_created_at", "reports", ["created_at"])
    op.create_table(
        "rate_limits",
        sa.Column("counter_key", sa.String(72), primary_key=True),
        sa.Column("post_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=3), nullable=False),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )


def downgrade() -> None:
    op.drop_table("rate_limits")
    op.drop_table("reports")
