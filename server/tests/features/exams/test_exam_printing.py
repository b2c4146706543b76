from datetime import timedelta

from tests.support.exams import add_exam, get_exam, print_exam, put_questions, save_result
from tests.support.factory import TODAY
from tests.support.media import PDF, upload_file


def get_seats(exam):
    return {student["full_name"]: student["seat_number"] for student in exam["students"]}


def withdraw_student(factory, student):
    sql = "UPDATE enrolment SET ends_on = :ends_on WHERE student_id = :student_id"
    factory.run_sql(sql, ends_on=TODAY - timedelta(days=1), student_id=student.id)


def attach_pdf(user, exam):
    body = {"pdf_key": upload_file(user, "pdf"), "revision": exam["revision"]}
    user.put(f"/exams/{exam['id']}/pdf", body).raise_for_status()


def reword_exam(user, exam):
    put_questions(user, exam, [question | {"text": "جديد"} for question in exam["questions"]])


def test_roster_change_moves_no_seat(factory, school, exam):
    print_exam(school.teacher, exam)
    withdraw_student(factory, school.students[2])
    school.add_student("إبراهيم ناصر")

    seats = get_seats(print_exam(school.teacher, exam).json())

    assert seats == {"أحمد علي": 1, "بدر فهد": 2, "إبراهيم ناصر": 4}


def test_student_who_left_after_the_exam_can_be_graded(factory, school):
    exam = add_exam(school, date=TODAY - timedelta(days=3))
    withdraw_student(factory, school.students[0])

    student = get_exam(school.teacher, exam)["students"][0]

    assert (student["full_name"], student["is_enrolled"]) == ("أحمد علي", False)
    assert save_result(school.teacher, exam, school.students[0]).status_code == 200


def test_acceptance_11_pdf_is_stored_as_media(school, principal, exam):
    attach_pdf(school.teacher, exam)

    assert principal.get(f"/media/{get_exam(principal, exam)['pdf_key']}").content == PDF


def test_rewording_drops_the_pdf(school, exam):
    attach_pdf(school.teacher, exam)

    reword_exam(school.teacher, exam)

    assert get_exam(school.teacher, exam)["pdf_key"] is None


def test_pdf_of_an_earlier_revision_is_ignored(school, exam):
    reword_exam(school.teacher, exam)

    attach_pdf(school.teacher, exam)

    assert get_exam(school.teacher, exam)["pdf_key"] is None
