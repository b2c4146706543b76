"""Reads a file in a child process with a memory limit and a timeout.

calamine allocates a sheet's whole used range at once, so a 5 KB workbook can request gigabytes,
and a failed allocation aborts the process.
"""

import signal
import subprocess
import sys

from dawam.core.body_limit import MAX_UPLOAD_BYTES
from dawam.core.errors import iterate_error_types
from dawam.features.imports.errors import FileTooLargeError, ImportFileError, WorkbookTooLargeError
from dawam.features.imports.parsing import reader_process
from dawam.features.imports.parsing.layouts import ImportKind
from dawam.features.imports.parsing.limits import MEGABYTE, READER_TIMEOUT_SECONDS
from dawam.features.imports.parsing.records import Record


def read_file(kind: ImportKind, content: bytes) -> list[Record]:
    """Return the data rows of `content`, or raise an `ImportFileError`. This call blocks."""
    if len(content) > MAX_UPLOAD_BYTES:
        max_megabytes = MAX_UPLOAD_BYTES // MEGABYTE
        raise FileTooLargeError(
            f"The file exceeds {max_megabytes} MB.", max_megabytes=max_megabytes
        )
    try:
        process = subprocess.run(
            [sys.executable, "-m", reader_process.__name__, kind],
            input=content,
            capture_output=True,
            timeout=READER_TIMEOUT_SECONDS,
        )
    except subprocess.TimeoutExpired as error:
        raise WorkbookTooLargeError from error
    if process.returncode == -signal.SIGABRT:
        raise WorkbookTooLargeError
    if process.returncode != 0:
        raise ImportFileError

    output = reader_process.ReaderOutput.model_validate_json(process.stdout)
    for error_type in iterate_error_types(ImportFileError):
        if error_type.code == output.error_code:
            raise error_type(output.error_message, **output.error_details)
    return output.records
