from dawam.core.errors import ApiError


class ImportFileError(ApiError):
    """The file is damaged, or is not an Excel workbook or CSV text."""

    status_code = 422
    code = "import_file_unreadable"


class FileTooLargeError(ImportFileError):
    """The file exceeds `max_megabytes`."""

    status_code = 413
    code = "import_file_too_large"


class WorkbookTooLargeError(ImportFileError):
    """The file's uncompressed size or used cell range exceeds its limit."""

    status_code = 413
    code = "import_workbook_too_large"


class TooManyRowsError(ImportFileError):
    """The file has more than `max_row_count` rows."""

    status_code = 413
    code = "import_too_many_rows"


class FileProtectedError(ImportFileError):
    """The workbook is encrypted. Remove its password and save it again."""

    code = "import_file_protected"


class MalformedCsvError(ImportFileError):
    """The CSV record at `row` has an unbalanced quote or an oversized field."""

    code = "import_csv_malformed"


class EmptyFileError(ImportFileError):
    """The file has no data rows."""

    code = "import_file_empty"


class MissingColumnsError(ImportFileError):
    """No header row has the required `columns`."""

    code = "import_columns_missing"


class DuplicateColumnError(ImportFileError):
    """The header row has more than one column named `header`."""

    code = "import_column_duplicated"


class WrongKindError(ImportFileError):
    """The file has the columns of `detected_kind`, not those of the requested kind."""

    code = "import_wrong_kind"


class UnresolvedMappingError(ApiError):
    """A class name in the file has no entry in `classes` and cannot be read."""

    status_code = 422
    code = "import_mapping_unresolved"


class WithdrawalRefusedError(ApiError):
    """`withdraw_missing` needs a file without skipped rows: a skipped student is not missing."""

    status_code = 422
    code = "import_withdrawal_refused"
