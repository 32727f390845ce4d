import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Globe from 'lucide-react-native/icons/globe';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, IconTile, Text, Touchable } from '../../../../components';
import type { RootNavigation } from '../../../../navigation/types';
import { useStyles } from '../styles';

export function DetailLinks(): ReactElement {
  const { t } = useTranslation('credit');
  const styles = useStyles();
  const navigation = useNavigation<RootNavigation>();
  const links = [
    {
      icon: Globe,
      label: t('rates.title'),
      onPress: (): void => navigation.navigate('Rates'),
    },
    {
      icon: ReceiptText,
      label: t('history.title'),
      onPress: (): void => navigation.navigate('CreditHistory'),
    },
  ];
  return (
    <Card style={styles.linkPanel}>
      {links.map(({ icon, label, onPress }) => (
        <Touchable
          key={label}
          style={[styles.row, styles.link]}
          onPress={onPress}
        >
          <IconTile icon={icon} size={32} />
          <Text variant="row" style={styles.fill}>
            {label}
          </Text>
          <Icon icon={ChevronRight} size={20} tone="muted" />
        </Touchable>
      ))}
    </Card>
  );
}
