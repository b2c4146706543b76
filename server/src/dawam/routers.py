"""Every feature's router, in alphabetical order."""

from dawam.features.accounts.router import router as accounts_router
from dawam.features.attendance.router import router as attendance_router
from dawam.features.audit.router import router as audit_router
from dawam.features.auth.router import router as auth_router
from dawam.features.calendar.router import router as calendar_router
from dawam.features.classes.router import router as classes_router
from dawam.features.counselling.router import router as counselling_router
from dawam.features.covers.router import router as covers_router
from dawam.features.dashboard.router import router as dashboard_router
from dawam.features.exams.router import router as exams_router
from dawam.features.exits.router import router as exits_router
from dawam.features.grades.router import router as grades_router
from dawam.features.health.router import router as health_router
from dawam.features.imports.router import router as imports_router
from dawam.features.live.router import router as live_router
from dawam.features.media.router import router as media_router
from dawam.features.nominations.router import router as nominations_router
from dawam.features.notifications.router import router as notifications_router
from dawam.features.plan.router import router as plan_router
from dawam.features.reports.router import router as reports_router
from dawam.features.school_life.router import router as school_life_router
from dawam.features.schools.router import router as schools_router
from dawam.features.self_evaluation.router import router as self_evaluation_router
from dawam.features.setup.router import router as setup_router
from dawam.features.sheets.router import router as sheets_router
from dawam.features.staff.router import router as staff_router
from dawam.features.strategies.router import router as strategies_router
from dawam.features.students.router import router as students_router
from dawam.features.timetable.router import router as timetable_router
from dawam.features.timetable_editor.router import router as timetable_editor_router
from dawam.features.visits.router import router as visits_router

ROUTERS = [
    accounts_router,
    audit_router,
    attendance_router,
    auth_router,
    calendar_router,
    classes_router,
    counselling_router,
    covers_router,
    dashboard_router,
    exits_router,
    grades_router,
    exams_router,
    health_router,
    imports_router,
    live_router,
    media_router,
    nominations_router,
    notifications_router,
    plan_router,
    reports_router,
    school_life_router,
    schools_router,
    self_evaluation_router,
    setup_router,
    sheets_router,
    staff_router,
    strategies_router,
    timetable_editor_router,
    students_router,
    timetable_router,
    visits_router,
]
