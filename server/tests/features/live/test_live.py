import pytest
from fastapi import WebSocketDisconnect

from tests.support.live import connect_live, publish_marker


def test_leader_is_told_to_refetch_the_dashboard(school):
    with connect_live(school.add_user("principal")) as websocket:
        school.mark_student(school.teacher, school.students[0], attendance="absent")
        publish_marker(school.teacher)

        topics = []
        while "marker" not in topics:
            topics += websocket.receive_json()["topics"]

    assert "dashboard" in topics


def test_teacher_is_told_of_an_admin_entry(school):
    with connect_live(school.teacher) as websocket:
        school.mark_student(school.add_user("principal"), school.students[0], attendance="late")

        assert "sheets" in websocket.receive_json()["topics"]


def test_unrelated_teacher_is_told_nothing(school):
    with connect_live(school.add_user("teacher")) as websocket:
        school.mark_student(school.teacher, school.students[0], attendance="absent")
        publish_marker(school.teacher)

        assert websocket.receive_json() == {"topics": ["marker"]}


def test_other_school_is_told_nothing(school, other_school):
    with connect_live(other_school.add_user("principal")) as websocket:
        school.mark_student(school.teacher, school.students[0], attendance="absent")
        publish_marker(other_school.teacher)

        assert websocket.receive_json() == {"topics": ["marker"]}


def test_disabled_user_is_disconnected_before_the_next_message(factory, school):
    deputy = school.add_user("deputy")
    with connect_live(deputy) as websocket:
        factory.update(deputy.member, active=False)
        publish_marker(school.teacher)

        with pytest.raises(WebSocketDisconnect) as disconnect:
            websocket.receive_json()

    assert disconnect.value.code == 4401


@pytest.mark.parametrize("message", ['{"token": "forged"}', "not json"])
def test_invalid_handshake_is_refused(client, message):
    with client.websocket_connect("/live") as websocket:
        websocket.send_text(message)

        with pytest.raises(WebSocketDisconnect) as disconnect:
            websocket.receive_json()

    assert disconnect.value.code == 4401
