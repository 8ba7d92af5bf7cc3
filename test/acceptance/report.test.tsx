import { act, fireEvent, screen } from '@testing-library/react-native';

import { writeStoredStack } from '@/navigation/storedStack';
import { saveCalculation } from '@/storage/calculationRepository';
import { prepareDatabase } from '@/storage/prepareDatabase';
import { createProject } from '@/storage/projectRepository';

import { createTestServices, TEST_TIME } from '../createTestServices';
import {
  calculateExample,
  enterText,
  fillFields,
  getInput,
  openCalculator,
  pressButton,
  pressSheetButton,
  relaunchApp,
  renderApp,
} from '../renderApp';
import { createCalculation, extractText } from '../reportFixtures';

const getPreviewHtml = () => screen.getByTestId('report-preview').props.children;

async function openPowerFactorReport() {
  const services = await renderApp();
  await openCalculator('Power-factor correction');
  await fillFields({ 'Active power': '500', 'Present PF': '0.78' });
  await pressButton('Calculate');
  await pressButton('Export PDF');
  return services;
}

/** Services with which the app launches into the report of a project with these records. */
async function createProjectServices(titles) {
  const services = await createTestServices();
  const { database } = services;
  prepareDatabase(database);
  createProject(database, 'project-1', { name: 'Riverside plant', notes: '' }, TEST_TIME);
  for (const title of titles) {
    const calculatorId = 'ct-ratio';
    const { result } = createCalculation(calculatorId);
    const project = { type: 'existing', id: 'project-1' };
    const request = { id: title, title, calculatorId, result, project, isFavorite: false };
    saveCalculation(database, request, TEST_TIME);
  }
  writeStoredStack(database, [
    { name: 'Home' },
    { name: 'ReportPreview', params: { source: { type: 'project', projectId: 'project-1' } } },
  ]);
  return services;
}

test('check 8: the preview holds the inputs, steps, data source and disclaimer', async () => {
  await openPowerFactorReport();
  const text = extractText(getPreviewHtml());
  expect(text).toContain('Active power 500 kW Present PF 0.78 Target PF 0.95');
  expect(text).toContain('500 × tan(acos(0.78)) 401.141 kvar');
  expect(text).toContain('Data source: Entered values only');
  expect(text).toMatch(/It is not approval.*governing code and conditions\.$/);
});

test('check 8: Share hands the previewed report to the system sheet', async () => {
  const { reportPrinter } = await openPowerFactorReport();
  await pressButton('Share');
  expect(reportPrinter.shareReport).toHaveBeenCalledWith({
    html: getPreviewHtml(),
    fileName: 'Power-factor correction 2027-01-11.pdf',
    paperSize: 'Letter',
  });
});

test('a title given in the preview heads the report and names its file', async () => {
  const { reportPrinter } = await openPowerFactorReport();
  await pressButton('Change the title');
  await enterText('Title', 'Main bank');
  await pressButton('Done');
  await pressButton('Print');
  expect(reportPrinter.printReport).toHaveBeenCalledWith(
    expect.objectContaining({
      html: expect.stringContaining('>Main bank</h1>'),
      fileName: 'Main bank 2027-01-11.pdf',
    }),
  );
});

describe('a title given in the preview', () => {
  let services;

  beforeEach(async () => {
    services = await openPowerFactorReport();
    await pressButton('Change the title');
    await enterText('Title', 'Main bank');
    await pressButton('Done');
    await pressButton('Back');
  });

  test('is kept for the same result', async () => {
    await pressButton('Export PDF');
    expect(getPreviewHtml()).toContain('>Main bank</h1>');
  });

  test('does not head the report of other inputs', async () => {
    await enterText('Active power', '520');
    await pressButton('Calculate');
    await pressButton('Export PDF');
    expect(getPreviewHtml()).toContain('>Power-factor correction</h1>');
  });

  test('is proposed when the result is saved', async () => {
    await pressButton('Save');
    expect(getInput('Title')).toHaveDisplayValue('Main bank');
  });

  test('gives way to the title under which the result is saved', async () => {
    await pressButton('Save');
    await enterText('Title', 'Bank 2');
    await pressSheetButton('Save');
    await pressButton('Export PDF');
    expect(getPreviewHtml()).toContain('>Bank 2</h1>');
  });

  test('is dropped by Reset', async () => {
    await pressButton('Reset');
    await pressButton('Fill in an example');
    await pressButton('Calculate');
    await pressButton('Export PDF');
    expect(getPreviewHtml()).toContain('>Power-factor correction</h1>');
  });

  test('survives a force-quit in the preview', async () => {
    await pressButton('Export PDF');
    await relaunchApp(services);
    expect(getPreviewHtml()).toContain('>Main bank</h1>');
  });

  test('is dropped when the calculator is closed', async () => {
    await pressButton('Back');
    await openCalculator('Power-factor correction');
    await pressButton('Calculate');
    await pressButton('Export PDF');
    expect(getPreviewHtml()).toContain('>Power-factor correction</h1>');
  });
});

test('a result that was just saved is exported under its title', async () => {
  await renderApp();
  await calculateExample('Three-phase power');
  await pressButton('Save');
  await enterText('Title', 'Compressor');
  await pressSheetButton('Save');
  await pressButton('Export PDF');
  expect(await screen.findByTestId('report-preview')).toHaveTextContent(/>Compressor<\/h1>/);
});

describe('after a failed export', () => {
  beforeEach(async () => {
    const { reportPrinter } = await openPowerFactorReport();
    reportPrinter.shareReport.mockRejectedValueOnce(new Error('printToFileAsync timed out'));
    await pressButton('Share');
  });

  test('a message stays until another attempt succeeds', async () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/The PDF could not be shared/);
    await pressButton('Share');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('the form still has its inputs', async () => {
    await pressButton('Back');
    expect(getInput('Active power')).toHaveDisplayValue('500');
  });
});

test('a double tap starts one export of a project', async () => {
  const { reportPrinter } = await renderApp(await createProjectServices(['CT-01', 'CT-02']));
  reportPrinter.shareReport.mockReturnValue(new Promise(() => undefined));
  const shareButton = await screen.findByRole('button', { name: 'Share' });
  await act(async () => {
    fireEvent.press(shareButton);
    fireEvent.press(shareButton);
  });
  expect(reportPrinter.shareReport.mock.calls).toMatchObject([
    [{ fileName: 'Riverside plant 2027-01-11.pdf' }],
  ]);
});

test('an empty project says what to do and offers no export', async () => {
  await renderApp(await createProjectServices([]));
  expect(screen.getByText('Nothing to report yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

test('a report that fails to load can be retried', async () => {
  const services = await createProjectServices(['CT-01']);
  const { database } = services;
  database.execute('ALTER TABLE calculation_contents RENAME TO unavailable_contents');
  await renderApp(services);
  await screen.findByText('The report could not be prepared');

  database.execute('ALTER TABLE unavailable_contents RENAME TO calculation_contents');
  await pressButton('Retry');
  expect(await screen.findByTestId('report-preview')).toHaveTextContent(/1\. CT-01/);
});

test('a title given in the preview of a reopened record names its copy', async () => {
  await renderApp();
  await calculateExample('Three-phase power');
  await pressButton('Save');
  await pressSheetButton('Save');
  await pressButton('Back');
  await pressButton(/^Last saved/);
  await enterText('Current', '120');
  await pressButton('Calculate');
  await pressButton('Export PDF');
  await pressButton('Change the title');
  await enterText('Title', 'Pump rev B');
  await pressButton('Done');
  await pressButton('Back');
  await pressButton('Save');
  await pressButton('Save as new');
  expect(screen.getByRole('button', { name: /^Saved, Pump rev B,/ })).toBeOnTheScreen();
});

test('the time of a report follows the 12-hour clock of the phone', async () => {
  await renderApp(await createTestServices({ locale: { uses12HourClock: true } }));
  await calculateExample('Three-phase power');
  await pressButton('Export PDF');
  expect(getPreviewHtml()).toContain('January 11, 2027, 9:12\u00A0AM');
});
