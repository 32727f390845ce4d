import type { ReactElement } from 'react';
import { Defs, LinearGradient, Stop } from 'react-native-svg';
import { useTheme } from '../../theme';

interface AccentGradientProps {
  /** From `useId`, so that two mounted screens never share a definition. */
  id: string;
  direction?: 'horizontal' | 'diagonal';
}

/** Defines the current accent's gradient inside an `Svg`. */
export function AccentGradient({
  id,
  direction = 'diagonal',
}: AccentGradientProps): ReactElement {
  const { accent } = useTheme().colours;
  return (
    <Defs>
      <LinearGradient
        id={id}
        x1={0}
        y1={0}
        x2={1}
        y2={direction === 'diagonal' ? 1 : 0}
      >
        <Stop offset={0} stopColor={accent.gradientStart} />
        <Stop offset={1} stopColor={accent.fill} />
      </LinearGradient>
    </Defs>
  );
}
