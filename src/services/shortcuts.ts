import type { CalculatorGroup } from '@/calculators/core/definition';

export interface CalculatorShortcut {
  /** Comes back through `IncomingLinks` when the user selects the shortcut. */
  url: string;
  title: string;
  description: string;
  keywords: readonly string[];
  group: CalculatorGroup;
}

export interface ShortcutPublisher {
  /** Replaces the app icon's quick actions with as many leading `shortcuts` as the system takes. */
  publishQuickActions: (shortcuts: readonly CalculatorShortcut[]) => Promise<void>;
  publishSearchItems: (shortcuts: readonly CalculatorShortcut[]) => Promise<void>;
}
