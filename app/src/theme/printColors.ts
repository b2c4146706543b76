/** Printed pages are dark ink on white, and stay legible on a monochrome printer. */
export const printColors = {
  paper: '#ffffff',
  ink: '#101018',
  muted: '#4b5160',
  line: '#9aa0ad',
  fill: '#eef1f4',
  accent: '#0b5d48',
  /** For ornaments only: too light for text. */
  gold: '#c9a23f',
};
