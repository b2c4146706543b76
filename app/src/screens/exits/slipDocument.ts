import { toString as renderQrCode } from 'qrcode';

import type { Permit } from '../../hooks/exits';
import {
  html,
  Html,
  renderFields,
  renderLetterhead,
  renderSignatures,
  type PrintContext,
  type PrintDocument,
} from '../../services/print';

const STYLES = '.code { width: 55mm; margin: 0 auto 4mm; } .code svg { display: block; }';

/** The reason is left out: the student hands the slip to the gate, which may not know it. */
export async function buildSlipDocument(
  context: PrintContext,
  permit: Permit & { token: string; date: string },
): Promise<PrintDocument> {
  const { t, format } = context;
  const { full_name, school_class } = permit.student;
  const title = t('exits.permitTitle');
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
      <div class="code">${new Html(await renderQrCode(permit.token, { type: 'svg' }))}</div>
      ${renderFields(fields)} ${renderSignatures(signers)}
    `,
  };
}
