import { memo, useDeferredValue } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import type { CalculationResult } from '@/calculators/core/result';
import { useCalculatorController } from '@/hooks/calculator/useCalculatorController';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme/metrics';

import { Callout } from '../../common/Callout';
import { ThemedText } from '../../common/ThemedText';
import { AssumptionsCard } from './AssumptionsCard';
import { ChecksCard } from './ChecksCard';
import { ConductorOptionsCard } from './ConductorOptionsCard';
import { DetailsCard } from './DetailsCard';
import { ExportAction } from './ExportAction';
import { FigureCard } from './FigureCard';
import { HeadlineCard } from './HeadlineCard';
import { SaveAction } from './SaveAction';
import { StepsCard } from './StepsCard';
import { TableCard } from './TableCard';
import { WarningList } from './WarningList';
import { WatchAction } from './WatchAction';

const Explanation = memo(function Explanation({ result }: { result: CalculationResult }) {
  return (
    <>
      <WarningList warnings={result.warnings} />
      {result.conductorOptions && <ConductorOptionsCard options={result.conductorOptions} />}
      {result.checks.length > 0 && <ChecksCard checks={result.checks} />}
      {result.figures.map((figure, index) => (
        <FigureCard key={index} figure={figure} />
      ))}
      {result.tables.map((table) => (
        <TableCard key={table.title.key} table={table} />
      ))}
      {result.details.map((group) => (
        <DetailsCard key={group.title.key} group={group} />
      ))}
      <StepsCard steps={result.steps} />
      {result.assumptions.length > 0 && <AssumptionsCard assumptions={result.assumptions} />}
    </>
  );
});

export function ResultView({ recordId }: { recordId?: string }) {
  const { t } = useFormatter();
  const { definition, resultStore } = useCalculatorController();
  const result = useStore(resultStore, (state) => state.result);
  const isOutdated = useStore(resultStore, (state) => state.isOutdated);
  // The answer is painted first; its actions and long explanation follow.
  const hasActions = useDeferredValue(result !== undefined);
  // Checks that passed for earlier inputs must not be read as passing for the edited ones.
  const explainedResult = useDeferredValue(isOutdated ? null : result, null);
  const { height: windowHeight } = useWindowDimensions();
  if (!result) return null;

  const actionProps = { calculatorId: definition.id, result, recordId, isDisabled: isOutdated };
  return (
    // The minimum height keeps the scroll position valid while the explanation is not mounted.
    <View style={[styles.result, !explainedResult && { minHeight: windowHeight }]}>
      {isOutdated && (
        <Callout tone="info" icon="time" title={t('calculator.outdated')}>
          <ThemedText color="textSecondary">{t('calculator.outdatedMessage')}</ThemedText>
        </Callout>
      )}
      <HeadlineCard result={result} isOutdated={isOutdated} />
      {hasActions && (
        <View style={styles.actions}>
          <SaveAction {...actionProps} />
          <ExportAction {...actionProps} />
          <WatchAction {...actionProps} />
        </View>
      )}
      {isOutdated && !explainedResult && (
        <WarningList warnings={result.warnings.filter((warning) => warning.isUnconditional)} />
      )}
      {explainedResult && <Explanation result={explainedResult} />}
    </View>
  );
}

const styles = StyleSheet.create({
  result: { gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
