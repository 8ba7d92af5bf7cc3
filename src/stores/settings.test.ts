import { getDefaultSettings } from './settings';

test.each([
  ['US', { unitSystem: 'imperial', lengthUnit: 'ft', paperSize: 'Letter' }],
  ['MX', { unitSystem: 'metric', lengthUnit: 'm', paperSize: 'Letter' }],
  ['ES', { unitSystem: 'metric', lengthUnit: 'm', paperSize: 'A4' }],
  [null, { unitSystem: 'metric', lengthUnit: 'm', paperSize: 'A4' }],
])('region %s starts with %j', (regionCode, expectedSettings) => {
  expect(getDefaultSettings({ languageTags: ['en'], regionCode })).toMatchObject(expectedSettings);
});
