from alembic import context

from dawam.core.database import create_owner_engine
from dawam.core.settings import OwnerSettings

database_url = context.config.attributes.get("database_url")
engine = create_owner_engine(database_url or OwnerSettings().migration_database_url)

with engine.begin() as connection:
    context.configure(connection=connection)
    context.run_migrations()
