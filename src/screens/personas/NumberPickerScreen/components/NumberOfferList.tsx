import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { formatNumber } from '../../../../../common/dialling';
import { EmptyState, IconTile, ListCard } from '../../../../components';
import type { NumberOffer } from '../../../../modules/numbers/types';
import { createStyles, useTheme } from '../../../../theme';
import { formatCapabilities } from '../../formatCapabilities';

interface NumberOfferListProps {
  offers: NumberOffer[];
  /** The number whose reservation is in progress. */
  pendingE164: string | null;
  onSelect(e164: string): void;
}

export function NumberOfferList({
  offers,
  pendingE164,
  onSelect,
}: NumberOfferListProps): ReactElement {
  const { t } = useTranslation('personas');
  const styles = useStyles();
  const theme = useTheme();
  if (offers.length === 0) {
    return (
      <EmptyState
        illustration="search"
        title={t('number.noneAvailable')}
        message={t('number.noneAvailableMessage')}
      />
    );
  }
  return (
    <View style={styles.list}>
      {offers.map(offer => (
        <ListCard
          key={offer.e164}
          title={formatNumber(offer.e164)}
          subtitle={formatCapabilities(offer, t)}
          trailing={
            offer.e164 === pendingE164 ? (
              <ActivityIndicator
                aria-label={t('number.reserving')}
                color={theme.colours.text.accent}
              />
            ) : (
              <IconTile icon={Plus} size={32} />
            )
          }
          onPress={() => onSelect(offer.e164)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(theme => ({
  list: { gap: theme.spacing.sm },
}));
