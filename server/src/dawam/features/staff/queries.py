from dawam.features.classes.queries import CLASS_ORDER

STAFF_ROWS = """
    SELECT member.id, full_name, role, has_been_counsellor, email, mfa_enrolled, cover_exempt,
        exempt_reason, status, code_expires_at,
        coalesce(kinds, '{}') AS assignment_kinds, coalesce(subjects, '{}') AS subjects
    FROM app.list_account_statuses() AS account
    JOIN staff_member AS member ON member.id = account.staff_id
    JOIN staff_detail USING (staff_id)
    LEFT JOIN (
        SELECT staff_id, array_agg(DISTINCT CAST(kind AS text)) AS kinds,
            array_remove(array_agg(DISTINCT subject), NULL) AS subjects
        FROM assignment WHERE ends_on IS NULL OR ends_on >= :today GROUP BY staff_id
    ) AS held USING (staff_id)
"""

LIST_STAFF = f"""{STAFF_ROWS}
    ORDER BY NOT active, role = 'teacher', role, full_name, member.id OFFSET :offset LIMIT :limit
"""

GET_ACCOUNT = f"""
    SELECT staff.*, app.can_manage_staff(staff.id) AS can_manage,
        app.has_mail_relay() AS has_mail_relay,
        ARRAY(
            SELECT json_build_object(
                'kind', kind, 'subject', subject, 'is_timetabled', is_timetabled,
                'school_class', to_json(school_class)
            )
            FROM assignment LEFT JOIN school_class ON school_class.id = scope_class_id
            WHERE staff_id = :id AND (ends_on IS NULL OR ends_on >= :today)
            ORDER BY kind, subject, {CLASS_ORDER}
        ) AS assignments,
        ARRAY(
            SELECT DISTINCT ON (weekday, period_index, grade, section) json_build_object(
                'weekday', weekday, 'period_index', period_index, 'subject', subject,
                'school_class', to_json(school_class)
            )
            FROM lesson JOIN school_class ON school_class.id = class_id
            WHERE teacher_id = :id AND (ends_on IS NULL OR ends_on >= :today)
            ORDER BY weekday, period_index, grade, section, starts_on
        ) AS lessons,
        ARRAY(
            SELECT json_build_object(
                'date', date, 'period_index', period_index, 'absent_teacher_name', absent.full_name
            )
            FROM cover_assignment JOIN staff_member AS absent ON absent.id = absent_teacher_id
            WHERE cover_teacher_id = :id AND date >= :today ORDER BY date, period_index
        ) AS upcoming_covers
    FROM ({STAFF_ROWS} WHERE member.id = :id) AS staff
"""

INSERT_MEMBERS = """
    INSERT INTO staff_member (id, school_id, full_name, role)
    SELECT id, :school_id, full_name, role
    FROM jsonb_populate_recordset(CAST(NULL AS staff_member), CAST(:members AS jsonb))
"""

INSERT_DETAILS = """
    INSERT INTO staff_detail (staff_id, school_id, email, cover_exempt, exempt_reason)
    SELECT id, :school_id, email, exempt_reason IS NOT NULL, exempt_reason
    FROM jsonb_to_recordset(CAST(:members AS jsonb))
        AS member (id uuid, email text, exempt_reason text)
"""

REQUESTED_ASSIGNMENTS = """
    SELECT member.id, requested.kind, requested.scope_class_id, requested.subject
    FROM jsonb_to_recordset(CAST(:members AS jsonb)) AS member (id uuid, assignments jsonb),
        jsonb_populate_recordset(CAST(NULL AS assignment), member.assignments) AS requested
"""

STORED_ASSIGNMENTS = """
    SELECT staff_id, kind, scope_class_id, subject FROM assignment WHERE NOT is_timetabled
"""

# EXCEPT rather than ON CONFLICT: a deputy may keep an assignment that they could not grant.
INSERT_ASSIGNMENTS = f"""
    INSERT INTO assignment (school_id, staff_id, kind, scope_class_id, subject)
    SELECT :school_id, * FROM ({REQUESTED_ASSIGNMENTS} EXCEPT {STORED_ASSIGNMENTS}) AS added
"""

DELETE_ASSIGNMENTS = f"""
    DELETE FROM assignment AS stored
    WHERE staff_id = :id AND NOT is_timetabled AND NOT EXISTS (
        SELECT FROM ({REQUESTED_ASSIGNMENTS}) AS kept
        WHERE (kept.kind, kept.scope_class_id, kept.subject)
            IS NOT DISTINCT FROM (stored.kind, stored.scope_class_id, stored.subject)
    )
"""

RESET_PASSWORDS = """
    SELECT staff_id, issued.*
    FROM unnest(
        CAST(:staff_ids AS uuid[]), CAST(:code_hashes AS text[]), CAST(:encrypted_codes AS text[])
    ) AS code (staff_id, code_hash, encrypted_code),
        app.reset_password(staff_id, code_hash, encrypted_code) AS issued
"""
