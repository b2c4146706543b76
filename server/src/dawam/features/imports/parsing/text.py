"""Normalisation of cell text."""

import re
import unicodedata
from functools import lru_cache

from dawam.core.names import normalize_name
from dawam.features.imports.parsing.limits import MAX_TEXT_LENGTH

INVISIBLE_CHARACTERS = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f\xad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]"
)
ASCII_DIGITS = str.maketrans("٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹٫٬", "01234567890123456789.,")
# Spreadsheets keep a number as text by writing ="0123" or '0123.
NUMBER_AS_TEXT = re.compile(r"""=?"([\d+]+)"|'([\d+]+)""")
SCIENTIFIC_NOTATION = re.compile(r"(?i)(\d)[.,]?(\d*)e\+(\d{1,2})")
INTEGER_AS_FLOAT = re.compile(r"(\d+)[.,]0{1,2}")


def clean_cell(value: object) -> str:
    """Return `value` as one trimmed line with ASCII digits and no direction marks."""
    if value == "":
        return ""
    is_integer = isinstance(value, float) and value.is_integer() and abs(value) < 1e15
    text = f"{value:.0f}" if is_integer else str(value)
    text = " ".join(INVISIBLE_CHARACTERS.sub("", text).split())[: MAX_TEXT_LENGTH + 1]
    text = unicodedata.normalize("NFKC", text).translate(ASCII_DIGITS)
    if match := NUMBER_AS_TEXT.fullmatch(text) or INTEGER_AS_FLOAT.fullmatch(text):
        return "".join(match.groups(""))
    match = SCIENTIFIC_NOTATION.fullmatch(text)
    if match and len(match[2]) == int(match[3]):
        return match[1] + match[2]
    return text


@lru_cache(maxsize=4096)
def split_words(text: str) -> tuple[str, ...]:
    """Return the runs of letters or of digits in the normalised `text`."""
    return tuple(re.findall(r"\d+|[^\W\d_]+", normalize_name(text)))


def build_key(text: str) -> str:
    """Return a key that ignores spelling variants, spaces and punctuation."""
    return "".join(split_words(text))


def strip_article(word: str) -> str:
    return word.removeprefix("ال")


def index_words(words_by_number: dict[int, str]) -> dict[str, int]:
    """Map each space-separated word, normalised and without its article, to its number."""
    return {
        strip_article(word): number
        for number, words in words_by_number.items()
        for word in split_words(words)
    }
