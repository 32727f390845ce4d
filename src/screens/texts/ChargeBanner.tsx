import { useNavigation } from '@react-navigation/native';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppError } from '../../../common/errors';
import { Notice } from '../../components';
import { useFormatMoney, useQuote } from '../../modules/credit/hooks';
import type { Conversation } from '../../modules/messages/types';
import type { RootNavigation } from '../../navigation/types';
import { createStyles } from '../../theme';
import { getErrorMessage } from '../../utils';

interface ChargeBannerProps {
  conversation: Conversation;
}

function ChargeNotice({ conversation }: ChargeBannerProps): ReactElement {
  const { t } = useTranslation('texts');
  const navigation = useNavigation<RootNavigation>();
  const formatMoney = useFormatMoney();
  const quote = useQuote('text', conversation.members[0]!.party).data;

  function describeCharge(): string {
    if (!quote) {
      return t('banner.mayBeCharged');
    }
    if (quote.refusal === 'NO_CREDIT_FOR_TEXT') {
      return t('banner.noCredit');
    }
    if (quote.refusal !== null) {
      return getErrorMessage(new AppError(quote.refusal));
    }
    const scope = conversation.isGroup ? 'group' : 'direct';
    const price = formatMoney(quote.unitCents);
    return quote.freeUnitCount > 0
      ? t(`banner.${scope}.free`, { count: quote.freeUnitCount, price })
      : t(`banner.${scope}.paid`, { count: quote.affordableUnitCount, price });
  }

  const needsTopUp =
    quote?.refusal === null
      ? quote.affordableUnitCount < conversation.members.length
      : quote?.refusal === 'NO_CREDIT_FOR_TEXT';
  const topUpAction = {
    label: t('banner.topUp'),
    onPress: () => navigation.navigate('TopUp'),
  };
  return (
    <Notice
      pinned
      tone="warning"
      icon={LockOpen}
      title={t(
        conversation.isGroup ? 'banner.group.title' : 'banner.direct.title',
      )}
      message={describeCharge()}
      action={needsTopUp ? topUpAction : undefined}
    />
  );
}

/** Renders nothing unless `conversation` is plain and open. */
export function ChargeBanner({
  conversation,
}: ChargeBannerProps): ReactElement | null {
  const styles = useStyles();
  if (conversation.transport !== 'plain' || conversation.closedReason) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <ChargeNotice conversation={conversation} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  banner: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
}));
