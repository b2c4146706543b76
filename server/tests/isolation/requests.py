"""Builds one request for each operation of the OpenAPI file, aimed at a school's real records."""

import json
import secrets
from datetime import timedelta
from functools import cache
from uuid import uuid4

from dev.openapi import OPENAPI_PATH
from tests.support.factory import NOW, TODAY

DOCUMENT = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))
OPERATIONS = [
    (method.upper(), path, operation)
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
    if "security" in operation and not path.startswith("/auth/")
]
# Deletions go last, so that the other requests find their records.
OPERATIONS.sort(key=lambda item: item[0] == "DELETE")

# The table that each id parameter or field refers to.
ID_TABLES = {
    "absence_id": "teacher_absence",
    "activity_id": "activity",
    "arrival_id": "admin_mark",
    "assessment": "assessment",
    "assessment_id": "assessment",
    "case_id": "counselling_case",
    "class_id": "school_class",
    "cover_id": "cover_assignment",
    "criterion_id": "framework_item",
    "event_id": "calendar_event",
    "exam_id": "exam",
    "excuse_id": "admin_mark",
    "goal_id": "plan_goal",
    "holiday_id": "holiday",
    "incident_id": "incident",
    "indicator_id": "indicator",
    "item_id": "framework_item",
    "job_id": "report_job",
    "lesson_id": "lesson",
    "log_id": "strategy_log",
    "nomination_id": "gifted_nomination",
    "note_id": "case_note",
    "notification_id": "notification",
    "owner_id": "staff_member",
    "parent_id": "framework_item",
    "pass_id": "classroom_pass",
    "permit_id": "exit_permit",
    "recipient_id": "student",
    "recognition_id": "recognition",
    "schedule_id": "bell_schedule",
    "staff_id": "staff_member",
    "student_id": "student",
    "teacher_id": "staff_member",
    "upload_id": "import_upload",
    "value_id": "indicator_value",
    "visit_id": "visit",
    "year_id": "academic_year",
}
QUERIES = {
    "key": "SELECT id FROM media WHERE school_id = :school_id",
    "new_teacher_id": """
        SELECT id FROM staff_member WHERE school_id = :school_id AND role = 'deputy'
    """,
    "sheet_id": """
        SELECT concat_ws('_', class_id, date, period_index) FROM lesson_sheet
        WHERE school_id = :school_id AND is_recorded ORDER BY starts_at DESC
    """,
    "staff_id": "SELECT teacher_id FROM lesson WHERE school_id = :school_id",
    "token": "SELECT token FROM exit_token WHERE school_id = :school_id",
}
# Optional in the schema, but required by a validator.
CONDITIONAL_FIELDS = {"attendance", "max_score"}
TEXT_BY_FORMAT = {
    "date": str(TODAY),
    "date-time": NOW.isoformat(),
    "email": "someone@school.example",
    "time": "08:00",
}
TEXT_BY_NAME = {
    "end_time": "08:45",
    "phone": "0500000000",
    "subject": "رياضيات",
    "timezone": "Asia/Riyadh",
    "valid_until": (NOW + timedelta(hours=1)).isoformat(),
}


class RequestBuilder:
    def __init__(self, world):
        self.world = world
        self.find_value = cache(self.query_value)

    def query_value(self, name):
        name = "staff_id" if ID_TABLES.get(name) == "staff_member" else name
        sql = QUERIES.get(name) or f"SELECT id FROM {ID_TABLES[name]} WHERE school_id = :school_id"
        rows = self.world.factory.run_sql(f"{sql} LIMIT 1", school_id=self.world.school_id)
        return str(rows[0][0])

    def build_id(self, name):
        if name in ("id", "scan_id") or name.endswith("key"):
            return str(uuid4())
        if name == "new_teacher_id":
            return self.find_value(name)
        return self.find_value("_".join(name.removesuffix("s").split("_")[-2:]))

    def build_value(self, schema, name):
        if "$ref" in schema:
            schema = DOCUMENT["components"]["schemas"][schema["$ref"].rsplit("/", 1)[1]]
        if choices := schema.get("anyOf") or schema.get("oneOf"):
            return self.build_value(choices[0], name)
        if "enum" in schema or "const" in schema:
            return schema.get("const") or schema["enum"][0]
        match schema.get("type"):
            case "object" if "properties" not in schema:
                return {self.find_value("student_id"): None} if name == "scores" else {}
            case "object":
                return {
                    field: self.build_value(schema["properties"][field], field)
                    for field in schema["properties"]
                    if field in schema.get("required", []) or field in CONDITIONAL_FIELDS
                }
            case "array":
                return [self.build_value(schema["items"], name)] * schema.get("minItems", 1)
            case "integer" | "number":
                return max(1, int(schema.get("minimum", 1)))
            case "boolean":
                return True
        if schema.get("format") == "uuid":
            return self.build_id(name)
        if name == "id":
            return f"item_{secrets.token_hex(4)}"
        if name == "sheet_id":
            return self.find_value(name)
        return TEXT_BY_NAME.get(name) or TEXT_BY_FORMAT.get(schema.get("format"), "x" * 12)

    def build_request(self, path, operation):
        """Return the path and the keyword arguments of `SignedInUser.send_request`."""
        options = {"params": {}}
        for parameter in operation.get("parameters", []):
            name = parameter["name"]
            if parameter["in"] == "path":
                path = path.replace(f"{{{name}}}", self.find_value(name))
            elif parameter.get("required"):
                options["params"][name] = self.build_value(parameter["schema"], name)
        content = operation.get("requestBody", {}).get("content", {})
        if "application/json" in content:
            options["json"] = self.build_value(content["application/json"]["schema"], "body")
        if "multipart/form-data" in content:
            options["data"] = self.build_value(content["multipart/form-data"]["schema"], "body")
            options["files"] = {"file": options["data"].pop("file").encode()}
        return path, options
