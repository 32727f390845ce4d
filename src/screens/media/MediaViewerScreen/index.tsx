import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Icon, Text, Touchable } from '../../../components';
import type { IconComponent, LabelledAction } from '../../../components';
import {
  useMediaFile,
  useSaveFile,
  useShareFile,
} from '../../../modules/media/hooks';
import { useActivePersona } from '../../../modules/personas/hooks';
import type { PersonaScreenProps } from '../../../navigation/types';
import { showToast } from '../../../services/toast';
import { formatByteSize } from '../../../utils';
import { useStyles } from './styles';
import { ViewerContent } from './ViewerContent';

function ToolbarButton({
  icon,
  label,
  onPress,
}: LabelledAction & { icon: IconComponent }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon icon={icon} tone="onAccent" />
    </Touchable>
  );
}

export function MediaViewerScreen({
  navigation,
  route,
}: PersonaScreenProps<'MediaViewer'>): ReactElement {
  const { fileId } = route.params;
  const styles = useStyles();
  const { t } = useTranslation(['media', 'common']);
  const persona = useActivePersona();
  const { data: file, isSuccess } = useMediaFile(fileId);
  const saveFile = useSaveFile();
  const shareFile = useShareFile();

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <View style={styles.toolbar}>
        <ToolbarButton
          icon={X}
          label={t('common:close')}
          onPress={() => navigation.goBack()}
        />
        {isSuccess && (
          <>
            <View style={styles.titles}>
              <Text
                role="heading"
                variant="row"
                tone="onAccent"
                numberOfLines={1}
              >
                {t(`kinds.${file.kind}`)}
              </Text>
              <Text variant="meta" numberOfLines={1} style={styles.subtitle}>
                {persona.name} · {formatByteSize(file.sizeBytes)}
              </Text>
            </View>
            <ToolbarButton
              icon={Download}
              label={t('common:save')}
              onPress={() =>
                saveFile.mutate(fileId, {
                  onSuccess: isSaved => isSaved && showToast(t('viewer.saved')),
                })
              }
            />
            <ToolbarButton
              icon={Share}
              label={t('viewer.share')}
              onPress={() => shareFile.mutate(fileId)}
            />
          </>
        )}
      </View>
      <View style={styles.content}>
        <ViewerContent fileId={fileId} />
      </View>
    </SafeAreaView>
  );
}
