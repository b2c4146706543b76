from dawam.features.classes.queries import CLASS_NAME

HEADER_COLUMNS = f"""
    exam.id, assessment_id, title, {CLASS_NAME} AS school_class, subject, date, max_score,
    is_printed, (class_id, subject) IN (SELECT * FROM app.list_taught_courses()) AS can_edit
"""
EXAM_TABLES = """
    exam JOIN (SELECT id AS assessment_id, title, date, max_score, created_at FROM assessment)
        AS assessment USING (assessment_id)
"""

LIST_EXAMS = f"""
    SELECT page.*, (SELECT count(*) FROM omr_result WHERE exam_id = page.id) AS graded_count, (
        SELECT count(DISTINCT student_id) FROM enrolment WHERE class_id = page.class_id AND (
            app.includes_date(starts_on, ends_on, date)
            OR app.includes_date(starts_on, ends_on, greatest(date, :today))
        )
    ) AS student_count
    FROM (
        SELECT {HEADER_COLUMNS}, class_id, created_at,
            jsonb_array_length(questions) AS question_count
        FROM {EXAM_TABLES}
        WHERE coalesce(assessment_id = :assessment_id, true)
        ORDER BY date DESC, created_at DESC, exam.id LIMIT :limit OFFSET :offset
    ) AS page
    ORDER BY date DESC, created_at DESC, id
"""

GET_EXAM = f"""
    SELECT {HEADER_COLUMNS}, exam_number, revision, is_key_only, questions, pdf_key
    FROM {EXAM_TABLES} WHERE exam.id = :exam_id
"""

# The class now, or on the exam's date if that is later, and those who sat the exam and then left.
LIST_STUDENTS = """
    SELECT member.*, seat_number, app.encode_score(value, is_absent, done) AS gradebook_score,
        to_jsonb(omr_result) AS result
    FROM exam CROSS JOIN LATERAL (
        SELECT student.id, full_name, bool_or(is_current AND left_on IS NULL) AS is_enrolled
        FROM assessment,
            LATERAL (VALUES (greatest(date, :today), true), (date, false))
                AS roster (day, is_current),
            app.list_course_students(class_id, subject, day, ARRAY[assessment.id]) AS student
        WHERE assessment.id = exam.assessment_id GROUP BY student.id, full_name
    ) AS member
    LEFT JOIN exam_seat ON (exam_seat.exam_id, exam_seat.student_id) = (exam.id, member.id)
    LEFT JOIN omr_result ON (omr_result.exam_id, omr_result.student_id) = (exam.id, member.id)
    LEFT JOIN score ON (score.assessment_id, score.student_id) = (exam.assessment_id, member.id)
    WHERE exam.id = :exam_id ORDER BY full_name COLLATE "ar-x-icu", member.id
"""

NEXT_EXAM_NUMBER = "SELECT nextval('exam_number_sequence')"

ADD_SEATS = """
    INSERT INTO exam_seat (exam_id, student_id, school_id, class_id, subject, seat_number)
    SELECT id, student_id, school_id, class_id, subject,
        number + (SELECT coalesce(max(seat_number), 0) FROM exam_seat WHERE exam_id = :exam_id)
    FROM exam, unnest(CAST(:student_ids AS uuid[])) WITH ORDINALITY AS seat (student_id, number)
    WHERE id = :exam_id
"""

# Returns no row for a replay, which therefore cannot undo a later edit in the gradebook.
SAVE_RESULT = """
    INSERT INTO omr_result AS stored (
        exam_id, student_id, school_id, class_id, subject, scan_id, answers, score
    )
    SELECT exam.id, :student_id, exam.school_id, exam.class_id, exam.subject, :scan_id, answers,
        app.calculate_exam_score(questions, answers, max_score)
    FROM exam JOIN assessment ON assessment.id = assessment_id,
        CAST(:answers AS integer[]) AS answers
    WHERE exam.id = :exam_id
    ON CONFLICT (exam_id, student_id) DO UPDATE
    SET scan_id = excluded.scan_id, answers = excluded.answers, score = excluded.score,
        image_key = CASE WHEN stored.scan_id = excluded.scan_id THEN stored.image_key END
    WHERE (stored.scan_id, stored.answers) <> (excluded.scan_id, excluded.answers)
    RETURNING score
"""

# A null student_id deletes every result. A manually edited gradebook score stays.
DELETE_RESULTS = """
    WITH deleted AS (
        DELETE FROM omr_result WHERE exam_id = :exam_id AND coalesce(student_id = :student_id, true)
        RETURNING student_id, omr_result.score AS result_score
    ), cleared AS (
        UPDATE score SET value = NULL FROM deleted
        WHERE assessment_id = :assessment_id AND score.student_id = deleted.student_id
            AND value = result_score
    )
    SELECT count(*) FROM deleted
"""
