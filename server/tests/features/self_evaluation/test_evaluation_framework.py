from tests.support.plan import EvaluationClient


def test_new_school_has_the_default_framework(evaluator):
    domains = evaluator.get_evaluation()["domains"]

    assert [len(domain["standards"]) for domain in domains] == [5, 2, 2, 2]
    assert all(2 <= standard["criterion_count"] <= 5 for standard in evaluator.list_standards())


def test_added_criterion_ends_its_standard(evaluator):
    evaluator.save_item(evaluator.list_standards()[0])

    added = evaluator.list_standards()[0]["criteria"][-1]
    assert (added["code"], added["title"]) == ("1.1.4", "بند جديد")


def test_added_domain_is_absent_from_earlier_years(evaluator, previous_year):
    evaluator.save_item()

    counts = [len(evaluator.get_evaluation(year)["domains"]) for year in (previous_year, None)]
    assert counts == [4, 5]


def test_criterion_takes_no_children(evaluator, criterion):
    assert evaluator.save_item(criterion).status_code == 422


def test_reworded_criterion_keeps_its_rating(evaluator, criterion):
    evaluator.rate(criterion, rating=3)

    evaluator.save_item(evaluator.list_standards()[0], criterion["id"], "صياغة أخرى")

    stored = evaluator.list_criteria()[0]
    assert (stored["title"], stored["rating"]) == ("صياغة أخرى", 3)


def test_removing_a_domain_leaves_the_previous_year_unchanged(evaluator, criterion, previous_year):
    evaluator.rate(criterion, previous_year, rating=2, evidence="شاهد")
    expected = evaluator.get_evaluation(previous_year)

    evaluator.remove_item(expected["domains"][0]).raise_for_status()

    assert evaluator.get_evaluation(previous_year) == expected


def test_removed_criterion_counts_for_the_previous_year_only(evaluator, criterion, previous_year):
    evaluator.rate(criterion, previous_year, rating=2)
    evaluator.rate(criterion, rating=4)

    evaluator.remove_item(criterion)

    evaluation = evaluator.get_evaluation()
    assert (evaluation["previous_average_rating"], evaluation["average_rating"]) == (2, None)


def test_criterion_of_a_removed_standard_cannot_be_rated(evaluator, criterion):
    evaluator.remove_item(evaluator.list_standards()[0])

    assert evaluator.rate(criterion, rating=3).status_code == 404


def test_other_school_keeps_its_framework(evaluator, other_school):
    evaluator.remove_item(evaluator.get_evaluation()["domains"][0])

    assert len(EvaluationClient(other_school).get_evaluation()["domains"]) == 4
