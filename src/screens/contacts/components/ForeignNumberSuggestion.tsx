import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components';
import { useDebouncedValue } from '../../../hooks';
import { useActivePersona } from '../../../modules/personas/hooks';
import { findForeignNumber, formatInlineNumber } from '../../../utils';

interface ForeignNumberSuggestionProps {
  input: string;
  /** Rendered while there is no suggestion. */
  fallback?: ReactNode;
  onSelect(e164: string): void;
}

/** A British number without its last digit can be a French one, so this waits for a pause in typing. */
const SUGGESTION_DELAY_MS = 700;

/** Offers the `+` form of a number that was typed in another country's national format. */
export function ForeignNumberSuggestion({
  input,
  fallback,
  onSelect,
}: ForeignNumberSuggestionProps): ReactNode {
  const { t } = useTranslation('contacts');
  const { number } = useActivePersona();
  const isTyping = useDebouncedValue(input, SUGGESTION_DELAY_MS) !== input;
  const e164 = number && !isTyping && findForeignNumber(input, number.country);
  if (!e164) {
    return fallback;
  }
  return (
    <View style={styles.row}>
      <Chip
        icon={Globe}
        label={t('foreignNumber', { number: formatInlineNumber(e164) })}
        onPress={() => onSelect(e164)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row' },
});
