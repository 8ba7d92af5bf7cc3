const ROW = { sizeLabel: '6', sizeSystem: 'AWG', material: 'Cu', resistanceOhmPerKm: 0.49 };

async function importPack({ t, ...app }, buttonKey, conductors) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(t(buttonKey));
  const buffer = Buffer.from(JSON.stringify({ name: 'Supplier datasheet', conductors }));
  await (await fileChooser).setFiles({ name: 'pack.json', mimeType: 'application/json', buffer });
}

export const packScenes = {
  async packs(app, inspect) {
    const { t, page } = app;
    await app.launch();
    await app.pressButton(t('packs.title'));
    await inspect('empty');
    await app.pressButton(t('packs.format.title'));
    await inspect('format-sheet');
    await importPack(app, 'packs.import.chooseFile', [ROW, { ...ROW, resistanceOhmPerKm: -1 }, {}]);
    await page.getByText(t('packs.import.rejectedTitle')).waitFor();
    await inspect('import-rejected');
    await importPack(app, 'packs.import.chooseAnother', [ROW]);
    await page.getByText(t('packs.import.importedTitle')).waitFor();
    await inspect('import-summary');
    await app.pressButton(t('common.close'));
    await inspect('list');
    await app.pressButton(
      t('packs.list.actionOf', { action: t('common.delete'), name: 'Supplier datasheet' }),
    );
    await inspect('delete-sheet');
    await app.pressButton(t('common.cancel'));
    await app.pressRow(t('cables.examplePack.name'));
    await inspect('example-pack');
  },

  async 'pack-editor'({ t, ...app }, inspect) {
    await app.launch();
    await app.pressButton(t('packs.title'));
    await app.pressButton(t('packs.newPack'));
    await app.pressButton(t('common.save'));
    await inspect('invalid');
    await app.enterText(t('packs.editor.name'), 'Site cables');
    await app.pressButton(t('packs.editor.addConductor'));
    await app.selectOption('AWG');
    await app.enterText(t('packs.row.size'), '6');
    await app.enterText(t('cables.resistance'), '49');
    await inspect('conductor-sheet');
    await app.pressButton(t('packs.row.add'));
    await inspect('filled');
  },

  async 'conductor-selector'({ t, ...app }, inspect) {
    await app.launch();
    await app.openCalculator('ev-feeder');
    await app.pressRow(t('cables.evFeeder.conductors'));
    await app.page.getByRole('checkbox').nth(1).click();
    await inspect('sheet');
    await app.pressButton(t('packs.selector.enterConductor'));
    await inspect('datasheet-entry');
  },
};
