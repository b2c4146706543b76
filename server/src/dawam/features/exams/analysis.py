"""Item analysis, from the sheets' answers. Manual edits in the gradebook do not affect it."""

from collections import Counter
from collections.abc import Sequence
from statistics import fmean
from uuid import UUID

from sqlmodel import select

from dawam.core.context import Context
from dawam.core.queries import get_record
from dawam.features.exams.models import Exam, OmrResult
from dawam.features.exams.schemas import OPTION_COUNT, ExamAnalysis, QuestionAnalysis, ScoreBand

BAND_WIDTH_PERCENT = 20
BAND_COUNT = 100 // BAND_WIDTH_PERCENT


def analyze_question(correct_index: int, answers: Sequence[int | None]) -> QuestionAnalysis:
    counts = Counter(answers)
    return QuestionAnalysis(
        correct_share=counts[correct_index] / len(answers) if answers else 0,
        option_counts=[counts[index] for index in range(OPTION_COUNT)],
        unanswered_count=counts[None],
    )


def get_band_index(answer_key: Sequence[int], answers: Sequence[int | None]) -> int:
    pairs = zip(answer_key, answers, strict=True)
    correct_count = sum(answer == correct_index for correct_index, answer in pairs)
    return min(correct_count * BAND_COUNT // len(answer_key), BAND_COUNT - 1)


async def analyze_exam(context: Context, exam_id: UUID) -> ExamAnalysis:
    exam = await get_record(context.session, Exam, exam_id)
    statement = select(OmrResult).where(OmrResult.exam_id == exam_id)
    results = (await context.session.exec(statement)).all()
    answer_key = [question["correct"] for question in exam.questions]
    scores = [float(result.score) for result in results]
    band_counts = Counter(get_band_index(answer_key, result.answers) for result in results)
    return ExamAnalysis(
        result_count=len(results),
        mean_score=round(fmean(scores), 2) if scores else None,
        lowest_score=min(scores, default=None),
        highest_score=max(scores, default=None),
        bands=[
            ScoreBand(
                from_percent=index * BAND_WIDTH_PERCENT,
                to_percent=(index + 1) * BAND_WIDTH_PERCENT,
                result_count=band_counts[index],
            )
            for index in range(BAND_COUNT)
        ],
        questions=[
            analyze_question(correct_index, [result.answers[index] for result in results])
            for index, correct_index in enumerate(answer_key)
        ],
    )
