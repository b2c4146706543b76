"""Applies a leader's choices to one day's covers, and proposes teachers for the rest."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from dawam.core.errors import ApiError, NotFoundError
from dawam.features.covers.errors import CoverChangedError, CoverTeacherUnavailableError
from dawam.features.covers.proposal import (
    ExclusionReason,
    Ranking,
    Slot,
    Teacher,
    find_exclusion,
    propose_covers,
    rank_teachers,
)
from dawam.features.covers.schemas import (
    Cover,
    CoverCandidate,
    CoverChoice,
    CoverProposal,
    ExclusionCount,
)
from dawam.features.timetable.models import CoverState


@dataclass(frozen=True)
class CoverDay:
    covers: dict[UUID, Cover]
    teachers: list[Teacher]
    weekly_limit: int
    now: datetime


@dataclass(frozen=True)
class Draft:
    """A day with the valid choices applied, and the errors of the others."""

    day: CoverDay
    teachers: dict[UUID, Teacher]
    choices: dict[UUID, CoverChoice]
    errors: list[ApiError]


def get_teacher_id(cover: Cover) -> UUID | None:
    return cover.teacher.id if cover.teacher else None


def is_stored(choice: CoverChoice, cover: Cover | None) -> bool:
    if cover is None or choice.teacher_id != get_teacher_id(cover):
        return False
    return choice.teacher_id is not None or choice.state == cover.state


def book_choices(day: CoverDay, choices: Sequence[CoverChoice]) -> Draft:
    """Release the covers' teachers, then book the new ones, so that two teachers can swap."""
    draft = Draft(day, {teacher.id: teacher for teacher in day.teachers}, {}, [])
    for choice in choices:
        if choice.previous_teacher_id in draft.teachers:
            teacher = draft.teachers[choice.previous_teacher_id]
            draft.teachers[teacher.id] = teacher.remove_cover(
                day.covers[choice.cover_id].period_index
            )
    for choice in choices:
        try:
            if choice.teacher_id:
                book_teacher(draft, choice.teacher_id, day.covers[choice.cover_id].period_index)
            draft.choices[choice.cover_id] = choice
        except ApiError as error:
            draft.errors.append(error)
    return draft


def book_teacher(draft: Draft, teacher_id: UUID, period_index: int) -> None:
    teacher = draft.teachers.get(teacher_id)
    if teacher is None:
        raise NotFoundError(f"teacher_id {teacher_id} is not a teacher of this school.")
    if reason := find_exclusion(teacher, period_index, draft.day.weekly_limit):
        raise CoverTeacherUnavailableError(teacher_name=teacher.full_name, reason=reason.value)
    draft.teachers[teacher_id] = teacher.add_cover(period_index)


def is_current(choice: CoverChoice, cover: Cover | None) -> bool:
    if cover is None or cover.is_co_taught:
        return False
    return choice.previous_teacher_id == get_teacher_id(cover)


def check_choices(day: CoverDay, choices: Sequence[CoverChoice]) -> list[CoverChoice]:
    """Return the choices that change a cover, or raise the first one's error."""
    changes = [item for item in choices if not is_stored(item, day.covers.get(item.cover_id))]
    if not all(is_current(change, day.covers.get(change.cover_id)) for change in changes):
        raise CoverChangedError
    if errors := book_choices(day, changes).errors:
        raise errors[0]
    return changes


def create_draft(day: CoverDay, choices: Sequence[CoverChoice]) -> Draft:
    """Leave out the choices that have become invalid since the leader made them."""
    current = [item for item in choices if is_current(item, day.covers.get(item.cover_id))]
    draft = book_choices(day, current)
    return create_draft(day, list(draft.choices.values())) if draft.errors else draft


def rank_open_covers(draft: Draft) -> dict[UUID, Ranking]:
    slots = [
        Slot(cover.id, cover.period_index)
        for cover in draft.day.covers.values()
        if cover.state == CoverState.OPEN
        and cover.ends_at > draft.day.now
        and cover.id not in draft.choices
    ]
    return propose_covers(slots, draft.teachers.values(), draft.day.weekly_limit)


def list_exclusions(ranking: Ranking) -> list[tuple[Teacher, ExclusionReason]]:
    """Disabled accounts are left out: they are mostly former staff."""
    return [
        (teacher, reason)
        for expected_reason in ExclusionReason
        for teacher, reason in ranking.excluded
        if reason == expected_reason and reason != ExclusionReason.INACTIVE
    ]


def describe_ranking(ranking: Ranking) -> CoverProposal:
    counts = Counter(
        [] if ranking.first_choice else (reason for _, reason in list_exclusions(ranking))
    )
    return CoverProposal(
        state=CoverState.ASSIGNED if ranking.first_choice else CoverState.OPEN,
        teacher=ranking.first_choice,
        is_manual=False,
        exclusions=[
            ExclusionCount(reason=item, count=count) for item, count in counts.most_common()
        ],
    )


def list_proposals(draft: Draft) -> dict[UUID, CoverProposal]:
    proposals = {
        cover_id: describe_ranking(ranking) for cover_id, ranking in rank_open_covers(draft).items()
    }
    for cover_id, choice in draft.choices.items():
        period_index = draft.day.covers[cover_id].period_index
        teacher = draft.teachers[choice.teacher_id] if choice.teacher_id else None
        proposals[cover_id] = CoverProposal(
            state=choice.state,
            teacher=teacher.remove_cover(period_index) if teacher else None,
            is_manual=True,
            exclusions=[],
        )
    return proposals


def list_candidates(draft: Draft, cover: Cover) -> list[CoverCandidate]:
    """A proposed cover shows the ranking that chose its teacher."""
    ranking = rank_open_covers(draft).get(cover.id)
    if ranking is None:
        choice = draft.choices.get(cover.id)
        holder_id = choice.teacher_id if choice else get_teacher_id(cover)
        teachers = (
            teacher.remove_cover(cover.period_index) if teacher.id == holder_id else teacher
            for teacher in draft.teachers.values()
        )
        ranking = rank_teachers(teachers, cover.period_index, draft.day.weekly_limit)
    return [
        *(CoverCandidate(teacher=teacher, exclusion=None) for teacher in ranking.eligible),
        *(
            CoverCandidate(teacher=item, exclusion=reason)
            for item, reason in list_exclusions(ranking)
        ),
    ]
