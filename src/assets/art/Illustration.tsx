import { useId } from 'react';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';
import { AccentGradient } from './AccentGradient';

/** Three layers on a 72-point grid: a pale shape, a gradient shape and white strokes. */
interface Layers {
  background: ReactElement;
  foreground: ReactElement;
  strokePath: string;
}

const ILLUSTRATIONS = {
  personas: {
    background: (
      <Rect
        x={7}
        y={8}
        width={40}
        height={50}
        rx={11}
        transform="rotate(-11 27 33)"
      />
    ),
    foreground: <Rect x={23} y={14} width={43} height={53} rx={12} />,
    strokePath:
      'M38 34a6.5 6.5 0 1 0 13 0a6.5 6.5 0 1 0-13 0M33.5 55a11 9 0 0 1 22 0',
  },
  messages: {
    background: (
      <Path d="M17 7h20a14 14 0 0 1 14 14v5a14 14 0 0 1-14 14H7a4 4 0 0 1-4-4V21A14 14 0 0 1 17 7z" />
    ),
    foreground: (
      <Path d="M33 28h22a14 14 0 0 1 14 14v19a4 4 0 0 1-4 4H33a14 14 0 0 1-14-14v-9a14 14 0 0 1 14-14z" />
    ),
    strokePath: 'M32 42h24M32 51h15',
  },
  calls: {
    background: <Circle cx={45} cy={27} r={23} />,
    foreground: <Rect x={6} y={19} width={48} height={48} rx={16} />,
    strokePath:
      'M21 32h4l3 6-3 3a15 15 0 0 0 7 7l3-3 6 3v4a2 2 0 0 1-2 2a21 21 0 0 1-20-20a2 2 0 0 1 2-2z',
  },
  mail: {
    background: (
      <Rect
        x={16}
        y={6}
        width={42}
        height={40}
        rx={9}
        transform="rotate(8 37 26)"
      />
    ),
    foreground: <Rect x={6} y={24} width={60} height={42} rx={12} />,
    strokePath: 'M17 36l16 11a5.5 5.5 0 0 0 6 0l16-11',
  },
  numbers: {
    background: <Circle cx={27} cy={31} r={24} />,
    foreground: (
      <Path d="M34 12h16l15 15v29a11 11 0 0 1-11 11H34a11 11 0 0 1-11-11V23a11 11 0 0 1 11-11z" />
    ),
    strokePath: 'M35 38h20M33 47h20M42 32l-3 21M49 32l-3 21',
  },
  credit: {
    background: <Circle cx={26} cy={27} r={22} />,
    foreground: <Circle cx={43} cy={43} r={25} />,
    strokePath: 'M43 33v20M33 43h20',
  },
  search: {
    background: (
      <Rect
        x={7}
        y={6}
        width={42}
        height={50}
        rx={11}
        transform="rotate(-8 28 31)"
      />
    ),
    foreground: <Circle cx={44} cy={44} r={24} />,
    strokePath: 'M33 42a9 9 0 1 0 18 0a9 9 0 1 0-18 0M49 49l6 6',
  },
  error: {
    background: <Circle cx={47} cy={26} r={21} />,
    foreground: (
      <Path d="M26 17a9 9 0 0 1 16 0l19 35a9 9 0 0 1-8 14H15a9 9 0 0 1-8-14z" />
    ),
    strokePath: 'M34 31v14M34 54v0.5',
  },
} satisfies Record<string, Layers>;

export type IllustrationName = keyof typeof ILLUSTRATIONS;

const SIZE = 72;

export function Illustration({
  name,
}: {
  name: IllustrationName;
}): ReactElement {
  const gradientId = useId();
  const { colours } = useTheme();
  const { background, foreground, strokePath } = ILLUSTRATIONS[name];
  return (
    <Svg width={SIZE} height={SIZE} aria-hidden>
      <AccentGradient id={gradientId} />
      <G fill={colours.accent.soft}>{background}</G>
      <G fill={`url(#${gradientId})`}>{foreground}</G>
      <Path
        d={strokePath}
        fill="none"
        stroke={colours.text.onAccent}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
