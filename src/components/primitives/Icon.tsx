import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import type { TextTone } from '../../theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  tone?: TextTone;
  /** Overrides `tone`. */
  colour?: string;
}

const STROKE_WIDTH = 1.5;

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({
  icon: Glyph,
  size = 24,
  tone = 'primary',
  colour,
}: IconProps): ReactElement {
  const { colours } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colour ?? colours.text[tone]}
        strokeWidth={STROKE_WIDTH}
      />
    </View>
  );
}
