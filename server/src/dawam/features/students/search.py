import re
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any
from uuid import UUID

from fastapi import Query
from sqlalchemy import Row

from dawam.core.context import Context
from dawam.core.names import normalize_name
from dawam.core.pagination import Page, PageRequest
from dawam.core.queries import run_sql
from dawam.core.schemas import WITHOUT_NUL
from dawam.features.students import queries
from dawam.features.students.schemas import StudentName, StudentSummary

LIKE_WILDCARDS = re.compile(r"[\\%_]")


@dataclass(frozen=True)
class StudentFilter:
    search: str
    class_id: UUID | None
    is_withdrawn: bool


async def get_student_filter(
    search: Annotated[str, Query(max_length=200, pattern=WITHOUT_NUL)] = "",
    class_id: UUID | None = None,
    is_withdrawn: bool = False,
) -> StudentFilter:
    return StudentFilter(normalize_name(search), class_id, is_withdrawn)


async def run_search(
    context: Context, sql: str, student_filter: StudentFilter, page: PageRequest
) -> Sequence[Row[Any]]:
    words = LIKE_WILDCARDS.sub(r"\\\g<0>", student_filter.search).split()
    return await run_sql(
        context.session,
        sql,
        patterns=[f"%{word}%" for word in words],
        today=context.today,
        offset=page.offset,
        limit=page.fetch_limit,
        **vars(student_filter),
    )


async def search_students(
    context: Context, student_filter: StudentFilter, page: PageRequest
) -> Page[StudentSummary]:
    rows = await run_search(context, queries.SEARCH_STUDENTS, student_filter, page)
    return page.build_page([StudentSummary.model_validate(row) for row in rows])


async def search_student_names(
    context: Context, student_filter: StudentFilter, page: PageRequest
) -> Page[StudentName]:
    rows = await run_search(context, queries.SEARCH_STUDENT_NAMES, student_filter, page)
    return page.build_page([StudentName.model_validate(row) for row in rows])
