import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Card, Text } from '../../../../components';
import { useFormatMoney } from '../../../../modules/credit/hooks';
import type { Pack } from '../../../../modules/credit/types';
import { useTheme } from '../../../../theme';
import { useStyles } from '../styles';

interface PackTileProps {
  pack: Pack;
  isBuying: boolean;
  disabled: boolean;
  onPress(): void;
}

export function PackTile({
  pack,
  isBuying,
  disabled,
  onPress,
}: PackTileProps): ReactElement {
  const { t } = useTranslation('credit');
  const styles = useStyles();
  const { colours } = useTheme();
  const formatMoney = useFormatMoney();
  const credit = formatMoney(pack.creditCents);
  return (
    <Card
      style={styles.pack}
      accessibilityLabel={t('topUp.buy', { credit, price: pack.displayPrice })}
      disabled={disabled}
      onPress={onPress}
    >
      <Text variant="subhead">{credit}</Text>
      <Text variant="meta" tone="muted">
        {t('topUp.credit')}
      </Text>
      <View style={styles.price}>
        {isBuying ? (
          <ActivityIndicator color={colours.text.accent} />
        ) : (
          <Text variant="labelStrong" tone="accent">
            {pack.displayPrice}
          </Text>
        )}
      </View>
    </Card>
  );
}
