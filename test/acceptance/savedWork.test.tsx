import { act, fireEvent, screen } from '@testing-library/react-native';

import { findCalculation } from '@/storage/calculationRepository';
import { prepareDatabase } from '@/storage/prepareDatabase';

import { simulateFullDisk } from '../../dev/database/faults';
import { createTestServices } from '../createTestServices';
import {
  calculateExample,
  enterText,
  getInput,
  openCalculator,
  pressButton,
  pressSheetButton,
  relaunchApp,
  renderApp,
  selectOption,
} from '../renderApp';
import { dumpSavedWork, listTitles, saveRecord } from '../savedWork';

const CORRECTION = 'Power-factor correction';
const BANK = {
  title: 'Main bank',
  calculatorId: 'power-factor-correction',
  inputs: { activePower: '400', initialPowerFactor: '0.75', targetPowerFactor: '0.9' },
  projectName: 'Riverside',
};

async function createServicesWith(...records) {
  const services = await createTestServices();
  prepareDatabase(services.database);
  for (const record of records) saveRecord(services.database, record);
  return services;
}

async function openHistoryWith(...records) {
  const services = await renderApp(await createServicesWith(...records));
  await pressButton('Saved work');
  return services;
}

const matchRow = (title) => new RegExp(`^${title},`);
const queryRow = (title) => screen.queryByRole('button', { name: matchRow(title) });
const openRow = (title) => pressButton(matchRow(title));

/** The sheet's button has the name of the tile that opened it, and comes after it. */
const getSheetSaveButton = () => screen.getAllByRole('button', { name: 'Save' }).at(-1);
const confirmSave = () => pressSheetButton('Save');

async function openSaveSheet(calculatorName) {
  await calculateExample(calculatorName);
  await pressButton('Save');
}

describe('acceptance', () => {
  test('check 6: a record saved to a new project is found by title and by a warning word', async () => {
    await renderApp(await createServicesWith({ title: 'Compressor' }));
    await openSaveSheet(CORRECTION);
    await enterText('Title', 'Bay 3 feeder');
    await pressButton('New project');
    await enterText('Project name', 'Riverside');
    await confirmSave();
    await pressButton('Back');
    await pressButton('Saved work');

    for (const query of ['Bay 3', 'harmonic']) {
      await enterText('Search saved work', query);
      expect(queryRow('Bay 3 feeder')).toHaveTextContent(/Riverside/);
      expect(queryRow('Compressor')).toBeNull();
    }
  });

  test('check 9: Spanish changes the labels and no stored row', async () => {
    const { database } = await renderApp(await createServicesWith(BANK));
    const expectedDump = dumpSavedWork(database);
    await pressButton('Settings');
    await selectOption('Español');
    await pressButton('Atrás');
    await pressButton(/^Último guardado, Main bank/);

    expect(getInput('Potencia activa')).toHaveDisplayValue('400');
    expect(dumpSavedWork(database)).toEqual(expectedDump);
  });

  test('check 12: the calculations of a deleted project remain in History, unassigned', async () => {
    await openHistoryWith(BANK);
    await selectOption('Projects');
    await openRow('Riverside');
    await pressButton('Delete project');
    expect(screen.getByText(/Its 1 calculation stays in History/)).toBeOnTheScreen();
    await pressSheetButton('Delete project');

    expect(queryRow('Riverside')).toBeNull();
    await selectOption('History');
    expect(queryRow('Main bank')).toHaveTextContent(/No project/);
  });
});

describe('saving', () => {
  test('a double tap saves once', async () => {
    const { database } = await renderApp();
    await openSaveSheet('Three-phase power');
    const button = getSheetSaveButton();
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(listTitles(database)).toEqual(['Three-phase power']);
  });

  test('the next record of a series needs no typing', async () => {
    const { database } = await renderApp(await createServicesWith({ ...BANK, title: 'Bank-07' }));
    await openSaveSheet(CORRECTION);
    await confirmSave();
    expect(listTitles(database, 'Riverside')).toEqual(['Bank-08', 'Bank-07']);
  });

  test('the sheet says when the same inputs are already saved', async () => {
    await renderApp(await createServicesWith({ title: 'Compressor' }));
    await openSaveSheet('Three-phase power');
    expect(screen.getByText('“Compressor” has the same inputs.')).toBeOnTheScreen();
  });

  test('a full disk is reported and keeps what was typed', async () => {
    const services = await createServicesWith();
    await renderApp({ ...services, openDatabase: () => simulateFullDisk(services.database) });
    await openSaveSheet('Three-phase power');
    await enterText('Title', 'Compressor');
    await confirmSave();

    expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
    expect(getInput('Title')).toHaveDisplayValue('Compressor');
    expect(listTitles(services.database)).toEqual([]);
  });

  test('closing the sheet over a typed title asks first', async () => {
    await renderApp();
    await openSaveSheet('Three-phase power');
    await enterText('Title', 'Compressor');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(getInput('Title')).toHaveDisplayValue('Compressor');
  });
});

describe('a reopened record', () => {
  async function editBank(activePower) {
    const services = await openHistoryWith(BANK);
    await openRow('Main bank');
    await enterText('Active power', activePower);
    return services;
  }

  test("leaves the calculator's own draft alone", async () => {
    await renderApp(await createServicesWith(BANK));
    await openCalculator(CORRECTION);
    await enterText('Active power', '437');
    await pressButton('Back');
    await pressButton(/^Last saved, Main bank/);
    expect(getInput('Active power')).toHaveDisplayValue('400');

    await pressButton('Back');
    await openCalculator(CORRECTION);
    expect(getInput('Active power')).toHaveDisplayValue('437');
  });

  test('keeps its edits through a force-quit', async () => {
    await relaunchApp(await editBank('450'));
    expect(getInput('Active power')).toHaveDisplayValue('450');
  });

  test('shows its saved inputs again after its edits are discarded', async () => {
    await editBank('450');
    await pressButton('Back');
    await pressButton('Discard');
    await openRow('Main bank');
    expect(getInput('Active power')).toHaveDisplayValue('400');
  });

  test('is replaced by Update, and can then be left without a question', async () => {
    await editBank('500,0');
    await pressButton('Calculate');
    await pressButton('Save');
    await pressButton('Update');
    await pressButton('Back');
    expect(queryRow('Main bank')).toHaveTextContent(/198\.8\skvar/);
  });

  test('is left as it was by Save as new', async () => {
    const { database } = await editBank('500');
    await pressButton('Calculate');
    await pressButton('Save');
    await pressButton('Save as new');
    expect(
      screen.getByRole('button', { name: /^Saved, Main bank \(copy\), 198\.8/ }),
    ).toBeOnTheScreen();
    expect(findCalculation(database, 'Main bank').inputs.activePower).toBe('400');
  });

  test('shows both values if its result has changed', async () => {
    const { database } = await openHistoryWith(BANK);
    database.execute(`UPDATE calculation_contents SET inputs = replace(inputs, '"400"', '"500"')`);
    await openRow('Main bank');
    expect(screen.getByText('When saved: 159 kvar')).toBeOnTheScreen();
    expect(screen.getByText('Now: 198.8 kvar')).toBeOnTheScreen();
  });

  test('from an unknown calculator asks for a newer version and shows its value', async () => {
    const { database } = await openHistoryWith(BANK);
    database.execute(`UPDATE calculations SET calculator_id = 'arc-flash'`);
    await openRow('Main bank');
    expect(
      screen.getByText(/this version does not have. Its saved result is 159 kvar/),
    ).toBeOnTheScreen();
  });

  test('that is unreadable can be deleted', async () => {
    const { database } = await openHistoryWith(BANK);
    database.execute(`UPDATE calculation_contents SET inputs = '{'`);
    await openRow('Main bank');
    await pressButton('Delete');
    expect(screen.getByText('Save a calculation to see it here')).toBeOnTheScreen();
  });
});

describe('History', () => {
  test('Undo brings a deleted record back', async () => {
    await openHistoryWith(BANK);
    await pressButton('Actions for Main bank');
    await pressButton('Delete');
    expect(queryRow('Main bank')).toBeNull();
    await pressButton('Undo');
    expect(queryRow('Main bank')).toBeOnTheScreen();
  });

  test('Undo is withdrawn when another screen opens', async () => {
    await openHistoryWith(BANK, { ...BANK, title: 'Spare bank' });
    await pressButton('Actions for Main bank');
    await pressButton('Delete');
    await openRow('Spare bank');
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('a long press leads to renaming', async () => {
    await openHistoryWith(BANK);
    await act(async () => fireEvent(queryRow('Main bank'), 'longPress'));
    await pressButton('Rename');
    await enterText('Title', 'Spare bank');
    await pressButton('Save');
    expect(queryRow('Spare bank')).toBeOnTheScreen();
  });

  test('a record moves to a project that only the search offers', async () => {
    const records = ['Oldest', 'B', 'C', 'D', 'E'].map((name) => ({
      title: name,
      projectName: name,
    }));
    await openHistoryWith(...records, BANK);
    await pressButton('Actions for Main bank');
    await pressButton('Move to a project');
    await pressButton('Find a project');
    await enterText('Find a project', 'old');
    await selectOption('Oldest');
    await pressButton('Move');
    expect(queryRow('Main bank')).toHaveTextContent(/Oldest/);
  });
});

describe('launching', () => {
  test('a database from a newer version is left untouched', async () => {
    const services = await createServicesWith(BANK);
    services.database.execute('PRAGMA user_version = 99');
    const expectedDump = dumpSavedWork(services.database);
    await renderApp(services);

    expect(screen.getByText('Update Kilovar to open your work')).toBeOnTheScreen();
    expect(dumpSavedWork(services.database)).toEqual(expectedDump);
    expect(services.database.query('PRAGMA user_version')).toEqual([{ user_version: 99 }]);
  });

  test('Retry opens a database that failed to open', async () => {
    const services = await createServicesWith(BANK);
    const openDatabase = jest.fn(services.openDatabase).mockImplementationOnce(() => {
      throw new Error('unable to open database file');
    });
    await renderApp({ ...services, openDatabase });
    await pressButton('Retry');
    expect(screen.getByRole('button', { name: /^Last saved, Main bank/ })).toBeOnTheScreen();
  });
});
