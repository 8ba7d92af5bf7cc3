import { useWindowDimensions } from 'react-native';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatter } from '@/hooks/useFormatter';
import { sizes } from '@/theme/metrics';

import { IconButton } from '../common/IconButton';
import { Logo } from '../common/Logo';
import { HeaderPanel } from '../common/ScreenHeader';
import { SearchField } from '../common/SearchField';

interface HomeHeaderProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function HomeHeader({ query, onChangeQuery }: HomeHeaderProps) {
  const navigation = useAppNavigation();
  const { t } = useFormatter();
  const { width } = useWindowDimensions();
  const actions = (
    <>
      <IconButton
        icon="bookmarks-outline"
        label={t('home.savedWork')}
        onPress={() => navigation.navigate('SavedWork')}
      />
      <IconButton
        icon="layers-outline"
        label={t('packs.title')}
        onPress={() => navigation.navigate('CablePacks')}
      />
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
  return (
    <HeaderPanel
      leading={<Logo isCompact={width < sizes.twoColumnMinimumWidth} />}
      actions={actions}
    >
      <SearchField
        label={t('home.searchLabel')}
        placeholder={t('home.searchPlaceholder')}
        value={query}
        onChangeText={onChangeQuery}
      />
    </HeaderPanel>
  );
}
