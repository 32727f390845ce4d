import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button, Text } from '../../../components';
import { usePosition } from '../../../modules/media/hooks';
import type { Coordinates } from '../../../modules/media/types';
import { createStyles, useTheme } from '../../../theme';
import { FailureNotice } from './FailureNotice';
import { LocationMap } from './LocationMap';

interface LocationPreviewProps {
  onConfirm(coordinates: Coordinates): void;
}

export function LocationPreview({
  onConfirm,
}: LocationPreviewProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const { t } = useTranslation(['media', 'common']);
  const { data: coordinates, error, refetch } = usePosition();

  if (error) {
    return (
      <>
        <FailureNotice error={error} />
        <Button
          variant="secondary"
          label={t('common:retry')}
          onPress={() => refetch()}
        />
      </>
    );
  }
  return (
    <>
      {coordinates ? (
        <LocationMap coordinates={coordinates} />
      ) : (
        <View role="status" style={styles.skeleton}>
          <ActivityIndicator aria-hidden color={colours.text.accent} />
          <Text variant="label" tone="muted">
            {t('location.locating')}
          </Text>
        </View>
      )}
      <Text variant="label" tone="muted" align="center">
        {t('location.warning')}
      </Text>
      <Button
        label={t('location.send')}
        disabled={!coordinates}
        onPress={() => coordinates && onConfirm(coordinates)}
      />
    </>
  );
}

const useStyles = createStyles(({ colours, radii, spacing }) => ({
  skeleton: {
    height: 238,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.panel,
    backgroundColor: colours.background.muted,
  },
}));
