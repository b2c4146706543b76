"""The permissions table of docs/permissions.md, per database table.

It lists the profiles that reach other people's rows. The users of these tests teach no class and
own no record; each feature's tests cover what a user may do with their own.
"""

from tests.support.school import PROFILES

EVERYONE = set(PROFILES)
NOBODY = set()
PRINCIPAL = {"principal"}
LEADERS = {"principal", "deputy", "staff_affairs_deputy", "student_affairs_deputy"}
STAFF_AFFAIRS = {"principal", "staff_affairs_deputy"}
STUDENT_AFFAIRS = {"student_affairs_deputy", "student_affairs"}
STUDENT_ADMINS = STUDENT_AFFAIRS | PRINCIPAL
CASE_WORKERS = STUDENT_AFFAIRS | {"counsellor"}
WHOLE_SCHOOL = LEADERS | CASE_WORKERS
ORGANISERS = LEADERS | {"activities"}
GATE = {"deputy", "staff_affairs_deputy", "student_affairs_deputy", "gate"}

# Table names, then who reads and who writes them.
RULES = [
    ("school academic_year term holiday bell_schedule period", EVERYONE, STAFF_AFFAIRS),
    ("staff_member", EVERYONE, STAFF_AFFAIRS),
    ("staff_detail assignment", LEADERS, STAFF_AFFAIRS),
    ("school_class", WHOLE_SCHOOL | {"activities"}, STAFF_AFFAIRS | STUDENT_AFFAIRS),
    ("student enrolment", WHOLE_SCHOOL, STUDENT_ADMINS),
    ("guardian_contact", CASE_WORKERS, CASE_WORKERS | PRINCIPAL),
    ("lesson", WHOLE_SCHOOL, STAFF_AFFAIRS),
    ("lesson_sheet sheet_entry", WHOLE_SCHOOL, STUDENT_ADMINS),
    # An excuse has a reason, which is student affairs data.
    ("admin_mark", CASE_WORKERS | PRINCIPAL, STUDENT_ADMINS),
    ("marked_entry", NOBODY, STUDENT_ADMINS),
    ("classroom_pass", WHOLE_SCHOOL, STUDENT_AFFAIRS),
    ("teacher_absence cover_assignment", LEADERS, STAFF_AFFAIRS),
    ("incident counselling_case case_note absence_follow_up", CASE_WORKERS, CASE_WORKERS),
    ("unexcused_day", CASE_WORKERS, NOBODY),
    ("exit_permit exit_token", CASE_WORKERS, CASE_WORKERS),
    ("assessment score exam exam_seat omr_result", PRINCIPAL, NOBODY),
    ("strategy_log", STAFF_AFFAIRS, NOBODY),
    ("gifted_nomination", {"principal", "counsellor"}, {"principal", "counsellor"}),
    ("visit visit_rubric", STAFF_AFFAIRS, STAFF_AFFAIRS),
    ("plan_goal indicator indicator_value", LEADERS | {"plan"}, {"principal", "plan"}),
    ("framework_item criterion_rating evidence_photo", LEADERS | {"plan"}, {"principal", "plan"}),
    ("activity calendar_event recognition recognition_recipient", EVERYONE, ORGANISERS),
    ("import_mapping", STAFF_AFFAIRS | STUDENT_AFFAIRS, STAFF_AFFAIRS | STUDENT_AFFAIRS),
    ("audit_event", PRINCIPAL, NOBODY),
    ("notification device_token import_upload report_job", NOBODY, NOBODY),
    ("credential auth_session account_code outbox_job smtp_relay day_total", NOBODY, NOBODY),
    ("refresh_token attempt_counter changed_sheet", NOBODY, NOBODY),
    # The files of these tests are a student's photo and a self-evaluation photo.
    ("media", WHOLE_SCHOOL | {"plan"}, NOBODY),
]
READERS = {table: readers for tables, readers, _ in RULES for table in tables.split()}
WRITERS = {table: writers for tables, _, writers in RULES for table in tables.split()}

# What these profiles reach only through a route's own database function.
API_READERS = {
    "student": GATE | {"activities"},
    "school_class": GATE,
    "exit_permit": GATE,
    "media": GATE,
}
API_WRITERS = {
    "exit_permit": GATE,
    "lesson_sheet": GATE,
    "sheet_entry": GATE,
    "admin_mark": GATE,
    "marked_entry": GATE,
    "classroom_pass": GATE,
    "credential": STAFF_AFFAIRS,
    "auth_session": STAFF_AFFAIRS,
    "account_code": STAFF_AFFAIRS,
}
# Any user's request may add rows to these, as its own records or as side effects.
SIDE_EFFECT_TABLES = {
    *("audit_event", "notification", "outbox_job", "day_total", "unexcused_day", "changed_sheet"),
    *("device_token", "import_upload", "report_job", "media"),
}
