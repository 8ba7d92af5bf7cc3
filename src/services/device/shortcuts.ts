import { Platform } from 'react-native';

import type { CalculatorGroup } from '@/calculators/core/definition';

import { SystemShortcutsModule, type NativeShortcut } from '../../../modules/system-shortcuts';
import type { CalculatorShortcut, ShortcutPublisher } from '../shortcuts';

const SYMBOL_NAMES: Record<CalculatorGroup, string> = {
  power: 'bolt',
  cables: 'cable.connector',
  transformers: 'arrow.up.arrow.down',
  instrumentTransformers: 'speedometer',
  powerQuality: 'waveform.path.ecg',
  renewables: 'sun.max',
  units: 'arrow.left.arrow.right',
};

function convertShortcut(shortcut: CalculatorShortcut): NativeShortcut {
  const { url, title, description, keywords, group } = shortcut;
  return { url, title, subtitle: description, keywords, symbolName: SYMBOL_NAMES[group] };
}

export const deviceShortcutPublisher: ShortcutPublisher = {
  async publishQuickActions(shortcuts) {
    // Android throws if it is given more than its maximum.
    const maximumCount = SystemShortcutsModule.getMaximumQuickActionCount();
    await SystemShortcutsModule.setQuickActions(
      shortcuts.slice(0, maximumCount).map(convertShortcut),
    );
  },
  async publishSearchItems(shortcuts) {
    // Android has no index of its own: a launcher's search reads the quick actions.
    if (Platform.OS !== 'ios') return;
    await SystemShortcutsModule.indexSearchItems(shortcuts.map(convertShortcut));
  },
};
