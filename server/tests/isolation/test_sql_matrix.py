"""Every profile against every table, in raw SQL as the runtime role."""

import psycopg
import pytest

from tests.isolation.catalog import LIST_TABLES, build_row_filter, list_school_tables
from tests.isolation.permissions import READERS, WRITERS
from tests.support.school import PROFILES

LIST_GRANTED_COLUMNS = """
    SELECT attname FROM pg_attribute
    WHERE attrelid = CAST(:table AS regclass) AND attnum > 0 AND NOT attisdropped
        AND attgenerated = '' AND has_column_privilege('dawam_runtime', attrelid, attnum, :command)
"""


def has_effect(connection, sql, parameters=None):
    """Return whether `sql` gets past grants and policies to a row. It is rolled back."""
    try:
        with connection.transaction(force_rollback=True):
            return connection.execute(sql, parameters).rowcount > 0
    except psycopg.IntegrityError:
        return True
    except psycopg.Error as error:
        if error.sqlstate in ("42501", "DW000"):
            return False
        raise


def list_readable_tables(world, user):
    with user.connect() as connection:
        return {
            table
            for table in list_school_tables(world)
            if has_effect(
                connection,
                f"SELECT FROM {table} AS item WHERE {build_row_filter(world, table, user)} LIMIT 1",
            )
        }


def list_write_statements(world, user, table):
    """Yield an insert, an update and a delete, each of a few of the school's rows."""
    row_filter = build_row_filter(world, table, user)
    sample = world.factory.run_sql(
        f"SELECT ctid::text, to_json(item)::text FROM {table} AS item WHERE {row_filter} "
        "ORDER BY ctid DESC LIMIT 3"
    )
    insertable, updatable = (
        [name for (name,) in world.factory.run_sql(LIST_GRANTED_COLUMNS, table=table, command=name)]
        for name in ("INSERT", "UPDATE")
    )
    for row_id, row_json in sample:
        stored_row = f"json_populate_record(NULL::{table}, %s)"
        yield f"DELETE FROM {table} WHERE ctid = %s", [row_id]
        if updatable:
            yield f"UPDATE {table} SET {updatable[-1]} = {updatable[-1]} WHERE ctid = %s", [row_id]
        if columns := ", ".join(insertable):
            yield f"INSERT INTO {table} ({columns}) SELECT {columns} FROM {stored_row}", [row_json]


def list_writable_tables(world, user):
    with user.connect() as connection:
        return {
            table
            for table in list_school_tables(world)
            for statement in list_write_statements(world, user, table)
            if has_effect(connection, *statement)
        }


def test_every_table_has_a_rule(shared_world):
    assert {table for (table,) in shared_world.factory.run_sql(LIST_TABLES)} == set(READERS)


@pytest.mark.parametrize("profile", PROFILES)
def test_member_reads_exactly_the_permitted_tables(shared_world, profile):
    expected = {table for table, readers in READERS.items() if profile in readers}

    assert list_readable_tables(shared_world, shared_world.add_member(profile)) == expected


@pytest.mark.parametrize("profile", PROFILES)
def test_member_writes_only_the_permitted_tables(shared_world, profile):
    permitted = {table for table, writers in WRITERS.items() if profile in writers}

    assert list_writable_tables(shared_world, shared_world.add_member(profile)) - permitted == set()


def test_write_probe_detects_a_permitted_write(shared_world):
    tables = list_writable_tables(shared_world, shared_world.add_member("staff_affairs_deputy"))

    assert {"holiday", "period", "school_class", "visit"} <= tables


@pytest.mark.parametrize("profile", PROFILES)
def test_other_school_reads_no_table(shared_world, profile):
    assert list_readable_tables(shared_world, shared_world.add_outsider(profile)) == set()


@pytest.mark.parametrize("profile", PROFILES)
def test_other_school_writes_no_table(shared_world, profile):
    assert list_writable_tables(shared_world, shared_world.add_outsider(profile)) == set()
