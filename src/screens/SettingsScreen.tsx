import { Card } from '@/components/common/Card';
import { GroupLabel } from '@/components/common/GroupLabel';
import { LabeledInput } from '@/components/common/LabeledInput';
import { Screen, ScreenScrollView } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ThemedText } from '@/components/common/ThemedText';
import { AboutCard } from '@/components/settings/AboutCard';
import { SettingChoice } from '@/components/settings/SettingChoice';
import { useFormatter } from '@/hooks/useFormatter';
import { useSettingsScreen } from '@/hooks/useSettingsScreen';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/languages';
import { PAPER_SIZES } from '@/reports/page';
import { LENGTH_UNITS, THEME_PREFERENCES, UNIT_SYSTEMS } from '@/stores/settings';

const MAXIMUM_PREPARED_BY_LENGTH = 120;

export function SettingsScreen() {
  const { t } = useFormatter();
  const { settings, updateSettings, changeUnitSystem } = useSettingsScreen();
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScreenScrollView>
        <GroupLabel>{t('settings.display')}</GroupLabel>
        <Card>
          <SettingChoice
            label={t('settings.language')}
            values={LANGUAGES}
            getLabel={(language) => LANGUAGE_NAMES[language]}
            value={settings.language}
            onChange={(language) => updateSettings({ language })}
          />
          <SettingChoice
            label={t('settings.theme')}
            values={THEME_PREFERENCES}
            getLabel={(theme) => t(`settings.themes.${theme}`)}
            value={settings.theme}
            onChange={(theme) => updateSettings({ theme })}
          />
        </Card>

        <GroupLabel>{t('settings.units')}</GroupLabel>
        <Card>
          <SettingChoice
            label={t('settings.unitSystem')}
            values={UNIT_SYSTEMS}
            getLabel={(unitSystem) => t(`settings.unitSystems.${unitSystem}`)}
            value={settings.unitSystem}
            onChange={changeUnitSystem}
          />
          <SettingChoice
            label={t('settings.lengthUnit')}
            values={LENGTH_UNITS}
            value={settings.lengthUnit}
            onChange={(lengthUnit) => updateSettings({ lengthUnit })}
          />
          <ThemedText variant="caption" color="textTertiary">
            {t('settings.unitsNote')}
          </ThemedText>
        </Card>

        <GroupLabel>{t('settings.reports')}</GroupLabel>
        <Card>
          <SettingChoice
            label={t('settings.paperSize')}
            values={PAPER_SIZES}
            getLabel={(paperSize) => t(`settings.paperSizes.${paperSize}`)}
            value={settings.paperSize}
            onChange={(paperSize) => updateSettings({ paperSize })}
          />
          <LabeledInput
            isOptional
            label={t('settings.preparedBy')}
            placeholder={t('settings.preparedByPlaceholder')}
            maxLength={MAXIMUM_PREPARED_BY_LENGTH}
            autoCapitalize="words"
            defaultValue={settings.preparedBy}
            onChangeText={(preparedBy) => updateSettings({ preparedBy })}
          />
        </Card>

        <GroupLabel>{t('settings.about')}</GroupLabel>
        <AboutCard />
      </ScreenScrollView>
    </Screen>
  );
}
