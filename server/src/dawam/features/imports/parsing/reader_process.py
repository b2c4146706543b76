"""The child process of `reader.read_file`: file bytes on stdin, a `ReaderOutput` on stdout."""

import resource
import sys

from pydantic import BaseModel, JsonValue

from dawam.features.imports.errors import ImportFileError, WorkbookTooLargeError
from dawam.features.imports.parsing.layouts import ImportKind
from dawam.features.imports.parsing.limits import MAX_READER_MEMORY_BYTES
from dawam.features.imports.parsing.records import Record, extract_records


class ReaderOutput(BaseModel):
    records: list[Record] = []
    error_code: str | None = None
    error_message: str | None = None
    error_details: dict[str, JsonValue] = {}


def run_reader(kind: ImportKind, content: bytes) -> ReaderOutput:
    try:
        return ReaderOutput(records=extract_records(kind, content))
    except MemoryError:
        return ReaderOutput(error_code=WorkbookTooLargeError.code)
    except ImportFileError as error:
        return ReaderOutput(
            error_code=error.code, error_message=str(error), error_details=error.details
        )


if __name__ == "__main__":
    # Other systems reject or ignore RLIMIT_AS.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_AS, (MAX_READER_MEMORY_BYTES, MAX_READER_MEMORY_BYTES))
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    output = run_reader(ImportKind(sys.argv[1]), sys.stdin.buffer.read())
    sys.stdout.buffer.write(output.model_dump_json().encode())
