"""Reads the cells of a CSV file."""

import csv
import re
from collections.abc import Iterator
from io import StringIO
from itertools import islice

from charset_normalizer import from_bytes

from dawam.features.imports.errors import ImportFileError, MalformedCsvError
from dawam.features.imports.parsing.layouts import HEADER_KEYS
from dawam.features.imports.parsing.limits import HEADER_SEARCH_ROW_COUNT
from dawam.features.imports.parsing.text import build_key, clean_cell

# What Excel and FET write on an Arabic or English system.
ENCODINGS = ["utf_8", "utf_16", "cp1256"]
DELIMITERS = ",;\t|؛،"
# A PDF, HTML or XML file, or one with binary control characters.
OTHER_FORMAT = re.compile(r"\A\s*(%PDF|<[!?a-zA-Z])|[\x00-\x08]")


def decode_text(content: bytes) -> str:
    # The high threshold accepts text that is mostly separators and direction marks.
    matches = from_bytes(content, cp_isolation=ENCODINGS, threshold=100)
    # Any bytes are valid Windows-1256, and the library can rank it above UTF-8 for a short file.
    match = min(matches, key=lambda candidate: candidate.encoding == "cp1256", default=None)
    if match is None or OTHER_FORMAT.search(str(match)):
        raise ImportFileError
    return str(match)


def find_delimiter(text: str) -> str:
    """Return the delimiter that splits the first lines into the most known headers."""
    lines = [line[:5000] for line in islice(StringIO(text, newline=""), HEADER_SEARCH_ROW_COUNT)]

    def count_headers(delimiter: str) -> int:
        return sum(
            build_key(cell) in HEADER_KEYS for cell in delimiter.join(lines).split(delimiter)
        )

    return max(DELIMITERS, key=count_headers)


def read_csv(content: bytes) -> Iterator[list[str]]:
    text = decode_text(content)
    reader = csv.reader(
        StringIO(text, newline=""),
        delimiter=find_delimiter(text),
        # FET can quote with apostrophes.
        quotechar="'" if text.startswith("'") else '"',
        skipinitialspace=True,
        strict=True,
    )
    row_count = 0
    try:
        for row in reader:
            row_count += 1
            yield list(map(clean_cell, row))
    except csv.Error as error:
        row_number = row_count + 1
        raise MalformedCsvError(
            f"Row {row_number} is not valid CSV: {error}.", row=row_number
        ) from error
