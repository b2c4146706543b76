from datetime import date
from io import BytesIO
from zipfile import ZipFile

import pytest
from python_calamine import CalamineWorkbook


def post_table(user, column_types, rows, language="ar", **fields):
    columns = [{"title": "عمود", "type": column_type} for column_type in column_types]
    table = {"title": "الحضور", "columns": columns, "rows": rows} | fields
    body = {"language": language, "heading": ["تقرير"], "tables": [table]}
    return user.post("/reports/workbook", body)


def open_workbook(response):
    return CalamineWorkbook.from_filelike(BytesIO(response.content))


def read_last_row(response):
    return open_workbook(response).get_sheet_by_index(0, load_merged_cells=False).to_python()[-1]


def read_sheet_xml(response):
    return ZipFile(BytesIO(response.content)).read("xl/worksheets/sheet1.xml").decode()


def test_numbers_percentages_and_dates_are_typed(principal):
    response = post_table(principal, ["number", "percent", "date"], [[7.5, 50, "2027-01-11"]])

    assert read_last_row(response) == [7.5, 0.5, date(2027, 1, 11)]


@pytest.mark.parametrize("column_type", ["text", "number", "date"])
@pytest.mark.parametrize(
    "text", ["=1+1", "{=1+1}", "+966", "007", "https://school.example", "<r>علي & بدر</r>"]
)
def test_text_stays_text(principal, column_type, text):
    response = post_table(principal, [column_type], [[text]])

    assert read_last_row(response) == [text]
    assert "<f" not in read_sheet_xml(response)
    assert "hyperlink" not in read_sheet_xml(response)


def test_totals_are_the_last_row(principal):
    response = post_table(principal, ["text", "number"], [["أ", 2]], totals=["المجموع", 2])

    assert read_last_row(response) == ["المجموع", 2]


@pytest.mark.parametrize(("language", "expected"), [("ar", True), ("en", False)])
def test_arabic_sheet_is_right_to_left(principal, language, expected):
    response = post_table(principal, ["text"], [], language)

    assert ('rightToLeft="1"' in read_sheet_xml(response)) == expected


def test_title_becomes_a_valid_sheet_name(principal):
    response = post_table(principal, ["text"], [], title="2/ب" + "م" * 40)

    assert open_workbook(response).sheet_names == ["1. 2 ب" + "م" * 25]


@pytest.mark.parametrize("rows", [[[1, 2]], [[1]] * 100_001], ids=["ragged", "too_many_cells"])
def test_invalid_table_is_refused(principal, rows):
    assert post_table(principal, ["number"], rows).status_code == 422


def test_token_is_required(client):
    assert client.post("/reports/workbook", json={}).status_code == 401
