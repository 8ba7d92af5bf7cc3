import { useState } from 'react';

import { Screen, ScreenScrollView } from '@/components/common/Screen';
import { CalculatorCatalog, CalculatorMatches } from '@/components/home/CalculatorLists';
import { HomeHeader } from '@/components/home/HomeHeader';
import { LastSavedCard } from '@/components/home/LastSavedCard';

export function HomeScreen() {
  const [query, setQuery] = useState('');
  return (
    <Screen>
      <HomeHeader query={query} onChangeQuery={setQuery} />
      <ScreenScrollView>
        {query.trim() === '' ? (
          <>
            <LastSavedCard />
            <CalculatorCatalog />
          </>
        ) : (
          <CalculatorMatches query={query} onClearQuery={() => setQuery('')} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
