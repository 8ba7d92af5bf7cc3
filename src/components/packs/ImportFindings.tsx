import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { CablePack } from '@/cable-packs/cablePack';
import { createCountMessage } from '@/cable-packs/describePack';
import type { ImportError } from '@/cable-packs/parseCablePack';
import { summarizeImport } from '@/cable-packs/summarizeImport';
import { useFormatter } from '@/hooks/useFormatter';
import { createMessage, FACT_SEPARATOR, type DisplayValue } from '@/i18n/displayValue';
import { spacing } from '@/theme/metrics';

import { Callout } from '../common/Callout';
import { Divider } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { PackHeading } from './PackHeading';

interface Finding {
  rowNumber: number | null;
  subject: DisplayValue | null;
  message: DisplayValue;
}

function FindingRow({ rowNumber, subject, message }: Finding) {
  const { formatValue } = useFormatter();
  const location =
    rowNumber === null
      ? createMessage('packs.import.file')
      : createMessage('packs.import.rowNumber', { rowNumber });
  const items = subject === null ? [location] : [location, subject];
  return (
    <View accessible style={styles.finding}>
      <ThemedText weight="semibold">{formatValue({ items, separator: FACT_SEPARATOR })}</ThemedText>
      <ThemedText color="textSecondary">{formatValue(message)}</ThemedText>
    </View>
  );
}

/** Every row of a file may have a finding, so the list is virtualized. */
function FindingList({ findings, header }: { findings: Finding[]; header: ReactElement }) {
  return (
    <FlatList
      tabIndex={0}
      data={findings}
      renderItem={({ item }) => <FindingRow {...item} />}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

export function ImportErrorList({ errors }: { errors: readonly ImportError[] }) {
  const { t, formatValue } = useFormatter();
  const title = formatValue(createCountMessage('packs.import.problemCount', errors.length));
  return (
    <FindingList
      findings={errors.map((error) => ({
        rowNumber: error.rowNumber,
        subject: error.field,
        message: error,
      }))}
      header={
        <Callout tone="danger" icon="close-circle" title={title}>
          <ThemedText color="textSecondary">{t('packs.import.rejectedMessage')}</ThemedText>
        </Callout>
      }
    />
  );
}

/** A list of its own if any resistance is implausible; otherwise plain content. */
export function ImportSummary({ pack }: { pack: CablePack }) {
  const { t, formatValue } = useFormatter();
  const { withoutAmpacityCount, withoutReactanceCount, resistanceNotes } = summarizeImport(
    pack.conductors,
  );
  const gaps = [
    { key: 'packs.import.withoutAmpacity', count: withoutAmpacityCount },
    { key: 'packs.import.withoutReactance', count: withoutReactanceCount },
  ] as const;
  const summary = (
    <View style={styles.summary}>
      <PackHeading pack={{ ...pack, conductorCount: pack.conductors.length }} />
      {gaps
        .filter(({ count }) => count > 0)
        .map(({ key, count }) => (
          <ThemedText key={key} color="textSecondary">
            {formatValue(createCountMessage(key, count))}
          </ThemedText>
        ))}
      {resistanceNotes.length > 0 && (
        <Callout
          tone="warning"
          icon="warning"
          title={formatValue(
            createCountMessage('packs.import.implausible', resistanceNotes.length),
          )}
        >
          <ThemedText color="textSecondary">{t('packs.import.implausibleMessage')}</ThemedText>
        </Callout>
      )}
    </View>
  );
  if (resistanceNotes.length === 0) return summary;
  return <FindingList findings={resistanceNotes} header={summary} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  summary: { gap: spacing.md },
  finding: { paddingVertical: spacing.md, gap: spacing.xxs },
});
