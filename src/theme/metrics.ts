export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { small: 8, control: 12, card: 16, panel: 24, pill: 999 } as const;

export const sizes = {
  control: 52,
  touchTarget: 44,
  chip: 36,
  iconTile: 40,
  stepNumber: 24,
  illustration: 112,
  illustrationTile: 64,
  gaugeTrack: 8,
  gaugeMark: 16,
  highlightMinimumWidth: 72,
  actionMinimumWidth: 84,
  labelMinimumWidth: 120,
  unitChoiceMinimumWidth: 160,
  formulaCharacterWidth: 9,
  swipeAction: 80,
  footer: 76,
  emptyStateMaximumWidth: 440,
  figureMaximumWidth: 420,
  toastMaximumWidth: 560,
  contentMaximumWidth: 720,
  /** The narrowest window, at normal text size, in which two fields share a row. */
  twoColumnMinimumWidth: 350,
  shortWindowHeight: 480,
} as const;

export const iconSizes = { small: 14, medium: 18, large: 22, illustration: 32 } as const;

export const borderWidths = { thin: 1, thick: 2 } as const;

export const opacities = { pressed: 0.65, disabled: 0.45 } as const;

export const durationsMs = { entrance: 200, toast: 2200, longToast: 6000 } as const;

export const shadows = {
  card: '0 1px 2px rgba(16, 25, 23, 0.04), 0 4px 16px rgba(16, 25, 23, 0.05)',
  raised: '0 8px 24px rgba(16, 25, 23, 0.2)',
} as const;

export const BACKDROP_BLUR_INTENSITY = 16;
