"""Matches the class and teacher names of a file with the school's records."""

import re
from collections import Counter
from collections.abc import Collection, Mapping
from uuid import UUID, uuid4

from dawam.core.context import Context
from dawam.core.names import normalize_name
from dawam.core.queries import run_sql
from dawam.features.classes.service import LIST_CLASS_IDS, create_classes
from dawam.features.imports.parsing.text import split_words
from dawam.features.imports.schemas import FirstGrade, ImportClass, TeacherCandidate, TeacherMatch

HONORIFIC = re.compile(r"^([ادم]\s*[./]|(ال)?استاذه?\s|(mr|mrs|ms|dr)\b\.?)\s*")
LINEAGE_WORDS = {"بن", "ابن", "بنت", "bin", "bint"}


class ClassDirectory:
    """The school's active classes, and those that an import adds, under provisional ids."""

    def __init__(self, stored_classes: Mapping[UUID, ImportClass]) -> None:
        self.classes = dict(stored_classes)
        self.new_ids: set[UUID] = set()
        self.ids_by_name = {
            (item.grade, normalize_name(item.section)): class_id
            for class_id, item in stored_classes.items()
        }

    def resolve_id(self, grade: int, section: str) -> UUID:
        """Return the id of that class, ignoring the section's spelling, or add the class."""
        name = grade, normalize_name(section)
        if name not in self.ids_by_name:
            class_id = self.ids_by_name[name] = uuid4()
            self.classes[class_id] = ImportClass(grade=grade, section=section)
            self.new_ids.add(class_id)
        return self.ids_by_name[name]

    def infer_first_grade(self) -> FirstGrade:
        lowest_grade = min((item.grade for item in self.classes.values()), default=1)
        return 10 if lowest_grade >= 10 else 7 if lowest_grade >= 7 else 1

    async def create_new_classes(self, context: Context) -> dict[UUID, UUID]:
        """Create the added classes, and map every id that `resolve_id` gave to the stored id."""
        names = {class_id: (item.grade, item.section) for class_id, item in self.classes.items()}
        stored_ids = await create_classes(context, [names[class_id] for class_id in self.new_ids])
        return {class_id: stored_ids[name] for class_id, name in names.items()}


async def load_classes(context: Context) -> ClassDirectory:
    rows = await run_sql(context.session, LIST_CLASS_IDS)
    return ClassDirectory(
        {row.id: ImportClass(grade=row.grade, section=row.section) for row in rows}
    )


def split_person_name(name: str) -> tuple[str, ...]:
    words = split_words(HONORIFIC.sub("", normalize_name(name)))
    return tuple(word for word in words if word not in LINEAGE_WORDS) or (name,)


def is_short_form(short_name: tuple[str, ...], long_name: tuple[str, ...]) -> bool:
    """Return whether the first names are equal and `long_name` has the other words, in order."""
    remaining_words = iter(long_name)
    return short_name[0] == long_name[0] and all(word in remaining_words for word in short_name)


def match_teachers(
    names: Collection[str],
    candidates: Collection[TeacherCandidate],
    corrections: Mapping[str, UUID | None],
) -> dict[str, TeacherMatch]:
    """Match each name by correction, by equal name, or by being the only short or long form."""
    full_names = {candidate.id: candidate.full_name for candidate in candidates}
    words_by_id = {staff_id: split_person_name(name) for staff_id, name in full_names.items()}
    certain_ids: dict[str, UUID | None] = {}
    similar_ids: dict[str, list[UUID]] = {}
    for name in names:
        words = split_person_name(name)
        equal_ids = [staff_id for staff_id, other in words_by_id.items() if other == words]
        if name in corrections and corrections[name] in (None, *full_names):
            certain_ids[name] = corrections[name]
        elif len(equal_ids) == 1:
            certain_ids[name] = equal_ids[0]
        else:
            similar_ids[name] = [
                staff_id
                for staff_id, other in words_by_id.items()
                if is_short_form(words, other) or is_short_form(other, words)
            ]

    claim_counts = Counter(certain_ids.values())
    claim_counts.update(staff_id for ids in similar_ids.values() for staff_id in ids)
    guessed_ids = {
        name: ids[0]
        for name, ids in similar_ids.items()
        if len(ids) == 1 and claim_counts[ids[0]] == 1
    }
    staff_ids = {name: certain_ids.get(name) or guessed_ids.get(name) for name in sorted(names)}
    return {
        name: TeacherMatch(
            name=name,
            staff_id=staff_id,
            staff_name=full_names[staff_id] if staff_id else None,
            is_guess=name in guessed_ids,
        )
        for name, staff_id in staff_ids.items()
    }
