import pytest

from tests.support.media import upload_file


def test_rating_keeps_the_evidence(evaluator, criterion):
    evaluator.rate(criterion, rating=2, evidence="محضر الاجتماع")

    evaluator.rate(criterion, rating=3)

    stored = evaluator.list_criteria()[0]
    assert (stored["rating"], stored["evidence"]) == (3, "محضر الاجتماع")


def test_rating_can_be_cleared(evaluator, criterion):
    evaluator.rate(criterion, rating=2)

    evaluator.rate(criterion, rating=None)

    assert evaluator.get_evaluation()["average_rating"] is None


@pytest.mark.parametrize("rating", [0, 5, 2.5])
def test_rating_outside_the_scale_is_refused(evaluator, criterion, rating):
    assert evaluator.rate(criterion, rating=rating).status_code == 422


def test_standard_cannot_be_rated(evaluator):
    assert evaluator.rate(evaluator.list_standards()[0], rating=3).status_code == 404


def test_domain_averages_its_rated_criteria(evaluator):
    criteria = evaluator.list_criteria()
    for index, rating in [(0, 4), (1, 3), (5, 1), (-1, 4)]:
        evaluator.rate(criteria[index], rating=rating)

    domain = evaluator.get_evaluation()["domains"][0]

    assert (domain["average_rating"], domain["rated_count"]) == (2.67, 3)


def test_weakest_criteria_are_the_lowest_first(evaluator):
    for criterion, rating in zip(evaluator.list_criteria(), [3, 4, 1, 2], strict=False):
        evaluator.rate(criterion, rating=rating)

    weakest = evaluator.get_evaluation()["weakest_criteria"]

    assert [criterion["code"] for criterion in weakest] == ["1.1.3", "1.2.1", "1.1.1"]


def test_each_year_has_its_own_rating(evaluator, criterion, previous_year):
    evaluator.rate(criterion, previous_year, rating=2)
    evaluator.rate(criterion, rating=4)

    stored = evaluator.list_criteria()[0]

    assert (stored["previous_rating"], stored["rating"]) == (2, 4)


def test_attaching_a_photo_twice_stores_it_once(evaluator, criterion):
    key = upload_file(evaluator.user)
    evaluator.attach_photo(criterion, key)

    evaluator.attach_photo(criterion, key).raise_for_status()

    assert evaluator.list_criteria()[0]["photo_keys"] == [key]


def test_deleted_photo_leaves_the_criterion(evaluator, criterion):
    key = upload_file(evaluator.user)
    evaluator.attach_photo(criterion, key).raise_for_status()

    evaluator.user.delete(f"/self-evaluations/photos/{key}")

    assert evaluator.list_criteria()[0]["photo_keys"] == []


def test_thirteenth_photo_is_refused(evaluator, criterion):
    for _ in range(12):
        evaluator.attach_photo(criterion, upload_file(evaluator.user)).raise_for_status()

    response = evaluator.attach_photo(criterion, upload_file(evaluator.user))

    assert response.json()["code"] == "evidence_photo_limit"
