import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, MAX_BAR_FONT_SCALE } from '../../theme';
import { Text } from '../primitives/Text';
import { Header } from './Header';
import type { HeaderProps } from './Header';

interface PersonaHeaderProps extends Omit<HeaderProps, 'children'> {
  personaName: string;
  /** Formatted for display. */
  personaNumber?: string;
}

/** A `Header` that also identifies the acting persona. */
export function PersonaHeader({
  personaName,
  personaNumber,
  ...headerProps
}: PersonaHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <Header {...headerProps}>
      <View accessible style={styles.persona}>
        <View style={styles.name}>
          <Text
            variant="metaStrong"
            tone="onAccent"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {personaName}
          </Text>
        </View>
        {personaNumber ? (
          <Text
            variant="meta"
            tabular
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {personaNumber}
          </Text>
        ) : null}
      </View>
    </Header>
  );
}

const useStyles = createStyles(({ colours, radii }) => ({
  // The number wraps under a long name, so it is never truncated.
  persona: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  name: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    borderRadius: radii.tail,
    backgroundColor: colours.accent.fill,
  },
}));
