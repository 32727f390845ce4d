import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GradientFill, Text } from '../../../../components';
import { MAX_BAR_FONT_SCALE } from '../../../../theme';
import type { Usage } from '../../../../modules/credit/types';
import { formatMoney } from '../../../../utils';
import { useStyles } from '../styles';

export function BalanceHero({ usage }: { usage: Usage }): ReactElement {
  const { t } = useTranslation('credit');
  const styles = useStyles();
  return (
    <View accessible style={styles.hero}>
      <GradientFill />
      <Text variant="labelStrong" tone="onAccent">
        {t('balance')}
      </Text>
      <Text
        variant="question"
        tone="onAccent"
        tabular
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {formatMoney(usage.creditCents, usage.currency)}
      </Text>
      <Text variant="label" tone="onAccent">
        {t('balanceHint')}
      </Text>
    </View>
  );
}
