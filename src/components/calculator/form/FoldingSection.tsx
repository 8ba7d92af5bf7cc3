import { StyleSheet, View } from 'react-native';

import { isSectionIncluded, type Section } from '@/calculators/core/fields';
import { summarizeSection } from '@/calculators/core/summarizeSection';
import {
  useCalculatorController,
  useDraftSelector,
} from '@/hooks/calculator/useCalculatorController';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsTextLarge } from '@/hooks/useWindowClass';
import { spacing } from '@/theme/metrics';

import { Badge } from '../../common/Badge';
import { Icon } from '../../common/Icon';
import { ListRow } from '../../common/ListRow';
import { TextButton } from '../../common/TextButton';
import { ThemedText } from '../../common/ThemedText';
import { SectionFields } from './SectionFields';

interface FoldingSectionProps {
  section: Section;
  heading: NonNullable<Section['heading']>;
}

/** The row of a folded section, with its values in one line. */
function SummaryRow({ section, heading }: FoldingSectionProps) {
  const { t, formatValue, separators } = useFormatter();
  const { setSectionOpen } = useCalculatorController();
  const isTextLarge = useIsTextLarge();
  const summary = useDraftSelector((draft) =>
    summarizeSection(section, draft, separators.decimalSeparator),
  );
  return (
    <ListRow
      icon={heading.icon}
      title={t(heading.titleKey)}
      subtitle={formatValue(summary)}
      aria-expanded={false}
      trailing={
        heading.switch && !isTextLarge ? (
          <Badge tone="accent" icon="checkmark" label={t('calculator.added')} />
        ) : (
          <Icon name="chevron-down" size="medium" color="textTertiary" />
        )
      }
      onPress={() => setSectionOpen(section, true)}
    />
  );
}

export function FoldingSection({ section, heading }: FoldingSectionProps) {
  const { t } = useFormatter();
  const { openSections, setSectionOpen, changeValues } = useCalculatorController();
  const sectionSwitch = heading.switch;
  const isIncluded = useDraftSelector((draft) => isSectionIncluded(section, draft));
  const isForced = useDraftSelector((draft) => sectionSwitch?.isForced?.(draft) ?? false);
  const isTextLarge = useIsTextLarge();
  const title = t(heading.titleKey);

  function setIncluded(shouldInclude: boolean) {
    if (sectionSwitch) changeValues({ [sectionSwitch.name]: shouldInclude });
    setSectionOpen(section, shouldInclude);
  }

  if (sectionSwitch && !isIncluded) {
    return (
      <ListRow
        icon={heading.icon}
        title={title}
        subtitle={t(sectionSwitch.descriptionKey)}
        aria-label={t('calculator.addSection', { section: title })}
        trailing={
          <View style={styles.add}>
            <Icon name="add" size="medium" color="accent" />
            {!isTextLarge && (
              <ThemedText variant="caption" weight="semibold" color="accent">
                {t('calculator.add')}
              </ThemedText>
            )}
          </View>
        }
        onPress={() => setIncluded(true)}
      />
    );
  }
  if (!isForced && !openSections.includes(section)) {
    return <SummaryRow section={section} heading={heading} />;
  }
  return (
    <View style={styles.openSection}>
      <ListRow
        icon={heading.icon}
        title={title}
        subtitle={isForced ? t('calculator.requiredSection') : undefined}
        aria-expanded
        trailing={isForced ? null : <Icon name="chevron-up" size="medium" color="textTertiary" />}
        onPress={() => setSectionOpen(section, false)}
      />
      <SectionFields section={section} />
      {sectionSwitch && !isForced && (
        <TextButton
          icon="remove-circle-outline"
          color="textTertiary"
          label={t('calculator.remove')}
          aria-label={t('calculator.removeSection', { section: title })}
          onPress={() => setIncluded(false)}
          style={styles.remove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  add: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  openSection: { paddingBottom: spacing.lg },
  remove: { alignSelf: 'flex-end', marginTop: spacing.xs, marginBottom: -spacing.md },
});
