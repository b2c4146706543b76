import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../test/render';
import { html, renderLetterhead, type PrintContext } from '../../services/print';
import { PrintButton } from './PrintButton';

const buildDocument = (context: PrintContext) => ({
  name: 'Class 7/A',
  body: html`${renderLetterhead(context, { title: 'Roster' })}`,
});

async function openSheet() {
  const { adapters } = await renderScreen(
    <PrintButton title="Roster" buildDocument={buildDocument} />,
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Print or save' }));
  return adapters.printer;
}

test("Print sends a page with the school's name to the printer", async () => {
  const printer = await openSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Print' }));

  await waitFor(() => expect(printer.print.mock.lastCall?.[0].html).toContain('Horizon School'));
});

test("Save as PDF shares a file with the document's name", async () => {
  const printer = await openSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Save as PDF' }));

  await waitFor(() => expect(printer.sharePdf.mock.lastCall?.[0].fileName).toBe('Class 7 A.pdf'));
});

test('a failure is shown in the sheet', async () => {
  const printer = await openSheet();
  printer.print.mockRejectedValue(new Error('no print service'));

  fireEvent.press(screen.getByRole('button', { name: 'Print' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/could not be prepared/);
});
