"""One year's framework with its ratings, and its comparison with the previous year."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from statistics import mean
from typing import Any
from uuid import UUID

from dawam.features.calendar.models import AcademicYear
from dawam.features.self_evaluation.models import (
    CriterionRating,
    EvidencePhoto,
    FrameworkItem,
    FrameworkLevel,
)
from dawam.features.self_evaluation.schemas import (
    EvaluatedCriterion,
    EvaluatedDomain,
    EvaluatedStandard,
)


class YearFramework:
    """The items that apply in the last of `years`, which lists every year up to that one."""

    def __init__(
        self,
        years: Sequence[AcademicYear],
        items: Sequence[FrameworkItem],
        ratings: Sequence[CriterionRating],
    ) -> None:
        year_ids = [year.id for year in years]
        self.records = {
            record.criterion_id: record
            for record in ratings
            if record.academic_year_id in year_ids[-1:]
        }
        self.children: dict[UUID | None, list[FrameworkItem]] = defaultdict(list)
        for item in items:
            is_added = item.added_year_id is None or item.added_year_id in year_ids
            if is_added and item.removed_year_id not in year_ids:
                self.children[item.parent_id].append(item)

    def iterate_descendants(self, parent_id: UUID | None) -> Iterator[FrameworkItem]:
        for item in self.children[parent_id]:
            yield item
            yield from self.iterate_descendants(item.id)

    def get_rating(self, criterion_id: UUID) -> int | None:
        record = self.records.get(criterion_id)
        return record.rating if record else None

    def list_ratings(self, parent_id: UUID | None) -> list[int | None]:
        """Return one element for each criterion under `parent_id`; None is the whole framework."""
        return [
            self.get_rating(item.id)
            for item in self.iterate_descendants(parent_id)
            if item.level is FrameworkLevel.CRITERION
        ]


def calculate_average(ratings: list[int | None]) -> float | None:
    given_ratings = [rating for rating in ratings if rating is not None]
    return round(mean(given_ratings), 2) if given_ratings else None


@dataclass(frozen=True)
class YearComparison:
    current: YearFramework
    previous: YearFramework
    photos: Sequence[EvidencePhoto]

    def summarise_ratings(self, parent_id: UUID | None) -> dict[str, Any]:
        """Return the fields of `RatingSummary`."""
        ratings = self.current.list_ratings(parent_id)
        return {
            "criterion_count": len(ratings),
            "rated_count": len(ratings) - ratings.count(None),
            "average_rating": calculate_average(ratings),
            "previous_average_rating": calculate_average(self.previous.list_ratings(parent_id)),
        }

    def list_nodes(self, parent_id: UUID | None, code_prefix: str) -> list[dict[str, Any]]:
        """Return the fields of `FrameworkNode` for each child of `parent_id`."""
        return [
            {
                "id": item.id,
                "code": f"{code_prefix}{number}",
                "title": item.title,
                "english_title": item.english_title,
            }
            for number, item in enumerate(self.current.children[parent_id], start=1)
        ]

    def describe_criterion(self, node: dict[str, Any]) -> EvaluatedCriterion:
        criterion_id = node["id"]
        record = self.current.records.get(criterion_id)
        return EvaluatedCriterion(
            **node,
            rating=self.current.get_rating(criterion_id),
            previous_rating=self.previous.get_rating(criterion_id),
            evidence=record.evidence if record else "",
            photo_keys=[
                photo.media_key for photo in self.photos if photo.criterion_id == criterion_id
            ],
        )

    def describe_standard(self, node: dict[str, Any]) -> EvaluatedStandard:
        children = self.list_nodes(node["id"], f"{node['code']}.")
        criteria = [self.describe_criterion(child) for child in children]
        return EvaluatedStandard(**node, **self.summarise_ratings(node["id"]), criteria=criteria)

    def describe_domain(self, node: dict[str, Any]) -> EvaluatedDomain:
        children = self.list_nodes(node["id"], f"{node['code']}.")
        standards = [self.describe_standard(child) for child in children]
        return EvaluatedDomain(**node, **self.summarise_ratings(node["id"]), standards=standards)

    def list_domains(self) -> list[EvaluatedDomain]:
        return [self.describe_domain(node) for node in self.list_nodes(None, "")]
