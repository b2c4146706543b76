import { html, type Html } from '../../services/print';
import { printColors } from '../../theme/printColors';

/** The styles of `renderBar` and `renderFigures`. */
export const PROGRESS_STYLES = `
  .bar { height: 1.8mm; margin-top: 0.6mm; border-radius: 1mm; background: ${printColors.fill}; }
  .bar > div { height: 100%; border-radius: 1mm; background: ${printColors.accent}; }
  .figures { display: flex; gap: 3mm; margin-bottom: 3mm; text-align: center; }
  .figures > div { flex: 1; padding: 2.5mm 1mm; border-radius: 2mm; background: ${printColors.fill}; }
  .figures b { display: block; font-size: 16pt; color: ${printColors.accent}; }
`;

/** `text` above a bar that is filled to `progress`, from 0 to 1. */
export function renderBar(text: string, progress: number): Html {
  return html`<b>${text}</b>
    <div class="bar"><div style="width: ${Math.round(progress * 100)}%"></div></div>`;
}

/** A row of headline figures. */
export function renderFigures(figures: { label: string; value: string | number }[]): Html {
  const tiles = figures.map(({ label, value }) => html`<div><b>${value}</b>${label}</div>`);
  return html`<div class="figures">${tiles}</div>`;
}
