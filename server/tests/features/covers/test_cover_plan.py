from datetime import UTC, date, datetime, timedelta

from dawam.features.calendar.models import Term
from tests.support.covers import build_choice, list_proposed_names
from tests.support.factory import TODAY, at_time

LAST_MONDAY = TODAY - timedelta(weeks=1)
SUNDAY = TODAY - timedelta(days=1)


def list_candidates(desk, cover, choices=()):
    body = {"date": TODAY, "choices": choices}
    items = desk.user.post(f"/covers/{cover['id']}/candidates", body).json()
    return [(item["teacher"]["full_name"], item["exclusion"]) for item in items]


def propose(desk, *choices):
    return desk.user.post("/covers/propose", {"date": TODAY, "choices": choices}).json()["covers"]


def test_acceptance_05_exempt_teacher_and_teacher_at_the_limit_are_not_proposed(school, desk):
    desk.add_teacher("أحمد", is_exempt=True)
    at_limit = desk.add_teacher("بدر")
    eligible = desk.add_teacher("ياسر")
    school.add_lesson(school.teacher, weekday=0)
    desk.set_limit(1)
    desk.assign(at_limit, SUNDAY)
    for week_count in (1, 2):
        desk.assign(eligible, TODAY - timedelta(weeks=week_count))

    desk.mark_absent(school.teacher)

    [cover] = desk.list_covers()
    assert list_proposed_names([cover]) == ["ياسر"]
    assert list_candidates(desk, cover) == [
        ("ياسر", None),
        ("أحمد", "exempt"),
        ("خالد العتيبي", "absent"),
        ("بدر", "at_limit"),
    ]


def test_ties_follow_arabic_alphabetical_order(school, desk):
    # By code point, "Adam" would come first and the damma would put "مُحمد" after "مساعد".
    for full_name in ("Adam", "مساعد", "مُحمد", "أيمن"):
        desk.add_teacher(full_name)
    desk.mark_absent(school.teacher)

    names = [name for name, _ in list_candidates(desk, desk.list_covers()[0])]

    assert names[:4] == ["أيمن", "مُحمد", "مساعد", "Adam"]


def test_fewest_covers_in_the_term_comes_first(school, desk):
    first_by_name = desk.add_teacher("أحمد")
    desk.add_teacher("ياسر")
    desk.assign(first_by_name, LAST_MONDAY)

    desk.mark_absent(school.teacher)

    assert list_proposed_names(desk.list_covers()) == ["ياسر"]


def test_covers_of_an_earlier_term_do_not_count(factory, school, desk, colleague):
    desk.assign(colleague, LAST_MONDAY)
    factory.update(school.term, ends_on=date(2027, 1, 7))
    year = {"school_id": school.id, "academic_year_id": school.year.id}
    factory.add(Term(name="الثاني", starts_on=SUNDAY, ends_on=school.year.ends_on, **year))

    assert colleague.get("/covers/inbox").json()["term_count"] == 0


def test_week_starts_on_sunday_in_the_schools_timezone(desk, colleague, clock):
    desk.assign(colleague)

    clock.now = datetime(2027, 1, 16, 21, 30, tzinfo=UTC)

    assert colleague.get("/covers/inbox").json()["week_count"] == 0


def test_only_teachers_are_candidates(school, desk):
    school.add_user("gate", "حارس")
    school.add_user("counsellor", "موجه")
    school.add_lesson(school.add_user("gate", "مناوب"), period_index=1)
    desk.mark_absent(school.teacher)

    candidates = list_candidates(desk, desk.list_covers()[0])

    assert candidates == [("مناوب", None), ("خالد العتيبي", "absent")]


def test_cover_with_nobody_eligible_stays_open_with_its_reasons(school, desk, colleague):
    school.add_lesson(colleague, school.other_class)

    desk.mark_absent(school.teacher)

    proposal = desk.list_covers()[0]["proposal"]
    assert proposal["state"] == "open"
    assert proposal["exclusions"] == [
        {"reason": "absent", "count": 1},
        {"reason": "teaching", "count": 1},
    ]


def test_ended_lesson_gets_no_proposal(school, desk, colleague, clock):
    clock.now = at_time(9, 15)

    desk.mark_absent(school.teacher)

    assert desk.list_covers()[0]["proposal"] is None


def test_leaders_choice_counts_toward_the_other_proposals(school, desk):
    desk.add_teacher("أحمد")
    chosen = desk.add_teacher("ياسر")
    school.add_lesson(school.teacher, period_index=4)
    desk.mark_absent(school.teacher)

    covers = propose(desk, build_choice(desk.list_covers()[0], chosen))

    assert list_proposed_names(covers) == ["ياسر", "أحمد"]


def test_choice_that_became_invalid_gives_way_to_the_proposal(school, desk, colleague):
    chosen = desk.add_teacher("ياسر")
    desk.mark_absent(school.teacher, chosen)

    covers = propose(desk, build_choice(desk.list_covers()[0], chosen))

    assert list_proposed_names(covers) == ["فيصل الجهني"]


def test_holder_of_a_cover_is_a_candidate_for_it(desk, colleague):
    desk.set_limit(1)

    cover = desk.assign(colleague)

    assert list_candidates(desk, cover)[0] == ("فيصل الجهني", None)


def test_fairness_lists_week_and_term_counts(desk, colleague):
    desk.assign(colleague, LAST_MONDAY)
    desk.assign(colleague)

    teachers = desk.user.get("/covers/fairness").json()["teachers"]

    assert [(item["full_name"], item["week_count"], item["term_count"]) for item in teachers] == [
        ("فيصل الجهني", 1, 2),
        ("خالد العتيبي", 0, 0),
    ]


def test_dashboard_counts_todays_covers(school, desk, colleague):
    for period_index in (1, 5, 6):
        school.add_lesson(school.teacher, period_index=period_index)
    desk.mark_absent(school.teacher)
    _, current, later, _ = desk.list_covers()
    desk.confirm(build_choice(current, colleague), build_choice(later, colleague))
    colleague.post(f"/covers/{current['id']}/acknowledge")

    totals = school.add_user("deputy").get("/dashboard").json()["covers"]

    assert totals.pop("next_open_lesson")["period_index"] == 6
    assert totals == {
        "open_count": 1,
        "missed_count": 1,
        "filled_count": 2,
        "unacknowledged_count": 1,
    }
