import { StyleSheet } from 'react-native';

import {
  useCalculatorController,
  useDraftSelector,
} from '@/hooks/calculator/useCalculatorController';
import { useFormatter } from '@/hooks/useFormatter';
import { isDraftBlank } from '@/stores/draftValues';
import { spacing } from '@/theme/metrics';

import { Card, ListCard } from '../../common/Card';
import { GroupLabel } from '../../common/GroupLabel';
import { TextButton } from '../../common/TextButton';
import { FoldingSection } from './FoldingSection';
import { SectionFields } from './SectionFields';

function ExampleButton() {
  const { t } = useFormatter();
  const { definition, fillExample } = useCalculatorController();
  const isBlank = useDraftSelector((draft) => isDraftBlank(definition.sections, draft));
  if (!isBlank) return null;
  return (
    <TextButton
      icon="bulb-outline"
      label={t('calculator.fillExample')}
      onPress={fillExample}
      style={styles.example}
    />
  );
}

export function CalculatorForm() {
  const { t } = useFormatter();
  const { sections } = useCalculatorController().definition;
  const plainSections = sections.filter(({ heading }) => !heading);
  const foldingSections = sections.flatMap((section) =>
    section.heading ? [{ section, heading: section.heading }] : [],
  );
  return (
    <>
      {plainSections.map((section, index) => (
        <Card key={index}>
          <SectionFields section={section} />
        </Card>
      ))}
      <ExampleButton />
      {foldingSections.length > 0 && (
        <>
          <GroupLabel>{t('calculator.optionalDetails')}</GroupLabel>
          <ListCard>
            {foldingSections.map((props) => (
              <FoldingSection key={props.heading.titleKey} {...props} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ example: { alignSelf: 'center', marginVertical: -spacing.xs } });
