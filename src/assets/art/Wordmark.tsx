import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { fonts, useTheme } from '../../theme';
import { LogoMark } from './LogoMark';

interface WordmarkProps {
  /** The height of the mark. */
  size?: number;
  colour?: string;
}

const FONT_SIZE_RATIO = 0.8;
const GAP_RATIO = 0.28;

export function Wordmark({ size = 32, colour }: WordmarkProps): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  return (
    <View style={[styles.row, { gap: size * GAP_RATIO }]}>
      <LogoMark size={size} />
      <Text
        allowFontScaling={false}
        style={[
          styles.name,
          {
            color: colour ?? colours.text.primary,
            fontSize: size * FONT_SIZE_RATIO,
          },
        ]}
      >
        {t('appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { fontFamily: fonts.bold },
});
