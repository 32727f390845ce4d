import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Globe from 'lucide-react-native/icons/globe';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, IconTile, Text, Touchable } from '../../../../components';
import { useStyles } from '../styles';

const LINKS = [
  { screen: 'Rates', icon: Globe, labelKey: 'rates.title' },
  { screen: 'CreditHistory', icon: ReceiptText, labelKey: 'history.title' },
] as const;

export function DetailLinks(): ReactElement {
  const { t } = useTranslation('credit');
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Card style={styles.linkPanel}>
      {LINKS.map(({ screen, icon, labelKey }) => (
        <Touchable
          key={screen}
          style={[styles.row, styles.link]}
          onPress={() => navigation.navigate(screen)}
        >
          <IconTile icon={icon} size={32} />
          <Text variant="row" style={styles.fill}>
            {t(labelKey)}
          </Text>
          <Icon icon={ChevronRight} size={20} tone="muted" />
        </Touchable>
      ))}
    </Card>
  );
}
