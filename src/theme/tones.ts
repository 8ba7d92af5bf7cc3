import type { CheckStatus } from '@/calculators/core/result';
import type { TriangleRole } from '@/calculators/core/triangleLayout';

import type { ColorName } from './colors';
import type { IconName } from './icons';

/** Foreground and background pairs for badges, callouts and gauges. */
export const TONES = {
  accent: { foreground: 'accent', background: 'accentTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  info: { foreground: 'info', background: 'infoTint' },
  neutral: { foreground: 'textTertiary', background: 'insetBackground' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const STATUS_APPEARANCES: Record<CheckStatus, { tone: Tone; icon: IconName }> = {
  pass: { tone: 'accent', icon: 'checkmark-circle' },
  warning: { tone: 'warning', icon: 'warning' },
  fail: { tone: 'danger', icon: 'close-circle' },
  notChecked: { tone: 'neutral', icon: 'remove-circle' },
};

export const TRIANGLE_COLORS: Record<TriangleRole, { stroke: ColorName; fill: ColorName }> = {
  initial: { stroke: 'textTertiary', fill: 'insetBackground' },
  corrected: { stroke: 'accent', fill: 'accentTint' },
  capacitor: { stroke: 'info', fill: 'infoTint' },
  axis: { stroke: 'textPrimary', fill: 'cardBackground' },
};
