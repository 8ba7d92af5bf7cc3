import { calculateResult } from '../../../test/calculate';

test('480 V, 100 A and PF 0.9 give 74.8246 kW', () => {
  const formValues = { voltage: '480', current: '100', powerFactor: '0.9' };
  expect(calculateResult('three-phase-power', formValues).outputs.activePowerKw).toBeCloseTo(
    74.8246,
    4,
  );
});
