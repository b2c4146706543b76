from collections.abc import Sequence
from datetime import date, time, timedelta

from sqlmodel import Session

from dawam.core.models import SchoolRecord
from dawam.features.classes.models import Student
from dawam.features.school_life.models import (
    Activity,
    ActivityKind,
    CalendarEvent,
    CalendarEventKind,
    Recognition,
    RecognitionAudience,
    RecognitionRecipient,
)
from dev.demo.school import DemoSchool, insert_rows
from dev.demo_time import get_weekday

# Each number is a count of days from this week's Sunday.
ACTIVITIES = [
    (-18, ActivityKind.COMMUNITY, "حملة تشجير فناء المدرسة", "الفناء الخارجي", ""),
    (-5, ActivityKind.ARTS, "معرض الخط العربي", "قاعة التربية الفنية", "عُرضت 40 لوحة للطلاب."),
    (4, ActivityKind.SPORTS, "نهائي دوري الفصول لكرة القدم", "الملعب", "يعقبه تتويج الفائزين."),
    (9, ActivityKind.SCIENTIFIC, "معرض العلوم والابتكار", "المختبر", "مشروعان من كل فصل."),
    (15, ActivityKind.TRIP, "زيارة المتحف الوطني", "المتحف الوطني", "تلزم موافقة ولي الأمر."),
    (23, ActivityKind.CULTURAL, "مسابقة الإلقاء والخطابة", "المسرح", ""),
]
EVENTS = [
    (-7, -7, CalendarEventKind.OCCASION, "يوم المهنة", None),
    (1, 1, CalendarEventKind.MEETING, "اجتماع لجنة التميز", time(12, 45)),
    (3, 3, CalendarEventKind.MEETING, "مجلس أولياء الأمور", time(17)),
    (7, 11, CalendarEventKind.EXAM, "اختبارات الفترة الأولى", None),
    (17, 17, CalendarEventKind.DEADLINE, "آخر موعد لرصد درجات الفترة", None),
]


def get_date(demo: DemoSchool, day_offset: int) -> date:
    return demo.today + timedelta(days=day_offset - get_weekday(demo.today))


def add_recognition(
    session: Session,
    demo: DemoSchool,
    day_offset: int,
    texts: tuple[str, str],
    recipients: Sequence[SchoolRecord],
) -> None:
    is_for_students = isinstance(recipients[0], Student)
    title, details = texts
    recognition = Recognition(
        school_id=demo.school.id,
        audience=RecognitionAudience.STUDENTS if is_for_students else RecognitionAudience.STAFF,
        title=title,
        date=get_date(demo, day_offset),
        details=details,
    )
    insert_rows(session, [recognition])
    rows = [
        RecognitionRecipient(
            school_id=demo.school.id,
            recognition_id=recognition.id,
            student_id=recipient.id if is_for_students else None,
            staff_id=None if is_for_students else recipient.id,
        )
        for recipient in recipients
    ]
    insert_rows(session, rows)


def seed_school_life(session: Session, demo: DemoSchool) -> None:
    activities = [
        Activity(
            school_id=demo.school.id,
            kind=kind,
            title=title,
            date=get_date(demo, day_offset),
            start_time=time(9, 30),
            location=location,
            supervisor_id=demo.random.choice(demo.teachers).id,
            details=details,
        )
        for day_offset, kind, title, location, details in ACTIVITIES
    ]
    insert_rows(session, activities)
    events = [
        CalendarEvent(
            school_id=demo.school.id,
            kind=kind,
            title=title,
            starts_on=get_date(demo, first_offset),
            ends_on=get_date(demo, last_offset),
            start_time=start_time,
        )
        for first_offset, last_offset, kind, title, start_time in EVENTS
    ]
    insert_rows(session, events)

    top_students = [roster[0] for roster in demo.rosters[:6]]
    ranking_details = "للحصول على المركز الأول في الفصل الدراسي الأول."
    teaching_details = "لإتقان العمل والأثر الواضح في تحصيل الطلاب."
    add_recognition(session, demo, 0, ("التفوق الدراسي", ranking_details), top_students)
    add_recognition(session, demo, -3, ("التميز في الأداء", teaching_details), demo.teachers[:1])
    add_recognition(session, demo, -5, ("الفوز بمسابقة الخط العربي", ""), demo.rosters[0][1:2])
    add_recognition(session, demo, -17, ("المشاركة في حملة التشجير", ""), demo.teachers[1:4])
