from datetime import date

import psycopg
import pytest

from dawam.core.enums import Permission
from dawam.features.notifications.sending import (
    NotificationDraft,
    create_notifications,
    notify_permission_holders,
    notify_staff,
)
from tests.support.notifications import GREETING
from tests.support.outbox import call_service, list_notifications


def test_recipient_gets_one_notification_with_its_params(school):
    deputy = school.add_user("deputy")
    recipient_ids = [school.teacher.id, school.teacher.id]

    call_service(deputy, notify_staff, recipient_ids, GREETING, {"date": date(2027, 1, 11)})

    assert list_notifications(school.teacher) == [("greeting", {"date": "2027-01-11"})]


def test_batch_gives_each_recipient_their_own_notification(school):
    deputy = school.add_user("deputy")
    drafts = [
        NotificationDraft(school.teacher.id, GREETING, {"name": "خالد"}),
        NotificationDraft(deputy.id, GREETING, {"name": "سالم"}),
    ]

    call_service(deputy, create_notifications, drafts)

    assert list_notifications(school.teacher) == [("greeting", {"name": "خالد"})]
    assert list_notifications(deputy) == [("greeting", {"name": "سالم"})]


def test_permission_holders_are_notified_except_the_caller(school):
    principal, deputy = school.add_user("principal"), school.add_user("deputy")

    call_service(principal, notify_permission_holders, Permission.READ_DASHBOARD, GREETING)

    counts = [len(list_notifications(user)) for user in (principal, deputy, school.teacher)]
    assert counts == [0, 1, 0]


def test_empty_recipient_list_notifies_nobody(factory, school):
    factory.run_sql("SELECT internal.notify_staff(:id, '{}', 'greeting')", id=school.id)

    assert list_notifications(school.teacher) == []


def test_staff_of_another_school_cannot_be_notified(school, other_school):
    call_service(school.teacher, notify_staff, [other_school.teacher.id], GREETING)

    assert list_notifications(other_school.teacher) == []


@pytest.mark.parametrize(
    "statement",
    [
        "INSERT INTO notification (school_id, staff_id, kind) VALUES (NULL, NULL, 'greeting')",
        "UPDATE notification SET kind = 'greeting'",
        "DELETE FROM notification",
        "SELECT internal.notify_staff(NULL, NULL, 'greeting')",
    ],
)
def test_user_cannot_write_notifications_directly(school, statement):
    with pytest.raises(psycopg.errors.InsufficientPrivilege):
        school.teacher.run_sql(statement)
