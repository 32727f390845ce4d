import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components';
import { useServerAddress } from '../../../modules/account/hooks';
import { createStyles } from '../../../theme';

/** Groups are numbered, because a typo is reported by its group's number. */
export function KeyGrid({ writtenKey }: { writtenKey: string }): ReactElement {
  const { t } = useTranslation('recovery');
  const styles = useStyles();
  const serverAddress = useServerAddress();
  return (
    <View style={styles.panel}>
      <View style={styles.grid} role="list">
        {writtenKey.split(' ').map((group, index) => (
          <View
            key={index}
            style={styles.group}
            accessible
            role="listitem"
            aria-label={t('copy.groupLabel', {
              groupNumber: index + 1,
              characters: [...group].join(' '),
            })}
          >
            <Text
              variant="meta"
              tone="accent"
              align="right"
              tabular
              style={styles.groupNumber}
            >
              {index + 1}
            </Text>
            <Text variant="subhead" tabular>
              {group}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.server}>
        <Text variant="meta" tone="accent">
          {t('server.title')}
        </Text>
        <Text variant="row" selectable>
          {serverAddress}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colours, radii, spacing }) => ({
  panel: {
    padding: spacing.md,
    gap: spacing.md,
    borderRadius: radii.panel,
    backgroundColor: colours.accent.tint,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  group: {
    minWidth: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  groupNumber: { minWidth: spacing.lg },
  server: {
    paddingVertical: spacing.sm,
    paddingHorizontal: 12,
    borderRadius: radii.thumbnail,
    backgroundColor: colours.background.surface,
  },
}));
