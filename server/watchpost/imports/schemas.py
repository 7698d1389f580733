from datetime import datetime
from enum import StrEnum

from apiflask.fields import UploadFile
from pydantic import Field

from watchpost.core.schemas import InputSchema, OutputSchema
from watchpost.core.spreadsheets import SpreadsheetFormat


class ImportKind(StrEnum):
    STAFF = "staff"
    SITES = "sites"
    CHECKPOINTS = "checkpoints"
    SHIFTS = "shifts"


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


class ImportRowStatus(StrEnum):
    INVALID = "invalid"
    NEW = "new"
    EXISTING = "existing"


class ImportFileQuery(InputSchema):
    kind: ImportKind
    format: SpreadsheetFormat = SpreadsheetFormat.XLSX


class ImportUpload(InputSchema):
    kind: ImportKind
    date_order: DateOrder | None = Field(
        default=None, description="How to read 01/02/2027. By default, as the file's other dates"
    )
    file: UploadFile


class ImportConfirmation(ImportUpload):
    send_invitations: bool = Field(default=False, description="To the staff that it creates")


class ImportProblem(OutputSchema):
    code: str
    message: str
    column: str | None = Field(description="The column's name in the caller's language")
    value: str | None


class ImportRowOut(OutputSchema):
    line_number: int
    status: ImportRowStatus
    title: str
    details: list[str]
    start_at: datetime | None
    end_at: datetime | None
    problems: list[ImportProblem]
    warnings: list[str]


class ImportPreview(OutputSchema):
    new_count: int
    existing_count: int
    invalid_count: int
    needs_date_order: bool = Field(description="`date_order` would resolve a problem")
    sheet_name: str | None = Field(description="The worksheet read, if the workbook has several")
    ignored_columns: list[str]
    rows: list[ImportRowOut] = Field(description="Invalid, then warned, new and existing rows")


class ImportResult(OutputSchema):
    created_count: int
    existing_count: int
    invitation_count: int = Field(description="The invitations that are now being sent")
