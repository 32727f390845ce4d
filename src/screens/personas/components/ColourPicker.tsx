import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import {
  createStyles,
  PERSONA_COLOUR_NAMES,
  PERSONA_COLOURS,
} from '../../../theme';

interface ColourPickerProps {
  value: string;
  onChange(colour: string): void;
}

const RING_SIZE = 48;
const SWATCH_SIZE = 38;

export function ColourPicker({
  value,
  onChange,
}: ColourPickerProps): ReactElement {
  const { t } = useTranslation(['personas', 'common']);
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="labelStrong" style={styles.label}>
        {t('form.colour')}
      </Text>
      <View
        role="radiogroup"
        aria-label={t('form.colour')}
        style={styles.options}
      >
        {PERSONA_COLOURS.map(colour => (
          <Touchable
            key={colour}
            role="radio"
            aria-checked={colour === value}
            aria-label={t(`common:colours.${PERSONA_COLOUR_NAMES[colour]}`)}
            onPress={() => onChange(colour)}
            style={styles.option}
          >
            <View
              style={[
                styles.ring,
                colour === value && styles.selectedRing,
                { borderColor: colour },
              ]}
            >
              <View style={[styles.swatch, { backgroundColor: colour }]}>
                {colour === value && (
                  <Icon icon={Check} size={20} tone="onAccent" />
                )}
              </View>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(theme => ({
  field: { gap: theme.spacing.sm },
  label: { paddingHorizontal: theme.spacing.xs },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: theme.spacing.xs,
    justifyContent: 'center',
  },
  option: { width: '20%', alignItems: 'center' },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: theme.radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedRing: { borderWidth: 2 },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: theme.radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
