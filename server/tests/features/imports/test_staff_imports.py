from tests.support.factory import generate_email
from tests.support.import_files import (
    STAFF_HEADER,
    TIMETABLE_HEADER,
    build_csv,
    commit_file,
    preview_file,
)

FIND_MEMBERS = """
    SELECT full_name, role, email FROM staff_member JOIN staff_detail ON staff_id = id
    WHERE full_name LIKE %s
"""


def build_file(*rows):
    return build_csv([STAFF_HEADER, *rows])


def get_email(user):
    return user.run_sql("SELECT email FROM staff_detail WHERE staff_id = %s", user.id)[0].email


def list_error_codes(user, *rows):
    return [error["code"] for error in preview_file(user, "staff", build_file(*rows))["errors"]]


def test_new_member_is_created_with_the_files_role(principal):
    email = generate_email()

    commit_file(principal, "staff", build_file(("نايف عمر", email, "وكيل")))

    assert principal.run_sql(FIND_MEMBERS, "نايف%") == [("نايف عمر", "deputy", email)]


def test_only_members_with_an_email_are_invited(principal):
    content = build_file(("نايف عمر", generate_email()), ("بدر سعد", ""))

    [invitation] = commit_file(principal, "staff", content).json()["invitations"]

    assert (invitation["full_name"], bool(invitation["code"])) == ("نايف عمر", True)


def test_importing_again_changes_nothing(principal):
    content = build_file(("نايف عمر", generate_email()), ("بدر سعد", ""))
    commit_file(principal, "staff", content)

    result = commit_file(principal, "staff", content).json()

    assert (result["counts"]["unchanged"], result["invitations"]) == (2, [])


def test_teacher_created_by_choice_is_not_created_again(principal):
    content = build_file(("بدر سعد", ""))
    commit_file(principal, "staff", content, teachers={"بدر سعد": None})

    assert preview_file(principal, "staff", content)["has_changes"] is False


def test_teacher_created_by_a_timetable_gets_the_email_and_full_name(principal):
    timetable = build_csv([TIMETABLE_HEADER, ["Sunday", 1, "9-1", "علوم", "نايف"]])
    commit_file(principal, "timetable", timetable)
    email = generate_email()

    commit_file(principal, "staff", build_file(("نايف عمر الشهري", email)))

    assert principal.run_sql(FIND_MEMBERS, "نايف%") == [("نايف عمر الشهري", "teacher", email)]


def test_members_absent_from_the_file_stay_active(principal):
    commit_file(principal, "staff", build_file(("نايف عمر", "")), withdraw_missing=True)

    assert principal.run_sql("SELECT id FROM staff_member WHERE NOT active") == []


def test_existing_role_is_not_changed(school, principal):
    row = ("خالد العتيبي", get_email(school.teacher), "principal")

    assert list_error_codes(principal, row) == ["role_differs"]


def test_existing_email_is_not_changed(principal):
    assert list_error_codes(principal, ("خالد العتيبي", generate_email())) == ["email_differs"]


def test_email_of_another_school_is_a_row_error(principal, other_school):
    row = ("نايف عمر", get_email(other_school.teacher))

    assert list_error_codes(principal, row) == ["email_unavailable"]


def test_deputy_cannot_import_a_leader(school):
    row = ("نايف عمر", generate_email(), "principal")

    assert list_error_codes(school.add_user("staff_affairs_deputy"), row) == ["role_not_permitted"]


def test_deputy_cannot_rename_the_principal(school, principal):
    row = ("اسم آخر", get_email(principal))

    assert list_error_codes(school.add_user("staff_affairs_deputy"), row) == ["role_not_permitted"]
