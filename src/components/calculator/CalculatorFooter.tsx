import { useStore } from 'zustand';

import { listActiveFields } from '@/calculators/core/formLayout';
import {
  useCalculatorController,
  useDraftSelector,
} from '@/hooks/calculator/useCalculatorController';
import { useFormatter } from '@/hooks/useFormatter';
import { createStylesHook } from '@/hooks/useTheme';
import { toggleSign } from '@/stores/draftValues';
import { radii, sizes } from '@/theme/metrics';

import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ScreenFooter } from '../common/Screen';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';

function KeypadKeys({ focusedName }: { focusedName: string }) {
  const styles = useStyles();
  const { t } = useFormatter();
  const { definition, form, fieldFocus } = useCalculatorController();
  const isSigned = useDraftSelector((draft) =>
    listActiveFields(definition.sections, draft).some(
      (field) => field.name === focusedName && field.type === 'number' && field.range.minimum < 0,
    ),
  );

  function moveFocus(offset: number) {
    const names = listActiveFields(definition.sections, form.getValues())
      .map(({ name }) => name)
      .filter((name) => fieldFocus.inputs.get(name));
    const targetName = names.at((names.indexOf(focusedName) + offset) % names.length);
    if (targetName) fieldFocus.inputs.get(targetName)?.focus();
  }

  function changeSign() {
    form.setValue(focusedName, toggleSign(String(form.getValues(focusedName) ?? '')));
    fieldFocus.inputs.get(focusedName)?.focus();
  }

  return (
    <>
      <IconButton
        icon="chevron-up"
        label={t('calculator.previousField')}
        style={styles.key}
        onPress={() => moveFocus(-1)}
      />
      <IconButton
        icon="chevron-down"
        label={t('calculator.nextField')}
        style={styles.key}
        onPress={() => moveFocus(1)}
      />
      {isSigned && (
        <Touchable aria-label={t('calculator.toggleSign')} style={styles.key} onPress={changeSign}>
          <ThemedText variant="header" weight="semibold">
            ±
          </ThemedText>
        </Touchable>
      )}
    </>
  );
}

export function CalculatorFooter() {
  const { t } = useFormatter();
  const { calculate, fieldFocus } = useCalculatorController();
  const focusedName = useStore(fieldFocus.focusStore, (state) => state.focusedName);
  return (
    <ScreenFooter>
      {focusedName !== undefined && <KeypadKeys key={focusedName} focusedName={focusedName} />}
      <Button label={t('calculator.calculate')} onPress={calculate} style={useStyles().calculate} />
    </ScreenFooter>
  );
}

const useStyles = createStylesHook((colors) => ({
  key: {
    minHeight: sizes.control,
    borderRadius: radii.control,
    backgroundColor: colors.insetBackground,
    alignItems: 'center',
    justifyContent: 'center',
  },
  calculate: { flexGrow: 1 },
}));
