import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import {
  BottomSheet,
  Button,
  Text,
  useDeferredAction,
} from '../../../components';
import { useImportGif, usePickFiles } from '../../../modules/media/hooks';
import type { Coordinates, MediaFile } from '../../../modules/media/types';
import { createStyles, useTheme } from '../../../theme';
import { AttachmentOptions } from './AttachmentOptions';
import type { AttachmentOption } from './AttachmentOptions';
import { FailureNotice } from './FailureNotice';
import { GifPicker } from './GifPicker';
import { LocationPreview } from './LocationPreview';

interface AttachmentSheetProps {
  visible: boolean;
  personaId: string;
  allowsDocuments?: boolean;
  onClose(): void;
  onFiles(files: MediaFile[]): void;
  /** Without it, GIFs are not offered. */
  onGif?(file: MediaFile): void;
  /** Without it, location is not offered. */
  onLocation?(coordinates: Coordinates): void;
}

/** Keep it mounted: it also runs the pickers and the sheets that follow it, and shows their progress inline. */
export function AttachmentSheet({
  visible,
  personaId,
  allowsDocuments = false,
  onClose,
  onFiles,
  onGif,
  onLocation,
}: AttachmentSheetProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const { t } = useTranslation(['media', 'common']);
  const { closeWithAction, runPendingAction } = useDeferredAction(onClose);
  const pickFiles = usePickFiles(personaId);
  const importGif = useImportGif(personaId);
  const [nextSheet, setNextSheet] = useState<'gif' | 'location' | null>(null);
  const [pickError, setPickError] = useState<unknown>(null);
  const closeNextSheet = (): void => setNextSheet(null);
  const clearPickError = (): void => setPickError(null);

  const options: AttachmentOption[] = [
    'cameraPhoto',
    'cameraVideo',
    'library',
    ...(allowsDocuments ? (['documents'] as const) : []),
    ...(onGif ? (['gif'] as const) : []),
    ...(onLocation ? (['location'] as const) : []),
  ];

  function runOption(option: AttachmentOption): void {
    if (option === 'gif' || option === 'location') {
      setNextSheet(option);
      return;
    }
    pickFiles.mutate(option, {
      onSuccess({ files, errors }) {
        setPickError(errors[0] ?? null);
        if (files.length > 0) {
          onFiles(files);
        }
      },
      onError: error => setPickError(error),
    });
  }

  return (
    <>
      {(pickFiles.isPending || importGif.isPending) && (
        <View role="status" style={styles.progress}>
          <ActivityIndicator aria-hidden color={colours.text.accent} />
          <Text variant="label" tone="muted">
            {t('sheet.preparing')}
          </Text>
        </View>
      )}
      <BottomSheet
        title={t('sheet.title')}
        visible={visible}
        onClose={onClose}
        onClosed={runPendingAction}
      >
        <AttachmentOptions
          options={options}
          onSelect={option => closeWithAction(() => runOption(option))}
        />
      </BottomSheet>
      <BottomSheet
        title={t('gifs.title')}
        visible={nextSheet === 'gif'}
        onClose={closeNextSheet}
      >
        <GifPicker
          onSelect={gifId => {
            closeNextSheet();
            importGif.mutate(gifId, { onSuccess: file => onGif?.(file) });
          }}
        />
      </BottomSheet>
      <BottomSheet
        title={t('location.sheetTitle')}
        visible={nextSheet === 'location'}
        onClose={closeNextSheet}
      >
        <LocationPreview
          onConfirm={coordinates => {
            closeNextSheet();
            onLocation?.(coordinates);
          }}
        />
      </BottomSheet>
      <BottomSheet
        floating
        title={t('sheet.notAttached')}
        visible={pickError !== null}
        onClose={clearPickError}
      >
        <FailureNotice error={pickError} />
        <Button
          variant="secondary"
          label={t('common:done')}
          onPress={clearPickError}
        />
      </BottomSheet>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
  },
}));
