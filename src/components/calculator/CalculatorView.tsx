import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalculatorContext } from '@/hooks/calculator/useCalculatorController';
import type { CalculatorController } from '@/hooks/calculator/useCalculatorScreen';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme/metrics';

import { IconButton } from '../common/IconButton';
import { Screen, ScreenScrollView } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { CalculatorFooter } from './CalculatorFooter';
import { CalculatorForm } from './form/CalculatorForm';
import { ResultView } from './result/ResultView';

interface CalculatorViewProps {
  controller: CalculatorController;
  /** The saved calculation that the form was opened from. */
  recordId?: string;
  /** Shown above the form. */
  children?: ReactNode;
}

/** The one layout of every calculator, new or reopened. */
export function CalculatorView({ controller, recordId, children }: CalculatorViewProps) {
  const { t } = useFormatter();
  const { definition, resetForm } = controller;
  const { scrollViewRef, contentRef, resultRef } = controller.refs;
  return (
    <CalculatorContext value={controller}>
      <Screen>
        <ScreenHeader
          overline={t(`common.groups.${definition.group}`)}
          title={t(definition.nameKey)}
          actions={
            <IconButton icon="refresh-outline" label={t('calculator.reset')} onPress={resetForm} />
          }
        />
        <ScreenScrollView ref={scrollViewRef}>
          <View ref={contentRef} collapsable={false} style={styles.content}>
            {children}
            <CalculatorForm />
            <View ref={resultRef} collapsable={false} style={styles.result}>
              <ResultView recordId={recordId} />
            </View>
          </View>
        </ScreenScrollView>
        <CalculatorFooter />
      </Screen>
    </CalculatorContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  result: { marginTop: spacing.xs },
});
