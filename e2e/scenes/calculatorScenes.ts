import { CALCULATORS } from '../../src/calculators/registry';

export const calculatorScenes = {
  async home({ t, ...app }, inspect) {
    await app.launch();
    await inspect('empty');
    await app.search('trafo');
    await inspect('search');
    await app.search('zzz');
    await inspect('no-match');
    await app.pressButton(t('settings.title'));
    await inspect('settings');
  },

  async calculators({ t, ...app }, inspect) {
    await app.launch();
    for (const { id } of CALCULATORS) {
      await app.calculateExample(id);
      await inspect(`${id}-result`);
      await app.pressButton(t('calculator.reset'));
      await app.pressButton(t('calculator.calculate'));
      await inspect(`${id}-invalid`);
      await app.pressButton(t('common.back'));
    }
  },

  async 'form-states'({ t, ...app }, inspect) {
    await app.launch('?watch=no-watch');
    await app.openCalculator('three-phase-power');
    await inspect('empty');
    await app.pressButton(t('calculator.fillExample'));
    await app.selectOption('277 V');
    await inspect('filled');
    await app.pressButton(t('calculator.calculate'));
    await app.pressButton(t('watch.send'));
    await inspect('no-watch');
    await app.enterText(t('form.current'), '120');
    await inspect('out-of-date');
    await app.enterText(t('form.current'), '1,250');
    await app.enterText(t('form.powerFactor'), '1.250');
    await app.pressButton(t('calculator.calculate'));
    await inspect('ambiguous-number');
    await app.pressRow(t('calculator.unitOf', { label: t('form.current') }));
    await inspect('unit-sheet');
  },

  async 'optional-sections'({ t, ...app }, inspect) {
    await app.launch();
    await app.openCalculator('power-factor-correction');
    await inspect('empty');
    await app.selectOption(t('powerFactor.load.modes.utilityBill'));
    for (const section of ['supply', 'bank', 'harmonics', 'savings']) {
      await app.pressButton(
        t('calculator.addSection', { section: t(`powerFactor.${section}.title`) }),
      );
    }
    await inspect('open');
    await app.pressRow(t('powerFactor.savings.tariffType'));
    await inspect('tariff-sheet');
  },

  async 'failed-check'({ t, ...app }, inspect) {
    await app.launch();
    await app.calculateExample('pv-string');
    await app.enterText(t('pvString.fields.moduleCount'), '24');
    await app.enterText(t('pvString.fields.minimumTemperature'), '-20');
    await inspect('signed-field');
    await app.pressButton(t('calculator.calculate'));
    await inspect('result');
  },

  async 'launch-failure'(app, inspect) {
    await app.launch('?fault=newerDatabase');
    await inspect('newer-database');
    await app.launch('?fault=databaseUnavailable');
    await inspect('database-unavailable');
  },
};
