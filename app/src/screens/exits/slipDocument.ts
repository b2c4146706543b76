import type { Permit } from '../../hooks/exits';
import {
  html,
  renderFields,
  renderLetterhead,
  renderSignatures,
  type PrintContext,
  type PrintDocument,
} from '../../services/print';
import { createQrPath } from '../../utils/qrCode';

const STYLES = '.code { display: block; width: 55mm; margin: 0 auto 4mm; }';

/** The reason is left out: the student hands the slip to the gate, which may not know it. */
export function buildSlipDocument(
  context: PrintContext,
  permit: Permit & { token: string; date: string },
): PrintDocument {
  const { t, format } = context;
  const { full_name, school_class } = permit.student;
  const title = t('exits.permitTitle');
  const code = createQrPath(permit.token);
  const times = {
    start: format.formatTime(permit.valid_from),
    end: format.formatTime(permit.valid_until),
  };
  const fields = [
    { label: t('common.labels.student'), value: full_name },
    {
      label: t('common.labels.class'),
      value: school_class ? format.formatClass(school_class) : '',
    },
    { label: t('exits.validity'), value: t('exits.window', times) },
    { label: t('exits.collector'), value: permit.collector ?? t('exits.leavesAlone') },
  ];
  const signers = [
    { title: t('exits.approvedBy'), name: permit.decider_name ?? undefined },
    ...(permit.collector ? [{ title: t('exits.collector'), name: permit.collector }] : []),
  ];

  return {
    name: `${title} ${full_name}`,
    styles: STYLES,
    body: html`
      ${renderLetterhead(context, { title, subtitle: t('exits.showAtGate'), date: permit.date })}
      <svg class="code" viewBox="0 0 ${code.size} ${code.size}"><path d="${code.path}" /></svg>
      ${renderFields(fields)} ${renderSignatures(signers)}
    `,
  };
}
