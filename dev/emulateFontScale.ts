import { Dimensions } from 'react-native';

/**
 * A browser has no font scale, so the layout tests set `data-font-scale` on the document. This
 * listener precedes the app's own, which therefore see the scale that a phone would report.
 */
export function emulateFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}
