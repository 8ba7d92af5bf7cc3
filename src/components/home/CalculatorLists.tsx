import { Fragment } from 'react';

import { CALCULATOR_GROUPS, type CalculatorDefinition } from '@/calculators/core/definition';
import { CALCULATORS } from '@/calculators/registry';
import { searchCalculators } from '@/calculators/searchCalculators';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatter } from '@/hooks/useFormatter';

import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { GroupLabel } from '../common/GroupLabel';
import { ListRow } from '../common/ListRow';

function CalculatorCard({ calculators }: { calculators: CalculatorDefinition[] }) {
  const navigation = useAppNavigation();
  const { t } = useFormatter();
  return (
    <ListCard>
      {calculators.map(({ id, icon, nameKey, summaryKey }) => (
        <ListRow
          key={id}
          icon={icon}
          title={t(nameKey)}
          subtitle={t(summaryKey)}
          onPress={() => navigation.navigate('Calculator', { calculatorId: id })}
        />
      ))}
    </ListCard>
  );
}

export function CalculatorCatalog() {
  const { t } = useFormatter();
  return CALCULATOR_GROUPS.map((group) => (
    <Fragment key={group}>
      <GroupLabel>{t(`common.groups.${group}`)}</GroupLabel>
      <CalculatorCard
        calculators={CALCULATORS.filter((calculator) => calculator.group === group)}
      />
    </Fragment>
  ));
}

export function CalculatorMatches({
  query,
  onClearQuery,
}: {
  query: string;
  onClearQuery: () => void;
}) {
  const { t } = useFormatter();
  const calculators = searchCalculators(query);
  if (calculators.length > 0) return <CalculatorCard calculators={calculators} />;
  return (
    <EmptyState
      icon="search-outline"
      title={t('home.noMatchTitle')}
      message={t('home.noMatchMessage')}
    >
      <Button variant="secondary" label={t('home.showAll')} onPress={onClearQuery} />
    </EmptyState>
  );
}
