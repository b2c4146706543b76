"""The fairness rule, as pure functions.

Every sequence of teachers here is in alphabetical order, which breaks the last tie.
"""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from enum import StrEnum, auto
from uuid import UUID


class ExclusionReason(StrEnum):
    INACTIVE = auto()
    EXEMPT = auto()
    ABSENT = auto()
    TEACHING = auto()
    COVERING = auto()
    AT_LIMIT = auto()


@dataclass(frozen=True, slots=True)
class Teacher:
    """A teacher on one date. The counts are of that date's week and term."""

    id: UUID
    full_name: str
    is_active: bool = True
    is_exempt: bool = False
    exempt_reason: str | None = None
    absent_periods: Sequence[int] = ()
    teaching_periods: Sequence[int] = ()
    covering_periods: Sequence[int] = ()
    week_count: int = 0
    term_count: int = 0

    def add_cover(self, period_index: int) -> "Teacher":
        return replace(
            self,
            covering_periods=[*self.covering_periods, period_index],
            week_count=self.week_count + 1,
            term_count=self.term_count + 1,
        )

    def remove_cover(self, period_index: int) -> "Teacher":
        return replace(
            self,
            covering_periods=[index for index in self.covering_periods if index != period_index],
            week_count=self.week_count - 1,
            term_count=self.term_count - 1,
        )


@dataclass(frozen=True)
class Slot:
    cover_id: UUID
    period_index: int


@dataclass(frozen=True)
class Ranking:
    """The eligible teachers of one period, fairest choice first, and why the others are not."""

    eligible: list[Teacher]
    excluded: list[tuple[Teacher, ExclusionReason]]

    @property
    def first_choice(self) -> Teacher | None:
        return self.eligible[0] if self.eligible else None


def find_exclusion(
    teacher: Teacher, period_index: int, weekly_limit: int
) -> ExclusionReason | None:
    if not teacher.is_active:
        return ExclusionReason.INACTIVE
    if teacher.is_exempt:
        return ExclusionReason.EXEMPT
    if period_index in teacher.absent_periods:
        return ExclusionReason.ABSENT
    if period_index in teacher.teaching_periods:
        return ExclusionReason.TEACHING
    if period_index in teacher.covering_periods:
        return ExclusionReason.COVERING
    if teacher.week_count >= weekly_limit:
        return ExclusionReason.AT_LIMIT
    return None


def rank_teachers(teachers: Iterable[Teacher], period_index: int, weekly_limit: int) -> Ranking:
    ranking = Ranking([], [])
    for teacher in teachers:
        if reason := find_exclusion(teacher, period_index, weekly_limit):
            ranking.excluded.append((teacher, reason))
        else:
            ranking.eligible.append(teacher)
    ranking.eligible.sort(key=lambda teacher: (teacher.term_count, teacher.week_count))
    return ranking


def propose_covers(
    slots: Sequence[Slot], teachers: Iterable[Teacher], weekly_limit: int
) -> dict[UUID, Ranking]:
    """Return each slot's ranking at its turn, by cover id; `first_choice` is the proposed teacher.

    The slot with the fewest eligible teachers goes first, and each proposal counts toward the
    limit and the ranking of the later ones.
    """
    teachers_by_id = {teacher.id: teacher for teacher in teachers}
    eligible_ids = {
        period_index: {
            teacher.id
            for teacher in teachers_by_id.values()
            if not find_exclusion(teacher, period_index, weekly_limit)
        }
        for period_index in {slot.period_index for slot in slots}
    }
    pending_slots = list(slots)
    rankings: dict[UUID, Ranking] = {}
    while pending_slots:
        slot = min(pending_slots, key=lambda slot: len(eligible_ids[slot.period_index]))
        pending_slots.remove(slot)
        ranking = rank_teachers(teachers_by_id.values(), slot.period_index, weekly_limit)
        rankings[slot.cover_id] = ranking
        if ranking.first_choice:
            chosen = ranking.first_choice.add_cover(slot.period_index)
            teachers_by_id[chosen.id] = chosen
            # A proposal changes the eligibility of the chosen teacher alone.
            for period_index, teacher_ids in eligible_ids.items():
                if find_exclusion(chosen, period_index, weekly_limit):
                    teacher_ids.discard(chosen.id)
    return rankings
