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
import { useAnchoredMenu } from '../../../hooks';
import {
  useCallHistory,
  useSystemCallAccess,
} from '../../../modules/calls/hooks';
import type { CallEntry } from '../../../modules/calls/types';
import { useActivePersona } from '../../../modules/personas/hooks';
import type { HubTabScreenProps } from '../../../navigation/types';
import {
  ConnectionBanner,
  ContactsButton,
  HubHeader,
  NoNumberNotice,
  NoNumberState,
} from '../../hub/components';
import { CallBackConfirmation } from './CallBackConfirmation';
import { CallCard } from './CallCard';
import { CallMenu } from './CallMenu';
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
  const { menuProps, selectedItem, openMenu } = useAnchoredMenu<CallEntry>();
  const [callBack, setCallBack] = useState({ visible: false, remoteE164: '' });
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
            onPress={event => openMenu(event, call)}
            onConfirmCallBack={remoteE164 =>
              setCallBack({ visible: true, remoteE164 })
            }
          />
        )}
        ItemSeparatorComponent={ListSeparator}
        contentContainerStyle={styles.listContent}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() =>
          history.hasNextPage && history.fetchNextPage({ cancelRefetch: false })
        }
      />
    );
  }

  return (
    <Screen
      header={
        <>
          <HubHeader
            actions={
              <>
                <ContactsButton />
                {number && (
                  <IconButton
                    icon={Grip}
                    variant="accent"
                    label={t('dialpad.title')}
                    onPress={openDialpad}
                  />
                )}
              </>
            }
          />
          <ConnectionBanner offlineMessage={t('hub:connection.offlineCalls')} />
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
      {!number && Boolean(history.data?.length) && (
        <NoNumberNotice purpose="calls" />
      )}
      <QueryBoundary query={history}>{renderCalls}</QueryBoundary>
      {selectedItem && <CallMenu {...menuProps} call={selectedItem} />}
      {number && (
        <CallBackConfirmation
          {...callBack}
          ownE164={number.e164}
          onClose={() => setCallBack({ ...callBack, visible: false })}
        />
      )}
    </Screen>
  );
}
