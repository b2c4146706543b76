"""Seeded random schools, checked against a restatement of the rule in set terms."""

from collections import Counter
from random import Random
from uuid import UUID

import pytest

from dawam.features.covers.proposal import Slot, Teacher, propose_covers

PERIODS = range(1, 8)


def generate_teacher(random, index):
    week_count = random.randint(0, 4)
    return Teacher(
        id=UUID(int=index),
        full_name=f"Teacher {index:03}",
        is_active=random.random() > 0.1,
        is_exempt=random.random() < 0.15,
        absent_periods=random.sample(PERIODS, random.choice([0, 0, 0, 3, 7])),
        teaching_periods=random.sample(PERIODS, random.randint(0, 5)),
        covering_periods=random.sample(PERIODS, min(week_count, random.randint(0, 1))),
        week_count=week_count,
        term_count=week_count + random.randint(0, 3),
    )


def get_busy_periods(teacher):
    return {*teacher.absent_periods, *teacher.teaching_periods, *teacher.covering_periods}


class RandomSchool:
    def __init__(self, seed):
        random = Random(seed)
        self.limit = random.randint(0, 6)
        self.teachers = [generate_teacher(random, index) for index in range(random.randint(1, 60))]
        self.periods = {
            UUID(int=key): random.choice(PERIODS) for key in range(random.randint(1, 40))
        }
        slots = [Slot(*item) for item in self.periods.items()]
        # One (period, teacher id or None) for each slot, in the order in which they were filled.
        self.turns = [
            (self.periods[cover_id], ranking.first_choice and ranking.first_choice.id)
            for cover_id, ranking in propose_covers(slots, self.teachers, self.limit).items()
        ]
        self.bookings = [
            (period, self.teachers[teacher_id.int])
            for period, teacher_id in self.turns
            if teacher_id
        ]

    def list_eligible(self, period, earlier_turns):
        """Return (term count, week count, name, id) of each teacher who may take `period`."""
        added = Counter(teacher_id for _, teacher_id in earlier_turns)
        return [
            (
                item.term_count + added[item.id],
                item.week_count + added[item.id],
                item.full_name,
                item.id,
            )
            for item in self.teachers
            if item.is_active
            and not item.is_exempt
            and period not in get_busy_periods(item)
            and (period, item.id) not in earlier_turns
            and item.week_count + added[item.id] < self.limit
        ]


@pytest.fixture(scope="module")
def schools():
    return [RandomSchool(seed) for seed in range(200)]


def test_every_slot_gets_one_turn(schools):
    for school in schools:
        assert sorted(period for period, _ in school.turns) == sorted(school.periods.values())


def test_nobody_inactive_exempt_absent_or_busy_is_proposed(schools):
    bookings = [booking for school in schools for booking in school.bookings]

    assert len(bookings) > 1000
    for period, teacher in bookings:
        assert (teacher.is_active, teacher.is_exempt) == (True, False)
        assert period not in get_busy_periods(teacher)


def test_nobody_passes_the_weekly_limit(schools):
    for school in schools:
        added = Counter(teacher.id for _, teacher in school.bookings)
        for _, teacher in school.bookings:
            assert teacher.week_count + added[teacher.id] <= school.limit


def test_nobody_is_booked_twice_in_a_period(schools):
    for school in schools:
        keys = [(period, teacher.id) for period, teacher in school.bookings]
        assert len(keys) == len(set(keys))


def test_each_choice_has_the_fewest_in_term_then_in_week_then_the_first_name(schools):
    for school in schools:
        for index, (period, teacher_id) in enumerate(school.turns):
            eligible = school.list_eligible(period, school.turns[:index])
            assert teacher_id == (min(eligible)[-1] if eligible else None)


def test_slot_with_the_fewest_eligible_teachers_goes_first(schools):
    for school in schools[:50]:
        for index, (period, _) in enumerate(school.turns):
            counts = {
                pending: len(school.list_eligible(pending, school.turns[:index]))
                for pending in dict(school.turns[index:])
            }
            assert counts[period] == min(counts.values())
