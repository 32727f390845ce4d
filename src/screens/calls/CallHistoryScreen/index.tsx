import { FlashList } from '@shopify/flash-list';
import Grip from 'lucide-react-native/icons/grip';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EmptyState,
  IconButton,
  ListSeparator,
  Notice,
  QueryBoundary,
  Screen,
} from '../../../components';
import {
  useCallHistory,
  useSystemCallAccess,
} from '../../../modules/calls/hooks';
import type { CallEntry } from '../../../modules/calls/types';
import { useActivePersona } from '../../../modules/personas/hooks';
import type { HubTabScreenProps } from '../../../navigation/types';
import {
  ConnectionBanner,
  HubHeader,
  NoNumberState,
} from '../../hub/components';
import { CallCard } from './CallCard';
import { CallMenu } from './CallMenu';
import type { CallMenuProps } from './CallMenu';
import { useStyles } from './styles';
import { useMarkSeenWhileVisible } from './useMarkSeenWhileVisible';

export function CallHistoryScreen({
  navigation,
}: HubTabScreenProps<'Calls'>): ReactElement {
  const { t } = useTranslation(['calls', 'hub']);
  const styles = useStyles();
  const { id: personaId, number } = useActivePersona();
  const history = useCallHistory(personaId);
  const systemAccess = useSystemCallAccess();
  const [menu, setMenu] = useState<Omit<CallMenuProps, 'onClose'> | null>(null);
  const openDialpad = (): void => navigation.navigate('Dialpad');
  useMarkSeenWhileVisible(personaId);

  function renderCalls(calls: CallEntry[]): ReactElement {
    if (calls.length === 0) {
      return number ? (
        <EmptyState
          illustration="calls"
          title={t('hub:noCalls.title')}
          message={t('hub:noCalls.message')}
          action={{ label: t('dialpad.open'), onPress: openDialpad }}
        />
      ) : (
        <NoNumberState purpose="calls" />
      );
    }
    return (
      <FlashList
        data={calls}
        keyExtractor={call => call.id}
        renderItem={({ item: call }) => (
          <CallCard
            call={call}
            onPress={({ nativeEvent: { pageX, pageY } }) =>
              setMenu({ call, anchor: { x: pageX, y: pageY }, visible: true })
            }
          />
        )}
        ItemSeparatorComponent={ListSeparator}
        contentContainerStyle={styles.listContent}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    );
  }

  return (
    <Screen
      header={
        <>
          <HubHeader
            actions={
              number && (
                <IconButton
                  icon={Grip}
                  variant="accent"
                  label={t('dialpad.title')}
                  onPress={openDialpad}
                />
              )
            }
          />
          <ConnectionBanner />
        </>
      }
    >
      {number && systemAccess.isMissing && (
        <View style={styles.notice}>
          <Notice
            icon={PhoneIncoming}
            message={t('system.accessMessage')}
            action={{
              label: t('system.accessAction'),
              onPress: systemAccess.requestAccess,
            }}
          />
        </View>
      )}
      <QueryBoundary query={history}>{renderCalls}</QueryBoundary>
      {menu && (
        <CallMenu
          {...menu}
          onClose={() => setMenu({ ...menu, visible: false })}
        />
      )}
    </Screen>
  );
}
