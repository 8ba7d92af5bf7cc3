import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatter } from '@/hooks/useFormatter';
import { createStylesHook } from '@/hooks/useTheme';
import type { Database } from '@/services/database';
import { listProjects, type PageRange, type Project } from '@/storage/projectRepository';
import { findNotesMatch } from '@/storage/search/matchingLine';
import { radii, shadows, spacing } from '@/theme/metrics';

import { BadgeList } from '../common/Badge';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ScreenFooter } from '../common/Screen';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { MatchText } from './MatchText';
import { NoMatchState } from './NoMatchState';
import { PagedList } from './PagedList';
import { ProjectFormSheet } from './ProjectFormSheet';
import { listFindingBadges } from './recordBadges';

function ProjectCard({ project, query }: { project: Project; query: string }) {
  const styles = useStyles();
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const countText = t('savedWork.calculationCount', { count: project.calculationCount });
  const badges = listFindingBadges(project, t);
  const line = query ? findNotesMatch(project, query) : undefined;
  return (
    <Touchable
      aria-label={[project.name, countText, ...badges.map(({ label }) => label)].join(', ')}
      style={styles.card}
      onPress={() => navigation.navigate('Project', { projectId: project.id })}
    >
      <IconTile icon="folder-outline" />
      <View style={styles.texts}>
        <View>
          <ThemedText weight="semibold">{project.name}</ThemedText>
          <ThemedText variant="caption" color="textTertiary">
            {countText}
          </ThemedText>
        </View>
        {line && <MatchText line={line} />}
        <BadgeList badges={badges} />
      </View>
      <View style={styles.chevron}>
        <Icon name="chevron-forward" size="medium" color="textTertiary" />
      </View>
    </Touchable>
  );
}

export function ProjectSegment({
  query,
  onClearQuery,
}: {
  query: string;
  onClearQuery: () => void;
}) {
  const styles = useStyles();
  const { t } = useFormatter();
  const [isCreating, setIsCreating] = useState(false);
  const readPage = useCallback(
    (database: Database, range: PageRange) => listProjects(database, query, range),
    [query],
  );
  const renderRow = useCallback(
    (project: Project) => <ProjectCard project={project} query={query} />,
    [query],
  );
  const emptyState = query ? (
    <NoMatchState segment="projects" onClearQuery={onClearQuery} />
  ) : (
    <EmptyState
      icon="folder-open-outline"
      title={t('savedWork.empty.projects.title')}
      message={t('savedWork.empty.projects.message')}
    />
  );

  return (
    <>
      <PagedList readPage={readPage} emptyState={emptyState} renderRow={renderRow} />
      {!query && (
        <ScreenFooter>
          <Button
            icon="add"
            label={t('savedWork.form.newProject')}
            style={styles.footerButton}
            onPress={() => setIsCreating(true)}
          />
        </ScreenFooter>
      )}
      {isCreating && <ProjectFormSheet onClose={() => setIsCreating(false)} />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.cardBackground,
    boxShadow: shadows.card,
  },
  texts: { flex: 1, gap: spacing.sm },
  chevron: { alignSelf: 'center' },
  footerButton: { flex: 1 },
}));
