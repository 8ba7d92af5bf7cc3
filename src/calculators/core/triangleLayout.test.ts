import { getMaximumTextScale, layOutTriangle } from './triangleLayout';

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

const CORRECTIONS = [
  [75, 25],
  [2, 1],
  [2000, 0],
  [2000, 1990],
  [33, 32],
];
const TEXT_SCALES = [1, getMaximumTextScale(WIDTH)];

describe.each(
  CORRECTIONS.flatMap((correction) => TEXT_SCALES.map((textScale) => [...correction, textScale])),
)('from %d to %d kvar at text scale %d', (initialKvar, correctedKvar, textScale) => {
  const { areas, labels, lineHeight, height } = layOutTriangle(
    createFigure(initialKvar, correctedKvar),
    WIDTH,
    textScale,
  );

  test('the outer label ends above the hypotenuse', () => {
    const [area] = areas;
    const label = labels.find(({ role }) => role === 'initial');
    const hypotenuseY = area.y + area.height * (1 - (label.x - area.x) / area.width);
    expect(label.y + 2 * lineHeight).toBeLessThan(hypotenuseY - 4);
  });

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
