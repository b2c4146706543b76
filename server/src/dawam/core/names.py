import re
import unicodedata

IGNORED_CHARACTERS = re.compile(
    r"[\u064b-\u065f\u0670\u0640\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]"
)
EQUIVALENT_CHARACTERS = str.maketrans(
    "أإآٱؤئىیةک٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹", "ااااويييهك01234567890123456789"
)


def normalize_name(name: str) -> str:
    """Return the form in which names are compared. It equals `app.normalize_name` in SQL.

    It ignores case, hamza forms, ة/ه, ى/ي, diacritics, tatweel, direction marks, the digits'
    script, repeated spaces and the optional space after عبد.
    """
    letters = IGNORED_CHARACTERS.sub("", unicodedata.normalize("NFKC", name).lower())
    return " ".join(letters.translate(EQUIVALENT_CHARACTERS).split()).replace("عبد ", "عبد")
