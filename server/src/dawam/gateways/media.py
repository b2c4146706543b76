import asyncio
import os
import time
from contextlib import suppress
from datetime import timedelta
from pathlib import Path
from typing import Protocol
from uuid import UUID

import aiofiles
import aiofiles.os
import aiofiles.tempfile

KEY_PATTERN = "????????-????-????-????-????????????"


class MediaGateway(Protocol):
    async def write_file(self, key: UUID, content: bytes) -> None:
        """Store all of `content`, or raise `OSError` and store nothing."""

    async def read_file(self, key: UUID) -> bytes:
        """Return the content, or raise `FileNotFoundError`."""

    async def delete_file(self, key: UUID) -> None: ...

    async def list_keys(self, minimum_age: timedelta) -> list[UUID]: ...


class DiskMediaGateway:
    """Stores files in 256 subdirectories of `directory`, which every process must share."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def get_path(self, key: UUID) -> Path:
        return self.directory / key.hex[:2] / str(key)

    async def write_file(self, key: UUID, content: bytes) -> None:
        path = self.get_path(key)
        await aiofiles.os.makedirs(path.parent, exist_ok=True)
        # The rename is atomic, so a reader never sees part of a file.
        async with aiofiles.tempfile.TemporaryDirectory(dir=path.parent) as temporary_directory:
            temporary_path = Path(temporary_directory) / "upload"
            async with aiofiles.open(temporary_path, "wb") as file:
                await file.write(content)
                await file.flush()
                await asyncio.to_thread(os.fsync, file.fileno())
            await aiofiles.os.replace(temporary_path, path)

    async def read_file(self, key: UUID) -> bytes:
        async with aiofiles.open(self.get_path(key), "rb") as file:
            return await file.read()

    async def delete_file(self, key: UUID) -> None:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(self.get_path(key))

    async def list_keys(self, minimum_age: timedelta) -> list[UUID]:
        written_before = time.time() - minimum_age.total_seconds()
        return await asyncio.to_thread(
            lambda: [
                UUID(path.name)
                for path in self.directory.glob(f"??/{KEY_PATTERN}")
                if path.stat().st_mtime < written_before
            ]
        )
