import { StyleSheet, View } from 'react-native';

import { APP_VERSION } from '@/appVersion';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme/metrics';

import { Card, Divider } from '../common/Card';
import { Logo } from '../common/Logo';
import { SplitRow } from '../common/SplitRow';
import { ThemedText } from '../common/ThemedText';

const TOPICS = ['disclaimer', 'privacy', 'backup'] as const;

export function AboutCard() {
  const { t } = useFormatter();
  return (
    <Card>
      <SplitRow>
        <Logo />
        <ThemedText variant="caption" color="textTertiary">
          {t('settings.version', { version: APP_VERSION })}
        </ThemedText>
      </SplitRow>
      <Divider />
      {TOPICS.map((topic) => (
        <View key={topic} style={styles.topic}>
          <ThemedText role="heading" weight="semibold">
            {t(`settings.${topic}.title`)}
          </ThemedText>
          <ThemedText color="textSecondary">{t(`settings.${topic}.text`)}</ThemedText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ topic: { gap: spacing.xxs } });
