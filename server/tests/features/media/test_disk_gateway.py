import asyncio
import os
from datetime import timedelta
from unittest.mock import Mock
from uuid import uuid4

import pytest

from dawam.gateways.media import DiskMediaGateway

KEY = uuid4()


@pytest.fixture
def gateway(tmp_path):
    gateway = DiskMediaGateway(tmp_path)
    asyncio.run(gateway.write_file(KEY, b"content"))
    return gateway


def test_written_file_is_read_back(gateway):
    assert asyncio.run(gateway.read_file(KEY)) == b"content"


def test_failed_write_leaves_no_file(gateway, tmp_path, monkeypatch):
    monkeypatch.setattr(os, "fsync", Mock(side_effect=OSError("No space left on device")))

    with pytest.raises(OSError, match="No space"):
        asyncio.run(gateway.write_file(uuid4(), b"other"))

    assert [path.name for path in tmp_path.glob("*/*")] == [str(KEY)]


def test_only_old_files_are_listed(gateway):
    asyncio.run(gateway.write_file(uuid4(), b"recent"))
    os.utime(gateway.get_path(KEY), (0, 0))

    assert asyncio.run(gateway.list_keys(timedelta(hours=1))) == [KEY]


def test_deleted_file_is_not_found(gateway):
    asyncio.run(gateway.delete_file(KEY))

    with pytest.raises(FileNotFoundError):
        asyncio.run(gateway.read_file(KEY))
