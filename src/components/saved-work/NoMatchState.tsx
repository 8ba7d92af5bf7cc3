import type { ReactNode } from 'react';

import { useFormatter } from '@/hooks/useFormatter';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

interface NoMatchStateProps {
  segment: 'history' | 'favorites' | 'projects';
  onClearQuery: () => void;
  children?: ReactNode;
}

export function NoMatchState({ segment, onClearQuery, children }: NoMatchStateProps) {
  const { t } = useFormatter();
  return (
    <EmptyState
      icon="search-outline"
      title={t(`savedWork.noMatch.${segment}.title`)}
      message={t(`savedWork.noMatch.${segment}.message`)}
    >
      {children}
      <Button variant="secondary" label={t('savedWork.showAll')} onPress={onClearQuery} />
    </EmptyState>
  );
}
