import psycopg
import pytest

from tests.support.media import upload_file
from tests.support.plan import PLAN_READERS, PLAN_WRITERS, EvaluationClient
from tests.support.school import list_other_profiles


@pytest.fixture
def photo_key(evaluator, criterion):
    """A photo of a rated criterion."""
    evaluator.rate(criterion, rating=3)
    key = upload_file(evaluator.user)
    evaluator.attach_photo(criterion, key).raise_for_status()
    return key


@pytest.mark.parametrize("profile", PLAN_READERS)
def test_reader_gets_ratings_and_photos(school, photo_key, profile):
    client = EvaluationClient(school, profile)

    assert client.get_evaluation()["average_rating"] == 3
    assert client.user.get(f"/media/{photo_key}").status_code == 200


@pytest.mark.parametrize("profile", list_other_profiles(*PLAN_READERS))
def test_other_staff_cannot_read_the_evaluation(school, photo_key, profile):
    user = school.add_user(profile)

    assert user.get("/self-evaluations").status_code == 403
    assert user.get(f"/media/{photo_key}").status_code == 404
    assert user.run_sql("SELECT 1 FROM criterion_rating UNION SELECT 1 FROM framework_item") == []


@pytest.mark.parametrize("profile", PLAN_WRITERS)
def test_writer_rates_and_edits(school, criterion, profile):
    client = EvaluationClient(school, profile)

    responses = [
        client.rate(criterion, rating=1),
        client.save_item(),
        client.remove_item(criterion),
    ]

    assert {response.status_code for response in responses} == {204}


@pytest.mark.parametrize("profile", list_other_profiles(*PLAN_WRITERS))
def test_other_staff_cannot_write_the_evaluation(school, criterion, photo_key, profile):
    client = EvaluationClient(school, profile)

    responses = [
        client.rate(criterion, rating=1),
        client.attach_photo(criterion, photo_key),
        client.user.delete(f"/self-evaluations/photos/{photo_key}"),
        client.save_item(),
        client.remove_item(criterion),
    ]

    assert {response.status_code for response in responses} == {403}
    assert client.user.run_sql("UPDATE criterion_rating SET rating = 1 RETURNING rating") == []


def test_nobody_can_delete_a_framework_item(principal):
    with pytest.raises(psycopg.errors.InsufficientPrivilege):
        principal.run_sql("DELETE FROM framework_item")


def test_other_school_cannot_rate_a_criterion(other_school, criterion):
    assert EvaluationClient(other_school).rate(criterion, rating=1).status_code == 404
