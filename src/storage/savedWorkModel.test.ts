import * as fastCheck from 'fast-check';

import { ALL_ROWS, openPreparedDatabase, SAVE_TIME, saveRecord } from '../../test/savedWork';
import {
  deleteCalculation,
  duplicateCalculation,
  listProjectCalculationIds,
  moveCalculation,
  renameCalculation,
  restoreCalculation,
  setCalculationFavorite,
} from './calculationRepository';
import { listCalculations } from './calculationSummaries';
import { createProject, deleteProject, listProjects, updateProject } from './projectRepository';

// No calculator's text contains these words, so the model needs only titles and project names.
const WORDS = ['walnut', 'zebra', 'quokka', 'igloo'];

const findAt = (items, index) => items[index % items.length];

function createRecord(model, fields) {
  const position = (model.counter += 1);
  const record = {
    id: `record-${position}`,
    position,
    projectId: null,
    isFavorite: false,
    ...fields,
  };
  model.records.push(record);
  return record;
}

/** Each operation changes the database and the model alike. */
const OPERATIONS = {
  save(database, model, { word }) {
    saveRecord(database, createRecord(model, { title: word }));
  },
  update(database, model, { record, word }) {
    if (!record) return;
    Object.assign(record, { title: word, projectId: null, position: (model.counter += 1) });
    saveRecord(database, record);
  },
  duplicate(database, model, { record, word }) {
    if (!record) return;
    const { id } = createRecord(model, { title: word, projectId: record.projectId });
    duplicateCalculation(database, record.id, { id, title: word }, SAVE_TIME);
  },
  rename(database, _model, { record, word }) {
    if (!record) return;
    record.title = word;
    renameCalculation(database, record.id, word);
  },
  move(database, _model, { record, project }) {
    if (!record) return;
    record.projectId = project?.id ?? null;
    const choice = project ? { type: 'existing', id: project.id } : { type: 'none' };
    moveCalculation(database, record.id, choice, SAVE_TIME);
  },
  toggleFavorite(database, _model, { record }) {
    if (!record) return;
    record.isFavorite = !record.isFavorite;
    setCalculationFavorite(database, record.id, record.isFavorite);
  },
  delete(database, model, { record }) {
    if (!record) return;
    model.records = model.records.filter((other) => other !== record);
    model.deletions.push({ record, storedRecord: deleteCalculation(database, record.id) });
  },
  undo(database, model) {
    const deletion = model.deletions.pop();
    if (!deletion) return;
    model.records.push(deletion.record);
    restoreCalculation(database, deletion.storedRecord);
  },
  createProject(database, model, { word }) {
    const id = `project-${(model.counter += 1)}`;
    model.projects.push({ id, name: word });
    createProject(database, id, { name: word, notes: '' }, SAVE_TIME);
  },
  renameProject(database, _model, { project, word }) {
    if (!project) return;
    project.name = word;
    updateProject(database, project.id, { name: word, notes: '' }, SAVE_TIME);
  },
  deleteProject(database, model, { project }) {
    if (!project) return;
    model.projects = model.projects.filter((other) => other !== project);
    deleteProject(database, project.id);
  },
};

function listExpectedRows(model, query, isFavoritesOnly) {
  const rows = [...model.records]
    .sort((first, second) => second.position - first.position)
    .filter(({ isFavorite }) => isFavorite || !isFavoritesOnly)
    .map(({ id, title, isFavorite, projectId }) => {
      const project = model.projects.find((candidate) => candidate.id === projectId) ?? null;
      return { id, title, isFavorite, project };
    });
  if (query === '') return rows;
  return [
    ...rows.filter(({ title }) => title === query),
    ...rows.filter(({ title, project }) => title !== query && project?.name === query),
  ];
}

function expectAgreement(database, model) {
  const listIds = (items) => items.map(({ id }) => id).sort();
  for (const query of ['', ...WORDS]) {
    for (const isFavoritesOnly of [false, true]) {
      expect(listCalculations(database, { query, isFavoritesOnly }, ALL_ROWS)).toMatchObject(
        listExpectedRows(model, query, isFavoritesOnly),
      );
    }
    expect(listIds(listProjects(database, query, ALL_ROWS))).toEqual(
      listIds(model.projects.filter(({ name }) => query === '' || name === query)),
    );
  }
  for (const { id } of model.projects) {
    expect(listProjectCalculationIds(database, id).sort()).toEqual(
      listIds(model.records.filter(({ projectId }) => projectId === id)),
    );
  }
}

const commandArbitrary = fastCheck.record({
  // Saving and moving are listed twice, so that projects fill up.
  name: fastCheck.constantFrom(...Object.keys(OPERATIONS), 'save', 'move'),
  word: fastCheck.constantFrom(...WORDS),
  recordIndex: fastCheck.nat(20),
  projectIndex: fastCheck.nat(20),
});

test('lists and search agree with an in-memory model after every random operation', async () => {
  const commandsArbitrary = fastCheck.array(commandArbitrary, { minLength: 30, maxLength: 60 });
  const property = fastCheck.asyncProperty(commandsArbitrary, async (commands) => {
    const database = await openPreparedDatabase();
    const model = { counter: 0, records: [], projects: [], deletions: [] };
    for (const { name, word, recordIndex, projectIndex } of commands) {
      const record = findAt(model.records, recordIndex);
      const project = findAt([...model.projects, undefined], projectIndex);
      OPERATIONS[name](database, model, { record, project, word });
      expectAgreement(database, model);
    }
    database.close();
  });
  await fastCheck.assert(property, { seed: 20270111, numRuns: 15 });
});
