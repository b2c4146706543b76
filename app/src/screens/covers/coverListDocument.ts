import type { Cover, CoverPlan } from '../../hooks/covers';
import {
  html,
  renderFields,
  renderLetterhead,
  renderSignatures,
  renderTable,
  type Column,
  type PrintContext,
  type PrintDocument,
} from '../../services/print';
import { getWeekday } from '../../utils/dates';

/** The day's confirmed covers, with a column for each cover teacher's signature. */
export function buildCoverListDocument(context: PrintContext, plan: CoverPlan): PrintDocument {
  const { t, format } = context;
  const title = t('covers.print.title');
  const formatUnique = (texts: string[]) => format.formatList([...new Set(texts)]);

  const columns: Column<Cover>[] = [
    {
      title: t('common.labels.period'),
      widthMm: 16,
      isCentered: true,
      getCell: (cover) => cover.period_index,
    },
    {
      title: t('covers.print.time'),
      widthMm: 16,
      isCentered: true,
      getCell: (cover) => format.formatTime(cover.starts_at),
    },
    {
      title: t('common.labels.class'),
      getCell: ({ lessons }) =>
        formatUnique(lessons.map((lesson) => format.formatClass(lesson.school_class))),
    },
    {
      title: t('common.labels.subject'),
      getCell: ({ lessons }) => formatUnique(lessons.map(({ subject }) => subject)),
    },
    { title: t('covers.print.absentTeacher'), getCell: (cover) => cover.absent_teacher.full_name },
    {
      title: t('covers.print.coverTeacher'),
      getCell: ({ teacher, state }) =>
        teacher
          ? html`<b>${teacher.full_name}</b>`
          : html`<span class="muted">${t(`covers.states.${state}`)}</span>`,
    },
    { title: t('print.signature'), widthMm: 28, getCell: () => null },
  ];
  const absentNames = formatUnique(plan.absences.map(({ teacher }) => teacher.full_name));
  const filledCount = plan.covers.filter(({ teacher }) => teacher).length;
  const requiredCount = plan.covers.filter(({ state }) => state !== 'not_needed').length;

  return {
    name: `${title} ${plan.date}`,
    body: html`
      ${renderLetterhead(context, { title, subtitle: format.formatWeekday(getWeekday(plan.date)), date: plan.date })}
      ${renderFields([
        { label: t('covers.distribution.absentTeachers'), value: absentNames },
        {
          label: t('covers.print.filled'),
          value: t('common.countOfTotal', { value: filledCount, total: requiredCount }),
        },
      ])}
      ${renderTable(columns, plan.covers)}
      ${renderSignatures([{ title: t('common.roles.deputy') }, { title: t('common.roles.principal') }])}
    `,
  };
}
