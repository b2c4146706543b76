from datetime import timedelta
from uuid import UUID, uuid4

import psycopg
import pytest

from dawam.features.media.service import delete_orphan_media
from tests.support.media import upload_file


def set_photo(user, student, key):
    user.run_sql("UPDATE student SET photo_key = %s WHERE id = %s", key, student.id)


def add_photo(user, student):
    key = upload_file(user, "portrait")
    set_photo(user, student, key)
    return key


@pytest.fixture
def run_cleanup(client, clock):
    def run_after(elapsed):
        clock.now += elapsed
        client.portal.call(delete_orphan_media, client.app.state.resources)

    return run_after


def test_unattached_upload_is_hidden_from_colleagues(school, principal):
    assert principal.get(f"/media/{upload_file(school.teacher)}").status_code == 404


def test_teacher_reads_the_photo_of_own_student(school, principal):
    key = add_photo(principal, school.students[0])

    assert school.teacher.get(f"/media/{key}").status_code == 200


def test_teacher_cannot_read_the_photo_of_another_class(school, principal):
    key = add_photo(principal, school.other_student)

    assert school.teacher.get(f"/media/{key}").status_code == 404
    assert school.teacher.run_sql("SELECT id FROM media") == []


def test_other_school_cannot_read_a_photo(school, principal, other_school):
    key = add_photo(principal, school.students[0])

    assert other_school.add_user("counsellor").get(f"/media/{key}").status_code == 404


def test_uploader_loses_access_with_the_owning_record(school, factory):
    uploader = school.add_user("student_affairs")
    key = add_photo(uploader, school.students[0])
    factory.run_sql("DELETE FROM assignment WHERE staff_id = :id", id=uploader.id)

    assert uploader.get(f"/media/{key}").status_code == 404


def test_record_cannot_take_the_upload_of_another_user(school, principal):
    with pytest.raises(psycopg.Error, match="media_unavailable"):
        set_photo(principal, school.students[0], upload_file(school.teacher))


def test_photo_cannot_be_a_pdf(school, principal):
    with pytest.raises(psycopg.Error, match="media_unavailable"):
        set_photo(principal, school.students[0], upload_file(principal, "pdf"))


def test_cleanup_deletes_an_old_unattached_upload(principal, gateways, run_cleanup):
    key = UUID(upload_file(principal))

    run_cleanup(timedelta(days=2))

    assert key not in gateways.media.files
    assert principal.run_sql("SELECT id FROM media") == []


def test_cleanup_keeps_a_recent_upload(principal, gateways, run_cleanup):
    key = UUID(upload_file(principal))

    run_cleanup(timedelta(hours=2))

    assert key in gateways.media.files


def test_cleanup_keeps_only_the_current_photo(school, principal, gateways, run_cleanup):
    keys = [UUID(add_photo(principal, school.students[0])) for _ in range(2)]

    run_cleanup(timedelta(days=2))

    assert [key in gateways.media.files for key in keys] == [False, True]


def test_cleanup_deletes_a_file_without_a_row(gateways, run_cleanup):
    key = uuid4()
    gateways.media.files[key] = b"left by a failed commit"

    run_cleanup(timedelta())

    assert key not in gateways.media.files
