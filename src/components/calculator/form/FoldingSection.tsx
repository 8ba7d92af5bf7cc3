import { StyleSheet, View } from 'react-native';

import { isSectionIncluded, type Section } from '@/calculators/core/fields';
import { summarizeSection } from '@/calculators/core/summarizeSection';
import {
  useCalculatorController,
  useDraftSelector,
} from '@/hooks/calculator/useCalculatorController';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsTextLarge, useIsWindowNarrow } from '@/hooks/useWindowClass';
import { spacing } from '@/theme/metrics';

import { Badge } from '../../common/Badge';
import { Icon } from '../../common/Icon';
import { IconTile } from '../../common/IconTile';
import { ListRow } from '../../common/ListRow';
import { TextButton } from '../../common/TextButton';
import { ThemedText } from '../../common/ThemedText';
import { Touchable } from '../../common/Touchable';
import { SectionFields } from './SectionFields';

interface FoldingSectionProps {
  section: Section;
  heading: NonNullable<Section['heading']>;
}

/** The row of a folded section, with its values in one line. */
function SummaryRow({ section, heading }: FoldingSectionProps) {
  const { t, formatValue, separators } = useFormatter();
  const { setSectionOpen } = useCalculatorController();
  const isNarrow = useIsWindowNarrow();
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
        heading.switch && !isNarrow ? (
          <Badge tone="accent" icon="checkmark" label={t('calculator.added')} />
        ) : (
          <Icon name="chevron-down" size="medium" color="textTertiary" />
        )
      }
      onPress={() => setSectionOpen(section, true)}
    />
  );
}

/** The title of an open section, which stands out from the labels of its fields. */
function OpenHeading({ section, heading, isForced }: FoldingSectionProps & { isForced: boolean }) {
  const { t } = useFormatter();
  const { setSectionOpen } = useCalculatorController();
  const isTextLarge = useIsTextLarge();
  return (
    <Touchable aria-expanded style={styles.heading} onPress={() => setSectionOpen(section, false)}>
      {!isTextLarge && <IconTile icon={heading.icon} />}
      <View style={styles.headingTexts}>
        <ThemedText variant="heading" weight="bold" color="accent">
          {t(heading.titleKey)}
        </ThemedText>
        {isForced && (
          <ThemedText variant="caption" color="textTertiary">
            {t('calculator.requiredSection')}
          </ThemedText>
        )}
      </View>
      {!isForced && <Icon name="chevron-up" size="medium" color="textTertiary" />}
    </Touchable>
  );
}

export function FoldingSection({ section, heading }: FoldingSectionProps) {
  const { t } = useFormatter();
  const { openSections, setSectionOpen, changeValues } = useCalculatorController();
  const sectionSwitch = heading.switch;
  const isIncluded = useDraftSelector((draft) => isSectionIncluded(section, draft));
  const isForced = useDraftSelector((draft) => sectionSwitch?.isForced?.(draft) ?? false);
  const isNarrow = useIsWindowNarrow();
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
          isNarrow ? (
            <Icon name="add-circle" color="accent" />
          ) : (
            <View style={styles.add}>
              <Icon name="add" size="medium" color="accent" />
              <ThemedText variant="caption" weight="semibold" color="accent">
                {t('calculator.add')}
              </ThemedText>
            </View>
          )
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
      <OpenHeading section={section} heading={heading} isForced={isForced} />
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
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  headingTexts: { flex: 1 },
  openSection: { paddingBottom: spacing.lg },
  remove: { alignSelf: 'flex-end', marginTop: spacing.xs, marginBottom: -spacing.md },
});
