"""Rules for every table and function, read from the catalog so that a new one cannot be missed."""

from importlib import import_module
from pathlib import Path

import pytest
from sqlmodel import SQLModel

import dawam
from dawam.core.enums import Permission

TABLES = """
    SELECT oid, relname, relrowsecurity FROM pg_class
    WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND relname <> 'alembic_version'
"""


@pytest.fixture
def list_names(factory):
    return lambda sql: [row[0] for row in factory.run_sql(sql)]


def test_every_table_has_row_level_security(list_names):
    assert list_names(f"SELECT relname FROM ({TABLES}) AS tables WHERE NOT relrowsecurity") == []


def test_every_readable_table_is_confined_to_a_school(list_names):
    names = list_names(f"""
        SELECT relname FROM ({TABLES}) AS tables
        WHERE has_any_column_privilege('dawam_runtime', oid, 'SELECT, INSERT, UPDATE')
            AND NOT EXISTS (SELECT FROM pg_policy WHERE polrelid = tables.oid AND NOT polpermissive)
    """)

    assert names == ["school"]


def test_every_foreign_key_of_a_readable_table_includes_the_school(list_names):
    names = list_names("""
        SELECT conname FROM pg_constraint
        WHERE contype = 'f' AND has_any_column_privilege('dawam_runtime', conrelid, 'SELECT')
            AND pg_get_constraintdef(oid) NOT LIKE 'FOREIGN KEY (school_id%'
    """)

    assert names == []


def test_every_definer_function_fixes_its_search_path(list_names):
    names = list_names("""
        SELECT proname FROM pg_proc WHERE prosecdef
            AND NOT 'search_path=public, pg_temp' = ANY (coalesce(proconfig, '{}'))
    """)

    assert names == []


def test_every_view_runs_as_its_invoker(list_names):
    names = list_names("""
        SELECT relname FROM pg_class
        WHERE relkind = 'v' AND relnamespace::regnamespace::text IN ('public', 'app', 'internal')
            AND NOT 'security_invoker=true' = ANY (coalesce(reloptions, '{}'))
    """)

    assert names == []


def test_permission_enum_matches_the_database(list_names):
    assert list_names("SELECT unnest(enum_range(NULL::permission))::text") == list(Permission)


def test_models_match_the_migrated_columns(factory):
    for path in Path(dawam.__file__).parent.glob("features/*/models.py"):
        import_module(f"dawam.features.{path.parent.name}.models")

    stored_columns = factory.run_sql(f"""
        SELECT relname, attname FROM ({TABLES}) AS tables JOIN pg_attribute ON attrelid = oid
        WHERE attnum > 0 AND NOT attisdropped
    """)

    tables = SQLModel.metadata.tables.values()
    model_columns = {(table.name, column.name) for table in tables for column in table.columns}
    assert model_columns == set(map(tuple, stored_columns))
