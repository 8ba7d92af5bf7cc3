import { readFileSync } from 'node:fs';

import { CALCULATORS, getCalculator } from '@/calculators/registry';
import { LANGUAGES } from '@/i18n/languages';

import { version } from '../../package.json';
import {
  createCalculation,
  createReportContext,
  createUserConductor,
  extractText,
} from '../../test/reportFixtures';
import { renderCalculationReport } from './renderCalculation';
import { renderProjectEntry, renderProjectReport } from './renderProject';

const DISCLAIMER_END = 'against the governing code and conditions.';
const POWER_VALUES = { voltage: '480', current: '100', powerFactor: '0.9' };

function renderExample(calculatorId, overrides?, context = createReportContext()) {
  return renderCalculationReport(createCalculation(calculatorId, overrides), context);
}

function renderProject(project, calculations, context = createReportContext()) {
  const entries = calculations.map((calculation, index) =>
    renderProjectEntry(calculation, index, context.formatter),
  );
  return renderProjectReport({ name: 'Riverside plant', notes: '', ...project }, entries, context);
}

const countOccurrences = (text, part) => text.split(part).length - 1;

describe('a calculation report', () => {
  const html = renderExample(
    'three-phase-power',
    { formValues: POWER_VALUES, projectName: 'Riverside plant' },
    createReportContext('en', { preparedBy: ' Acme Electric ' }),
  );

  test.each([
    ['app version', `Kilovar ${version}`],
    ['date', 'Calculation report · 11 January 2027, 09:12'],
    ['author', 'Prepared by Acme Electric'],
    [
      'title, calculator and project',
      'Main switchboard Three-phase power Project: Riverside plant',
    ],
    ['data source', 'Data source: Entered values only'],
    ['headline', 'Active power 74.82 kW'],
    ['inputs with their units', '480 V Current 100 A Power factor 0.9'],
    ['substituted formula', '√3 × 480 × 100'],
  ])('states the %s', (_part, expectedText) => {
    expect(extractText(html)).toContain(expectedText);
  });

  test('leaves out a blank author', () => {
    expect(renderExample('three-phase-power')).not.toContain('Prepared by');
  });

  test('draws the power triangle to scale', () => {
    const [, baseline, width, top] = /d="M\S+ (\S+)h(\S+)V(\S+)z"/.exec(html).map(Number);
    expect((baseline - top) / width).toBeCloseTo(Math.tan(Math.acos(0.9)), 6);
  });

  test('shows the warning of a failed check as a failure', () => {
    const formValues = { ...getCalculator('pv-string').exampleValues, moduleCount: '24' };
    expect(renderExample('pv-string', { formValues })).toContain('class="callout danger"');
  });

  test('forbids loading anything', () => {
    expect(html).toContain(`content="default-src 'none'; style-src 'unsafe-inline'"`);
  });

  test('draws the mark of the app icon', () => {
    const listPaths = (svg) => [...svg.matchAll(/<path d="([^"]+)"/g)].map(([, path]) => path);
    expect(listPaths(html).slice(0, 2)).toEqual(listPaths(readFileSync('assets/mark.svg', 'utf8')));
  });

  test('gives the saved value of a result that has changed', () => {
    const supersededHeadline = { value: 74.83, unit: 'kW' };
    const text = extractText(renderExample('three-phase-power', { supersededHeadline }));
    expect(text).toContain('The saved result was 74.83 kW.');
  });

  test('shows a failed check in the headline, in words', () => {
    const formValues = { conductor: createUserConductor({ ampacityA: 1 }) };
    const text = extractText(renderExample('voltage-drop', { formValues }));
    expect(text.slice(0, text.indexOf('Inputs'))).toContain('Failed');
  });
});

describe.each(LANGUAGES)('in %s', (language) => {
  const context = createReportContext(language);
  const { t, formatValue } = context.formatter;
  const formatText = (value) => formatValue(value).replace(/\s+/g, ' ');

  describe.each(CALCULATORS.map(({ id }) => id))('the report of %s', (calculatorId) => {
    const calculation = createCalculation(calculatorId);
    const html = renderCalculationReport(calculation, context);
    const text = extractText(html);

    test('holds every text of the result', () => {
      const { inputGroups, highlights, details, tables, checks, warnings, steps, assumptions } =
        calculation.result;
      const groups = [...inputGroups, ...details.filter((group) => !group.conductorSource)];
      const entries = groups.flatMap((group) => group.entries);
      const expectedValues = [
        ...[...entries, ...highlights].flatMap(({ label, value }) => [label, value]),
        ...tables.flatMap(({ rows }) => rows.flat().map(({ value }) => value)),
        ...[...checks, ...steps].map(({ label }) => label),
        ...warnings.map(({ key, parameters }) => ({ key: `${key}.body`, parameters })),
        ...assumptions,
      ];
      expect(expectedValues.map(formatText).filter((part) => !text.includes(part))).toEqual([]);
    });

    test('declares its language and ends with the disclaimer', () => {
      const disclaimer = t('common.disclaimer.text');
      expect(html).toContain(`<html lang="${language}">`);
      expect(text.slice(-disclaimer.length)).toBe(disclaimer);
    });

    test('has no link, script, resource or unresolved value', () => {
      expect(html).not.toMatch(/href=|src=|url\(|<script|NaN|undefined|\[object|{{/);
    });
  });
});

describe('conductors', () => {
  function renderVoltageDrop(conductor, overrides?) {
    return extractText(renderExample('voltage-drop', { formValues: { conductor }, ...overrides }));
  }

  test('user data is labeled, with its pack and source note', () => {
    const text = renderVoltageDrop(createUserConductor());
    expect(text).toContain('Data source: Unverified user data');
    expect(text).toContain('Site stock Unverified user data Source: Supplier data sheet, 2026');
  });

  test('the source note appears once', () => {
    expect(countOccurrences(renderVoltageDrop(createUserConductor()), 'Supplier')).toBe(1);
  });

  test('example data is labeled', () => {
    expect(extractText(renderExample('voltage-drop'))).toContain('Data source: Example data');
  });

  test('values keep their digits', () => {
    expect(renderVoltageDrop(createUserConductor())).toContain('0.62745 Ω/km 0.083 Ω/km 125 A');
  });

  test('a missing value is named as such', () => {
    const conductor = createUserConductor({ reactanceOhmPerKm: null, ampacityA: null });
    expect(renderVoltageDrop(conductor)).toContain('0.62745 Ω/km Not given Not given');
  });

  test('a deleted pack is marked', () => {
    const text = renderVoltageDrop(createUserConductor(), { deletedPackIds: ['pack-1'] });
    expect(text).toContain('Site stock Unverified user data Pack deleted');
  });

  test('a comparison keeps the packs apart', () => {
    const conductors = [
      createUserConductor(),
      createUserConductor({ id: 'conductor-2', packId: 'pack-2', packName: 'Wholesaler' }),
    ];
    const text = extractText(
      renderExample('ev-feeder', { formValues: { conductors }, deletedPackIds: ['pack-2'] }),
    );
    expect(text).toContain('Site stock Unverified user data Source:');
    expect(text).toContain('Wholesaler Unverified user data Pack deleted Source:');
  });

  test('a 5,000-row pack is reduced to the rows around the result, and counted', () => {
    const conductors = Array.from({ length: 5000 }, (_row, index) =>
      createUserConductor({
        id: `conductor-${index}`,
        sizeLabel: String(index + 1),
        areaMm2: index + 1,
        resistanceOhmPerKm: 21 / (index + 1),
        ampacityA: 2 * (index + 1),
      }),
    );
    const html = renderExample('cable-sizing', { formValues: { conductors } });
    expect(extractText(html)).toContain('Conductors screened: 5,000.');
    expect(countOccurrences(html, '<tr>')).toBeLessThan(20);
  });
});

describe('a project report', () => {
  const power = createCalculation('three-phase-power', { title: 'Pump', formValues: POWER_VALUES });
  const feeder = createCalculation('voltage-drop', { title: 'Bay 3' });

  test('opens with its notes and a summary', () => {
    expect(extractText(renderProject({ notes: 'Phase 2' }, [power, feeder]))).toContain(
      'Riverside plant 2 calculations Notes Phase 2 Summary Calculation Result Status Data source 1. Pump Three-phase power 74.82 kW',
    );
  });

  test('reduces a run of empty lines in the notes to one', () => {
    expect(renderProject({ notes: `A${'\n'.repeat(200)}B\nC` }, [power])).toContain('A\n\nB\nC');
  });

  test('labels the data source of every calculation', () => {
    expect(countOccurrences(renderProject({}, [power, feeder]), 'Data source:')).toBe(2);
  });

  test('has one disclaimer, at the end', () => {
    const text = extractText(renderProject({}, [power, feeder]));
    expect(text.indexOf(DISCLAIMER_END)).toBe(text.length - DISCLAIMER_END.length);
  });

  test('names a record that it cannot include, with the reason', () => {
    const text = extractText(
      renderProject({}, [{ title: 'CT-07', omissionReason: 'unreadable' }, power]),
    );
    expect(text).toContain('1 calculation could not be included');
    expect(text).toContain('1. CT-07 The saved data cannot be read. Not included');
  });

  test('marks a changed result in the summary', () => {
    const text = extractText(renderProject({}, [{ ...power, supersededHeadline: '70 kW' }]));
    expect(text).toContain('74.82 kW Active power Differs from saved');
  });
});

describe.each(['<b>&"', `'><b title='`, '</title></head><b>', '$t(common.back) {{name}} $&'])(
  'the user text %s stays text',
  (userText) => {
    const inputs = {
      title: (text) => renderExample('three-phase-power', { title: text }),
      'project of a record': (text) => renderExample('three-phase-power', { projectName: text }),
      author: (text) =>
        renderExample('three-phase-power', {}, createReportContext('en', { preparedBy: text })),
      'pack name': (text) =>
        renderExample('cable-sizing', {
          formValues: { conductors: [createUserConductor({ packName: text })] },
        }),
      'source note': (text) =>
        renderExample('voltage-drop', {
          formValues: { conductor: createUserConductor({ sourceNote: text }) },
        }),
      'project name': (text) => renderProject({ name: text }, []),
      'project notes': (text) => renderProject({ notes: text }, []),
      'title in a project': (text) =>
        renderProject({}, [createCalculation('three-phase-power', { title: text })]),
      'title of an omitted record': (text) =>
        renderProject({}, [{ title: text, omissionReason: 'unreadable' }]),
    };

    test.each(Object.entries(inputs))('as the %s', (_name, renderWithText) => {
      const listTags = (html) => html.match(/<[^>]*>/g);
      const html = renderWithText(userText);
      expect(listTags(html)).toEqual(listTags(renderWithText('Plain')));
      expect(extractText(html)).toContain(userText);
    });
  },
);
