from dawam.core.context import Resources
from dawam.core.queries import run_sql


async def delete_expired_records(resources: Resources) -> None:
    async with resources.database.begin() as session:
        await run_sql(
            session,
            """SELECT app.delete_finished_jobs(), app.delete_old_notifications(),
                app.delete_expired_sessions(), app.delete_expired_uploads(),
                app.delete_expired_reports()""",
        )
