export const savedWorkScenes = {
  async 'saved-work-empty'({ t, ...app }, inspect) {
    await app.launch();
    await app.pressButton(t('home.savedWork'));
    await inspect('history');
    await app.selectOption(t('savedWork.segments.favorites'));
    await inspect('favorites');
    await app.selectOption(t('savedWork.segments.projects'));
    await inspect('projects');
    await app.pressButton(t('savedWork.form.newProject'));
    await inspect('project-sheet');
    await app.enterText(t('savedWork.form.projectName'), 'Depot');
    await app.pressButton(t('savedWork.project.create'));
    await app.pressRow('Depot');
    await inspect('project');
  },

  async 'saved-work'({ t, ...app }, inspect) {
    await app.launch('?samples=12');
    await inspect('home');
    await app.pressButton(t('home.savedWork'));
    await inspect('history');
    await app.search('480');
    await inspect('search');
    await app.search('zzz');
    await inspect('no-match');
    await app.search('');
    await app.pressButton(t('savedWork.actions.of', { title: 'Bay 3 feeder' }));
    await inspect('actions-sheet');
    await app.pressButton(t('savedWork.actions.move'));
    await inspect('move-sheet');
    await app.pressButton(t('common.close'));
    await app.pressButton(t('savedWork.actions.of', { title: 'Bay 3 feeder' }));
    await app.pressButton(t('common.delete'));
    await inspect('undo');
  },

  async 'saved-calculation'({ t, ...app }, inspect) {
    await app.launch('?samples=12');
    await app.pressButton(t('home.savedWork'));
    await app.pressRow('Pump house supply');
    await inspect('pack-deleted');
    await app.pressButton(t('common.save'));
    await inspect('update-sheet');
    await app.pressButton(t('common.close'));
    await app.enterText(t('form.powerFactor'), '1');
    await app.pressButton(t('common.back'));
    await inspect('discard-sheet');
  },

  async 'damaged-records'({ t, ...app }, inspect) {
    await app.launch('?fault=unreadableRecord');
    await app.pressButton(t('home.savedWork'));
    await inspect('history');
    const titles = {
      unreadable: 'Bay 3',
      'unknown-calculator': 'Main breaker',
      changed: 'Parking lot',
    };
    for (const [stateName, title] of Object.entries(titles)) {
      await app.pressRow(title);
      await inspect(stateName);
      await app.pressButton(t('common.back'));
    }
  },

  async saving({ t, ...app }, inspect) {
    await app.launch('?fault=diskFull');
    await app.calculateExample('three-phase-power');
    await app.enterText(t('form.current'), '120');
    await app.pressButton(t('calculator.calculate'));
    await app.pressButton(t('common.save'));
    await inspect('sheet');
    await app.pressButton(t('common.save'));
    await inspect('disk-full');
  },

  async project({ t, ...app }, inspect) {
    await app.launch('?samples=12');
    await app.pressButton(t('home.savedWork'));
    await app.selectOption(t('savedWork.segments.projects'));
    await inspect('list');
    await app.pressRow('Depot');
    await inspect('detail');
    await app.pressButton(t('savedWork.project.delete'));
    await inspect('delete-sheet');
    await app.pressButton(t('common.cancel'));
    await app.pressButton(t('savedWork.project.exportAll'));
    await app.page.locator('iframe').waitFor();
    await inspect('report');
  },

  async report({ t, ...app }, inspect) {
    await app.launch();
    await app.calculateExample('power-factor-correction');
    await app.pressButton(t('report.exportPdf'));
    await app.page.locator('iframe').waitFor();
    await inspect('preview');
    await app.pressButton(t('report.preview.changeTitle'));
    await inspect('title-sheet');
  },
};
