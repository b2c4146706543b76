import pytest

from dawam.core.names import normalize_name

SPELLINGS = [
    ("أحمد إبراهيم آل مؤمن", "احمد ابراهيم ال مومن"),
    ("حمزة يحيى هانئ", "حمزه يحيي هاني"),
    ("مُحَمَّـــد", "محمد"),
    ("\u200f عبد  الله\u00a0علي ", "عبدالله علي"),
    ("ﻣﺤﻤﺪ", "محمد"),
    ("Émile ١٢۳", "émile 123"),
]


@pytest.mark.parametrize(("name", "expected"), SPELLINGS)
def test_python_normalizes_spelling_variants(name, expected):
    assert normalize_name(name) == expected


@pytest.mark.parametrize(("name", "expected"), SPELLINGS)
def test_sql_normalizes_spelling_variants(factory, name, expected):
    assert factory.run_sql("SELECT app.normalize_name(:name)", name=name) == [(expected,)]
