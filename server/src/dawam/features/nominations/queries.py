from dawam.features.classes.queries import CLASS_NAME
from dawam.features.students.queries import STUDENTS

NOMINATIONS = f"""
    SELECT nomination.*,
        coalesce(
            (SELECT json_build_object(
                'id', id, 'full_name', full_name, 'school_class', {CLASS_NAME}
            ) FROM {STUDENTS} WHERE id = nomination.student_id),
            (SELECT json_build_object('id', id, 'full_name', full_name, 'school_class', NULL)
                FROM app.list_own_nominees() WHERE id = nomination.student_id)
        ) AS student,
        (SELECT full_name FROM staff_member WHERE id = teacher_id) AS teacher_name,
        (SELECT full_name FROM staff_member WHERE id = reviewed_by) AS reviewer_name
    FROM gifted_nomination AS nomination
"""

GET_NOMINATION = f"{NOMINATIONS} WHERE id = :id"

# Those awaiting review come first, oldest first. The rest follow, latest decision first.
LIST_NOMINATIONS = f"""
    {NOMINATIONS} ORDER BY reviewed_at DESC NULLS FIRST, created_at, id OFFSET :offset LIMIT :limit
"""

REVIEW_NOMINATION = "SELECT app.review_nomination(:id, CAST(:state AS nomination_state), :note)"
