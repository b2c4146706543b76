INDICATOR_COLUMNS = """
    indicator.id, goal_id, name, source, direction, CAST(target AS float), unit,
    (
        SELECT json_build_object('id', id, 'full_name', full_name)
        FROM staff_member WHERE id = owner_id
    ) AS owner,
    (
        SELECT coalesce(json_agg(indicator_value ORDER BY measured_on), '[]')
        FROM indicator_value WHERE indicator_id = indicator.id
    ) AS entered_values
"""

LIST_INDICATORS = f"""
    SELECT {INDICATOR_COLUMNS} FROM indicator JOIN plan_goal ON plan_goal.id = goal_id
    WHERE academic_year_id = :year_id ORDER BY indicator.created_at, indicator.id
"""

GET_INDICATOR = f"""
    SELECT {INDICATOR_COLUMNS}, academic_year_id, title AS goal_title
    FROM indicator JOIN plan_goal ON plan_goal.id = goal_id WHERE indicator.id = :indicator_id
"""

COUNT_INDICATOR_WEEKS = """
    SELECT * FROM app.count_indicator_weeks(:year_id, CAST(:sources AS indicator_source[]))
"""

# A copy keeps created_at, and so its order. An owner who has since been disabled is left out.
COPY_GOALS = """
    WITH copied_goal AS (
        INSERT INTO plan_goal (school_id, academic_year_id, title, copied_from_id, created_at)
        SELECT school_id, :year_id, title, id, created_at FROM plan_goal
        WHERE academic_year_id = :previous_year_id
        ON CONFLICT (academic_year_id, copied_from_id) DO NOTHING
        RETURNING id, copied_from_id
    )
    INSERT INTO indicator (
        school_id, goal_id, name, source, direction, target, unit, owner_id, created_at
    )
    SELECT school_id, copied_goal.id, name, source, direction, target, unit,
        (SELECT id FROM staff_member WHERE id = owner_id AND active), created_at
    FROM indicator JOIN copied_goal ON copied_goal.copied_from_id = goal_id
"""
