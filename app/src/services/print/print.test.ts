import {
  createFileName,
  createPrintContext,
  createPrintJob,
  html,
  renderLetterhead,
  renderTable,
} from '.';

const fonts = { regular: 'UkVH', bold: 'Qk9MRA==' };
const clock = { timeZone: 'Asia/Riyadh', getNow: () => new Date('2027-02-07T21:30:00Z') };

describe('html', () => {
  it('escapes text in elements and attributes', () => {
    const text = `<b>"'&`;

    expect(html`<p title="${text}">${text}</p>`.markup).toBe(
      '<p title="&#60;b&#62;&#34;&#39;&#38;">&#60;b&#62;&#34;&#39;&#38;</p>',
    );
  });

  it('keeps nested markup and escapes its sibling text', () => {
    expect(html`${[html`<br />`, '<br />']}`.markup).toBe('<br />&#60;br /&#62;');
  });

  it('renders zero but not absent values', () => {
    expect(html`${0}${null}${undefined}${false}`.markup).toBe('0');
  });
});

describe('createFileName', () => {
  it.each([
    ['كشف 2/ب', 'كشف 2 ب.pdf'],
    ['../../notes', 'notes.pdf'],
    ['Quiz [2]', 'Quiz 2.pdf'],
    ['???', 'Dawam.pdf'],
    ['م'.repeat(200), `${'م'.repeat(60)}.pdf`],
  ])('turns %s into a safe name', (name, expected) => {
    expect(createFileName(name, 'pdf')).toBe(expected);
  });
});

describe('createPrintJob', () => {
  it.each([
    ['ar', 'rtl'],
    ['en', 'ltr'],
  ] as const)('lays out %s as %s', (language, direction) => {
    const job = createPrintJob({ name: 'List', body: html`` }, language, fonts);

    expect(job.html).toContain(`<html lang="${language}" dir="${direction}">`);
  });

  it('sets the A4 orientation and margin', () => {
    const document = { name: 'List', body: html``, orientation: 'landscape', marginMm: 0 } as const;

    expect(createPrintJob(document, 'ar', fonts).html).toContain('size: A4 landscape; margin: 0mm');
  });

  it('embeds the font', () => {
    const job = createPrintJob({ name: 'List', body: html`` }, 'ar', fonts);

    expect(job.html).toContain('url(data:font/ttf;base64,UkVH)');
  });
});

it("dates the letterhead in both calendars, in the school's timezone", () => {
  const { markup } = renderLetterhead(createPrintContext('ar', 'الأفق', clock), { title: 'كشف' });

  expect(markup).toContain('1 رمضان 1448');
  expect(markup).toContain('8 فبراير 2027');
});

it("keeps a table cell's text from becoming markup", () => {
  const { markup } = renderTable([{ title: 'Name', getCell: (name) => name }], ['<img src=x>']);

  expect(markup).toContain('&#60;img src=x&#62;');
});
