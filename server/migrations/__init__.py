"""Alembic revisions. Each one runs SQL scripts, because autogenerate ignores policies."""

from importlib.resources import files

from alembic import op


def run_script(file_name: str) -> None:
    script = (files(__name__) / "sql" / file_name).read_text(encoding="utf-8")
    op.get_bind().exec_driver_sql(script, execution_options={"no_parameters": True})
