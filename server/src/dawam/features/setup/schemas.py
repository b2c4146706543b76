from pydantic import Field

from dawam.core.schemas import ResponseSchema


class SetupProgress(ResponseSchema):
    term_count: int
    is_today_in_term: bool
    period_count: int = Field(description="In the default bell schedule's longest day.")
    class_count: int
    student_count: int
    staff_count: int = Field(description="Active staff other than principals.")
    timetabled_class_count: int = Field(description="Classes with a current or future lesson.")
