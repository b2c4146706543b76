"""SQL fragments that other features' queries include."""

# The class of the row's class_id column, as JSON.
CLASS_NAME = """
    (SELECT json_build_object('id', id, 'grade', grade, 'section', section)
        FROM school_class WHERE id = class_id)
"""

# Ordering by length first puts section "2" before "10".
CLASS_ORDER = "grade, length(section), section"
