from dawam.features.classes.queries import CLASS_NAME
from dawam.features.students.queries import STUDENTS

# The join drops the permits of students whom the caller may no longer read.
PERMITS = f"""
    SELECT permit.id, app.get_permit_state(state, valid_until) AS state, reason, collector,
        valid_from, valid_until, requested_by, decided_at, used_at,
        json_build_object(
            'id', student.id, 'full_name', full_name, 'student_no', student_no,
            'photo_key', photo_key, 'school_class', {CLASS_NAME}
        ) AS student,
        (SELECT full_name FROM staff_member WHERE id = requested_by) AS requester_name,
        (SELECT full_name FROM staff_member WHERE id = decided_by) AS decider_name,
        (SELECT full_name FROM staff_member WHERE id = scanned_by) AS scanner_name
    FROM exit_permit AS permit JOIN {STUDENTS} ON student.id = student_id
"""

GET_PERMIT = f"""
    SELECT permit.*, (SELECT token FROM exit_token WHERE permit_id = id AND state = 'issued')
    FROM ({PERMITS} WHERE permit.id = :id) AS permit
"""

# Requests first, then issued permits, then the rest: the order of permit_state.
LIST_CURRENT_PERMITS = f"""
    {PERMITS} WHERE valid_from >= :day_start
    ORDER BY state, valid_from, id OFFSET :offset LIMIT :limit
"""
LATEST_FIRST = "ORDER BY valid_from DESC, id OFFSET :offset LIMIT :limit"
LIST_PAST_PERMITS = f"{PERMITS} WHERE valid_from < :day_start {LATEST_FIRST}"
LIST_STUDENT_PERMITS = f"{PERMITS} WHERE student_id = :student_id {LATEST_FIRST}"

LIST_OPEN_PASSES = """
    SELECT id, student_id, destination, started_at FROM classroom_pass
    WHERE (class_id, date, period_index) = (:class_id, :date, :period_index)
        AND ended_at IS NULL AND expires_at > app.get_now()
    ORDER BY started_at, id
"""

START_PASS = """
    SELECT app.start_classroom_pass(
        :id, :class_id, :date, :period_index, :student_id, CAST(:destination AS pass_destination)
    )
"""
