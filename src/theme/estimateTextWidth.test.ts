import { estimateTextWidth } from './estimateTextWidth';

// The widths are those of Inter SemiBold at 15 px; a Chinese character is one em wide.
test.each([
  ['Historial', 60.1],
  ['Favoritos', 67.1],
  ['Single-phase', 96.3],
  ['Monofásico', 85.5],
  ['AWG + kcmil', 92.2],
  ['mm²', 33.8],
  ['简体中文', 60],
])('the estimate for "%s" is from 3 px below to 6 px above %d px', (text, expectedWidth) => {
  const errorPx = estimateTextWidth(text, 15) - expectedWidth;
  expect(errorPx).toBeGreaterThan(-3);
  expect(errorPx).toBeLessThan(6);
});
