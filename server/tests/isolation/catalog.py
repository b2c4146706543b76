"""Reads the tables from the database catalog, so that a new one cannot be missed."""

from uuid import uuid4

from sqlalchemy import text

LIST_TABLES = """
    SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'alembic_version'
"""
LIST_SCHOOL_TABLES = f"""
    {LIST_TABLES} AND tablename IN (
        SELECT table_name FROM information_schema.columns WHERE column_name = 'school_id'
        UNION SELECT 'school'
    )
"""

# Rows for the tables that the demo leaves empty.
MISSING_ROWS = [
    """INSERT INTO media (id, school_id, uploaded_by, content_type)
    VALUES (:photo_key, :school_id, :staff_id, 'image/jpeg')""",
    "SELECT set_config('app.user_id', CAST(:staff_id AS text), true)",
    "UPDATE student SET photo_key = :photo_key WHERE id = :student_id",
    """INSERT INTO import_upload (school_id, uploaded_by, kind, records_json)
    VALUES (:school_id, :staff_id, 'students', '{}')""",
    "INSERT INTO report_job (school_id, requested_by) VALUES (:school_id, :staff_id)",
    "INSERT INTO unexcused_day VALUES (:school_id, '2026-12-01', :student_id)",
    "INSERT INTO visit_rubric VALUES (:school_id, (SELECT rubric FROM visit LIMIT 1))",
    """INSERT INTO media (id, school_id, uploaded_by, content_type)
    VALUES (:evidence_key, :school_id, :staff_id, 'image/jpeg')""",
    """INSERT INTO evidence_photo (media_key, school_id, academic_year_id, criterion_id)
    SELECT :evidence_key, school_id, academic_year_id, criterion_id
    FROM criterion_rating LIMIT 1""",
    "INSERT INTO import_mapping SELECT :school_id, unnest(enum_range(NULL::import_kind)), '{}'",
    """INSERT INTO absence_follow_up (school_id, student_id, date, threshold, recorded_by)
    VALUES (:school_id, :student_id, '2027-01-03', 3, :staff_id) ON CONFLICT DO NOTHING""",
]


def add_missing_rows(session, demo):
    parameters = {
        "school_id": demo.school.id,
        "staff_id": demo.staff["principal"].id,
        "photo_key": uuid4(),
        "evidence_key": uuid4(),
        "student_id": demo.rosters[0][0].id,
    }
    for statement in MISSING_ROWS:
        session.connection().execute(text(statement), parameters)


def list_school_tables(world):
    return [table for (table,) in world.factory.run_sql(LIST_SCHOOL_TABLES)]


def build_row_filter(world, table, user):
    """Return a condition on alias `item` for the school's rows that do not mention `user`."""
    school_column = "id" if table == "school" else "school_id"
    condition = f"item.{school_column} = '{world.school_id}'"
    if table in ("staff_member", "staff_detail", "assignment", "credential", "auth_session"):
        staff_column = "id" if table == "staff_member" else "staff_id"
        condition += f" AND item.{staff_column} <> '{user.id}'"
    return condition


def hash_tables(world, user):
    """Return a digest of the school's rows in each table."""
    digests = " UNION ALL ".join(
        f"""SELECT '{table}', sum(hashtextextended(item::text, 0)) FROM {table} AS item
        WHERE {build_row_filter(world, table, user)}"""
        for table in list_school_tables(world)
    )
    return set(map(tuple, world.factory.run_sql(digests)))


def map_ids_to_tables(world, user):
    """Return the table of each UUID that is the `id` of one of the school's rows."""
    tables = world.factory.run_sql("""
        SELECT table_name FROM information_schema.columns
        WHERE table_schema = 'public' AND column_name = 'id' AND data_type = 'uuid'
    """)
    ids = " UNION ALL ".join(
        f"""SELECT id::text, '{table}' FROM {table} AS item
        WHERE {build_row_filter(world, table, user)}"""
        for (table,) in tables
    )
    return dict(map(tuple, world.factory.run_sql(ids)))
