"""Add flags, priority and idempotency"""

import sqlalchemy as sa
from alembic import op

revision = "3f9b2d6c81ae"
down_revision = "7c1e5a90b3d4"


def upgrade() -> None:
    op.add_column(
        "reports", sa.Column("is_disputed", sa.Boolean(), nullable=False, server_default="0")
    )
    op.add_column(
        "reports", sa.Column("priority", sa.Integer(), nullable=False, server_default="0")
    )
    op.add_column("reports", sa.Column("idempotency_hash", sa.String(64)))
    op.create_unique_constraint("uq_reports_idempotency_hash", "reports", ["idempotency_hash"])
    op.create_index(
        "ix_reports_cell_priority_created_at", "reports", ["cell", "priority", "created_at"]
    )
    op.create_index("ix_reports_spot_key_created_at", "reports", ["spot_key", "created_at"])
    op.create_table(
        "report_flags",
        sa.Column(
            "report_id",
            sa.BigInteger(),
            sa.ForeignKey("reports.id", name="fk_report_flags_report_id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("network_hash", sa.String(64), primary_key=True),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )


def downgrade() -> None:
    op.drop_table("report_flags")
    op.drop_index("ix_reports_spot_key_created_at", "reports")
    op.drop_index("ix_reports_cell_priority_created_at", "reports")
    op.drop_constraint("uq_reports_idempotency_hash", "reports", type_="unique")
    op.drop_column("reports", "idempotency_hash")
    op.drop_column("reports", "priority")
    op.drop_column("reports", "is_disputed")
