import { act, fireEvent, screen } from '@testing-library/react-native';

import { getCalculator } from '@/calculators/registry';
import { writeStoredStack } from '@/navigation/storedStack';
import { findCablePack, listCablePacks, saveCablePack } from '@/storage/cablePackRepository';
import { prepareDatabase } from '@/storage/prepareDatabase';

import { createTestServices, TEST_TIME } from '../createTestServices';
import { createFileRow, createPackFile, createTestPack, parseValidPack } from '../packFixtures';
import {
  enterText,
  fillFields,
  getInput,
  openCalculator,
  pressButton,
  relaunchApp,
  renderApp,
  selectOption,
} from '../renderApp';
import { saveRecord } from '../savedWork';

const SIX_AWG = /^6\sAWG Cu/;
const RUN_INPUTS = { Voltage: '240', Current: '40', 'Length, one way': '100', 'Power factor': '1' };

const listPackNames = ({ database }) => listCablePacks(database).map(({ name }) => name);
const readRows = ({ database }) =>
  findCablePack(database, listCablePacks(database)[0].id).conductors;
const expectText = (text) => expect(screen.getAllByText(text)).not.toHaveLength(0);

async function renderWithPack(fileRows?) {
  const services = await createTestServices();
  prepareDatabase(services.database);
  saveCablePack(services.database, createTestPack(fileRows), TEST_TIME);
  return renderApp(services);
}

async function openEditor() {
  await pressButton('Cable packs');
  await pressButton(/^Site cables,/);
}

async function importFile(pickedFile) {
  const services = await renderApp();
  services.filePicker.pickTextFile.mockResolvedValue(pickedFile);
  await pressButton('Cable packs');
  await pressButton('Import JSON');
  return services;
}

async function openVoltageDrop() {
  await openCalculator('Voltage drop');
  await selectOption('Single-phase');
  await fillFields(RUN_INPUTS);
  await pressButton(/^Conductor:/);
}

/** 2 × 40 A × 0.03048 km × 1.6 Ω/km is 3.901 V. */
async function calculateDrop() {
  await openVoltageDrop();
  await selectOption(SIX_AWG);
  await pressButton('Calculate');
}

async function saveDropAndReturnHome() {
  await calculateDrop();
  await pressButton('Save');
  await enterText('Title', 'Pump run');
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Save' }).at(-1)));
  await pressButton('Back');
}

async function reopenRecord() {
  await pressButton('Saved work');
  await pressButton(/^Pump run/);
}

/** With 2 Ω/km the drop is 4.877 V. */
async function editResistanceAndReturnHome() {
  await openEditor();
  await pressButton(SIX_AWG);
  await enterText('Resistance', '2');
  await pressButton('Done');
  await pressButton('Save');
  await pressButton('Back');
}

async function deletePackAndReturnHome() {
  await pressButton('Cable packs');
  await pressButton('Delete Site cables');
  await pressButton('Delete pack');
  await pressButton('Back');
}

test('check 4: a drop from a custom pack reopens from History with its inputs and badge', async () => {
  await renderWithPack();
  await saveDropAndReturnHome();
  await reopenRecord();
  for (const [label, text] of Object.entries(RUN_INPUTS)) {
    expect(getInput(label)).toHaveDisplayValue(text);
  }
  expect(screen.getByRole('button', { name: /^Conductor: 6\sAWG Cu/ })).toBeOnTheScreen();
  expect(screen.getByTestId('headline-card')).toHaveTextContent(/Unverified user data.*3\.901\sV/);
});

test('check 5: a negative resistance rejects the import and names its row', async () => {
  const text = createPackFile([createFileRow(), createFileRow({ resistanceOhmPerKm: -1.6 })]);
  const services = await importFile({ status: 'picked', text });
  expect(screen.getByText('Row 2 · resistanceOhmPerKm')).toBeOnTheScreen();
  expect(listPackNames(services)).toEqual(['Example pack']);
});

describe('import and export', () => {
  test('the summary of an import questions a resistance in Ω/kft', async () => {
    await importFile({
      status: 'picked',
      text: createPackFile([createFileRow({ resistanceOhmPerKm: 0.49 })]),
    });
    expect(screen.getByText(/Is the value in Ω\/kft\?/)).toBeOnTheScreen();
  });

  test('canceling the picker is silent', async () => {
    await importFile({ status: 'canceled' });
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });

  test('an oversized file is told the limit', async () => {
    await importFile({ status: 'tooLarge' });
    expect(screen.getByText(/limit of 2 MB/)).toBeOnTheScreen();
  });

  test('export shares a file named after the pack, with its rows', async () => {
    const { fileSharer } = await renderWithPack();
    await pressButton('Cable packs');
    await pressButton('Export Site cables');
    const [[fileName, text]] = fileSharer.shareJsonFile.mock.calls;
    expect(fileName).toBe('Site cables.json');
    expect(parseValidPack(text).conductors).toMatchObject([createFileRow()]);
  });
});

describe('the editor', () => {
  test('a copy of the example pack is unverified', async () => {
    const { database } = await renderApp();
    await pressButton('Cable packs');
    await pressButton('Duplicate Example pack');
    expect(listCablePacks(database)[0]).toMatchObject({
      name: 'Example pack (copy)',
      verification: 'unverified',
    });
  });

  test('Undo restores a deleted row', async () => {
    await renderWithPack();
    await openEditor();
    await pressButton(/^Delete 6/);
    expect(screen.queryByRole('button', { name: SIX_AWG })).toBeNull();
    await pressButton('Undo');
    expect(screen.getByRole('button', { name: SIX_AWG })).toBeOnTheScreen();
  });

  test('leaving asks first, and Discard drops the edits', async () => {
    await renderWithPack();
    await openEditor();
    await enterText('Pack name', 'Renamed');
    await pressButton('Back');
    await pressButton('Discard');
    await pressButton(/^Site cables,/);
    expect(getInput('Pack name')).toHaveDisplayValue('Site cables');
  });

  test('a name and a half-typed row survive a force-quit', async () => {
    const services = await renderWithPack();
    await openEditor();
    await enterText('Pack name', 'Renamed');
    await pressButton('Add conductor');
    await enterText('Size', '4');
    await relaunchApp(services);
    await enterText('Resistance', '1');
    await pressButton('Add to pack');
    await pressButton('Save');
    expect(listPackNames(services)[0]).toBe('Renamed');
    expect(readRows(services).map(({ sizeLabel }) => sizeLabel)).toEqual(['6', '4']);
  });

  test('a 2,000-row pack mounts only the first rows', async () => {
    await renderWithPack(Array(2000).fill(createFileRow()));
    await openEditor();
    expect(screen.getAllByRole('button', { name: SIX_AWG }).length).toBeLessThan(100);
  });
});

describe('the conductor field', () => {
  test('a conductor typed in Ω/kft is used at once', async () => {
    await renderApp();
    await openVoltageDrop();
    await pressButton('Enter your own');
    await fillFields({ Size: '6', Resistance: '0.49' });
    await pressButton('Add to pack');
    await pressButton('Calculate');
    // 2 × 40 A × 0.1 kft × 0.49 Ω/kft
    expectText(/3\.92\sV/);
  });

  test('creating a pack returns to the sheet with the form intact', async () => {
    await renderApp();
    await openVoltageDrop();
    await pressButton('New pack');
    await enterText('Pack name', 'Reel 7');
    await pressButton('Add conductor');
    await fillFields({ Size: '6', Resistance: '0.49' });
    await pressButton('Add to pack');
    await pressButton('Save');
    expect(screen.getByRole('radio', { name: 'Reel 7' })).toBeChecked();
    await selectOption(SIX_AWG);
    expect(getInput('Current')).toHaveDisplayValue('40');
  });

  test('a seventh conductor cannot be added to a comparison', async () => {
    await renderWithPack(Array(7).fill(createFileRow()));
    await openCalculator('EV feeder');
    await pressButton(/^Conductors to compare:/);
    for (let index = 0; index < 7; index += 1) {
      await act(async () => fireEvent.press(screen.getAllByRole('checkbox')[index]));
    }
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(6);
  });

  test('a row added to the screened pack outdates the result', async () => {
    await renderWithPack();
    await openCalculator('Cable sizing');
    await selectOption('Single-phase');
    await fillFields(RUN_INPUTS);
    await pressButton(/^Cable pack:/);
    await pressButton('Use 1 conductor');
    await pressButton('Calculate');
    await pressButton(/^Cable pack:/);
    await pressButton('Enter your own');
    await fillFields({ Size: '8', Resistance: '0.78' });
    await pressButton('Add to pack');
    await pressButton('Close');
    expectText('Out of date');
  });
});

describe('a half-typed conductor in a calculator', () => {
  let services;

  beforeEach(async () => {
    services = await renderWithPack();
    await openVoltageDrop();
    await pressButton('Enter your own');
    await enterText('Size', '4');
  });

  test('survives a force-quit and joins the pack that was on display', async () => {
    await relaunchApp(services);
    await enterText('Resistance', '0.31');
    await pressButton('Add to pack');
    expect(readRows(services).map(({ sizeLabel }) => sizeLabel)).toEqual(['6', '4']);
  });

  test('does not open over a saved record of the same calculator', async () => {
    const { database } = services;
    saveRecord(database, {
      title: 'Feeder',
      calculatorId: 'voltage-drop',
      inputs: getCalculator('voltage-drop').exampleValues,
    });
    writeStoredStack(database, [{ name: 'Home' }]);
    await relaunchApp(services);
    await pressButton(/^Last saved, Feeder/);
    expect(screen.queryByText('New conductor')).toBeNull();
  });

  test('does not return once it is added', async () => {
    await enterText('Resistance', '0.31');
    await pressButton('Add to pack');
    await relaunchApp(services);
    expect(screen.queryByText('New conductor')).toBeNull();
  });

  test('does not return once it is discarded', async () => {
    await pressButton('Close');
    await pressButton('Discard');
    await relaunchApp(services);
    expect(screen.queryByText('New conductor')).toBeNull();
  });
});

describe('after a pack changes', () => {
  test('a draft uses the edited row', async () => {
    await renderWithPack();
    await calculateDrop();
    await pressButton('Back');
    await editResistanceAndReturnHome();
    await openCalculator('Voltage drop');
    await pressButton('Calculate');
    expectText(/4\.877\sV/);
  });

  test('a draft whose pack was deleted is not calculated', async () => {
    await renderWithPack();
    await calculateDrop();
    await pressButton('Back');
    await deletePackAndReturnHome();
    await openCalculator('Voltage drop');
    await pressButton('Calculate');
    expect(screen.getByText('Replace or remove the deleted conductor.')).toBeOnTheScreen();
  });

  test('a record keeps its snapshot until it adopts the current values', async () => {
    await renderWithPack();
    await saveDropAndReturnHome();
    await editResistanceAndReturnHome();
    await reopenRecord();
    expect(screen.getByTestId('headline-card')).toHaveTextContent(/3\.901\sV/);
    await pressButton('Use the current values');
    await pressButton('Calculate');
    expect(screen.getByTestId('headline-card')).toHaveTextContent(/4\.877\sV/);
  });

  test('deleting a pack first states how many records use it', async () => {
    await renderWithPack();
    await saveDropAndReturnHome();
    await pressButton('Cable packs');
    await pressButton('Delete Site cables');
    expect(screen.getByText(/^1 saved calculation uses this pack/)).toBeOnTheScreen();
  });

  test('a record whose pack was deleted is marked and still recomputes', async () => {
    const services = await renderWithPack();
    await saveDropAndReturnHome();
    await deletePackAndReturnHome();
    await relaunchApp(services);
    await reopenRecord();
    await enterText('Current', '20');
    await pressButton('Calculate');
    expectText('Pack deleted');
    expectText(/1\.951\sV/);
  });
});
