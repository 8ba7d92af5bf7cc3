import { layOutTriangle } from './triangleLayout';

const WIDTH = 320;

function createFigure(initialKvar, correctedKvar) {
  const createTriangle = (reactivePowerKvar) => ({
    reactivePowerKvar,
    apparentPowerKva: Math.hypot(100, reactivePowerKvar),
  });
  return {
    type: 'triangle',
    activePowerKw: 100,
    initial: createTriangle(initialKvar),
    corrected: { ...createTriangle(correctedKvar), compensationKvar: initialKvar - correctedKvar },
  };
}

test('both triangles are to scale', () => {
  const { areas } = layOutTriangle(createFigure(75, 25), WIDTH);
  expect(areas.map(({ width, height }) => height / width)).toEqual([
    expect.closeTo(0.75),
    expect.closeTo(0.25),
  ]);
});

describe.each([
  [75, 25],
  [2, 1],
  [2000, 0],
  [2000, 1990],
  [33, 32],
])('from %d to %d kvar', (initialKvar, correctedKvar) => {
  const { labels, lineHeight, height } = layOutTriangle(
    createFigure(initialKvar, correctedKvar),
    WIDTH,
  );

  test('the capacitor label ends above the remaining label', () => {
    const [capacitorLabel, remainingLabel] = labels.filter(({ anchor }) => anchor === 'start');
    expect(capacitorLabel.y + 2 * lineHeight).toBeLessThanOrEqual(remainingLabel.y);
  });

  test('every label is inside the drawing', () => {
    const outsideLabels = labels.filter(
      ({ y, lines }) => y < 0 || y + lines.length * lineHeight > height,
    );
    expect(outsideLabels).toEqual([]);
  });
});
