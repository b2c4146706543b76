import pytest

from tests.support.covers import CoverDesk


@pytest.fixture
def desk(school):
    return CoverDesk(school)


@pytest.fixture
def colleague(desk):
    """A teacher who is free all week."""
    return desk.add_teacher("فيصل الجهني")
