from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Generic, TypeVar

from fastapi import Depends, Query

from dawam.core.schemas import ResponseSchema

MAX_PAGE_SIZE = 200

ItemT = TypeVar("ItemT")


class Page(ResponseSchema, Generic[ItemT]):
    items: list[ItemT]
    next_offset: int | None


@dataclass(frozen=True)
class PageRequest:
    offset: int
    limit: int

    @property
    def fetch_limit(self) -> int:
        """The query's LIMIT: one extra row shows whether a next page exists."""
        return self.limit + 1

    def build_page(self, items: Sequence[ItemT]) -> Page[ItemT]:
        next_offset = self.offset + self.limit if len(items) > self.limit else None
        return Page(items=list(items[: self.limit]), next_offset=next_offset)


async def get_page_request(
    offset: Annotated[int, Query(ge=0, le=1_000_000)] = 0,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = 50,
) -> PageRequest:
    return PageRequest(offset, limit)


PageDep = Annotated[PageRequest, Depends(get_page_request)]
