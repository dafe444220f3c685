"""Run migrations on the `database_url` attribute of the Alembic config, or on DATABASE_URL."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from shorecall_server.database import Base
from shorecall_server.reports import models  # noqa: F401 (registers the tables on Base)
from shorecall_server.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or str(DatabaseSettings().database_url)

if context.is_offline_mode():
    context.configure(url=database_url, target_metadata=Base.metadata, literal_binds=True)
    with context.begin_transaction():
        context.run_migrations()
else:
    # The application's engine is not used: its read timeout would abort a long ALTER TABLE.
    with create_engine(database_url, poolclass=NullPool).connect() as connection:
        context.configure(connection=connection, target_metadata=Base.metadata)
        with context.begin_transaction():
            context.run_migrations()
