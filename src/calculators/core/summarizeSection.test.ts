import { formatText } from '../../../test/calculate';
import { getCalculator } from '../registry';

import { applyDefaults } from './defaults';
import { summarizeSection } from './summarizeSection';

function summarizeInstallation(formValues) {
  const { sections } = getCalculator('voltage-drop');
  return formatText(summarizeSection(sections[1], applyDefaults(sections, formValues), '.'));
}

test('neutral defaults are left out', () => {
  expect(summarizeInstallation({})).toBe('Branch drop ≤ 3 % · Total ≤ 5 %');
});

test('a changed value is listed with its label', () => {
  expect(summarizeInstallation({ deratingFactor: '0,8' })).toBe(
    'Derating factor 0.8 · Branch drop ≤ 3 % · Total ≤ 5 %',
  );
});
