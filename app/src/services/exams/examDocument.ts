import { printColors } from '../../theme/printColors';
import {
  ANSWER_SHEET_MARGIN_MM,
  ANSWER_SHEET_STYLES,
  OPTION_LETTERS,
  renderAnswerSheet,
  SPARE_SEAT_NUMBER,
} from '../omr';
import {
  html,
  renderFields,
  renderLetterhead,
  type Html,
  type PrintContext,
  type PrintDocument,
} from '../print';
import type { Exam } from './scoring';

const QUESTION_STYLES = `
  .paper { padding: 0 4mm; font-size: 11.5pt; }
  .paper .instructions { padding: 2mm 3mm; background: ${printColors.fill}; font-weight: 700; }
  .question { display: flex; gap: 3mm; padding: 3mm 0; border-bottom: 0.2mm solid ${printColors.line}; }
  .question > b { flex: none; min-width: 7mm; color: ${printColors.accent}; }
  .question > div { flex: 1; min-width: 0; }
  .options { display: grid; gap: 1mm 5mm; margin-top: 1mm; }
  .options > div { display: flex; gap: 2mm; }
  .options span { flex: none; }
  .options bdi { min-width: 0; }
  .paper .end { margin-top: 3mm; text-align: center; break-before: avoid; }
`;

function getColumnCount(options: string[]): number {
  const longestLength = Math.max(...options.map((option) => option.length));
  if (longestLength <= 14) return 4;
  return longestLength <= 38 ? 2 : 1;
}

function renderQuestion(letters: readonly string[], question: Exam['questions'][0], index: number) {
  const columns = `repeat(${getColumnCount(question.options)}, minmax(0, 1fr))`;
  const options = question.options.map(
    (option, optionIndex) =>
      html`<div><span class="muted">(${letters[optionIndex]})</span><bdi>${option}</bdi></div>`,
  );
  return html`
    <div class="question unbroken">
      <b>${index + 1}</b>
      <div>
        <bdi class="multiline">${question.text}</bdi>
        <div class="options" style="grid-template-columns: ${columns}">${options}</div>
      </div>
    </div>
  `;
}

function renderQuestionPaper(context: PrintContext, exam: Exam): Html {
  const { t, format, language } = context;
  const fields = [
    { label: t('exams.print.student'), value: '.'.repeat(50) },
    { label: t('common.labels.class'), value: format.formatClass(exam.school_class) },
    { label: t('common.labels.subject'), value: exam.subject },
    { label: t('exams.editor.maxScore'), value: format.formatNumber(exam.max_score) },
  ];
  return html`
    <section class="paper">
      ${renderLetterhead(context, { title: exam.title, date: exam.date })} ${renderFields(fields)}
      <p class="instructions">${t('exams.print.instructions')}</p>
      ${exam.questions.map((item, index) => renderQuestion(OPTION_LETTERS[language], item, index))}
      <p class="end muted">${t('exams.print.end')}</p>
    </section>
  `;
}

/** The questions, a sheet for each enrolled student with a seat, then the spare sheets. */
export function buildExamDocument(
  context: PrintContext,
  exam: Exam,
  spareCount: number,
): PrintDocument {
  const className = context.format.formatClass(exam.school_class);
  const renderSheet = (seatNumber: number, studentName?: string) =>
    renderAnswerSheet(context, {
      examNumber: exam.exam_number,
      questionCount: exam.questions.length,
      examTitle: exam.title,
      className,
      seatNumber,
      studentName,
    });

  return {
    name: `${exam.title} ${className}`,
    marginMm: ANSWER_SHEET_MARGIN_MM,
    styles: ANSWER_SHEET_STYLES + QUESTION_STYLES,
    body: html`${[
      !exam.is_key_only && renderQuestionPaper(context, exam),
      exam.students.map(
        ({ is_enrolled, seat_number, full_name }) =>
          is_enrolled && seat_number !== null && renderSheet(seat_number, full_name),
      ),
      Array.from({ length: spareCount }, () => renderSheet(SPARE_SEAT_NUMBER)),
    ]}`,
  };
}
