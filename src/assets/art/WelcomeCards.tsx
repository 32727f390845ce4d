import { useId } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { AccentProvider, PERSONA_COLOURS, useTheme } from '../../theme';
import { AccentGradient } from './AccentGradient';

const [VIOLET, , TEAL, , , ORANGE] = PERSONA_COLOURS;
const CARDS = [
  { colour: TEAL, transform: 'translate(118 82) rotate(-14) scale(0.84)' },
  { colour: ORANGE, transform: 'translate(178 118) rotate(11) scale(0.9)' },
  { colour: VIOLET, transform: 'translate(138 178) rotate(-5)' },
];
/** A speech bubble, a handset and an envelope, each centred on the origin. */
const CHANNEL_GLYPHS = [
  {
    x: -17,
    path: 'M-3-6h6a4 4 0 0 1 4 4v2a4 4 0 0 1-4 4h-6l-4 3v-9a4 4 0 0 1 4-4z',
  },
  {
    x: 21,
    path: 'M-5-7h2.5l2 4-2 2a9 9 0 0 0 4 4l2-2 4 2v2.5L6 7A13 13 0 0 1-6.5-5.5z',
  },
  {
    x: 59,
    path: 'M-5-5h10a2 2 0 0 1 2 2v6a2 2 0 0 1-2 2H-5a2 2 0 0 1-2-2v-6a2 2 0 0 1 2-2zM-7-3l7 4 7-4',
  },
];

function PersonaCardArt({ transform }: { transform: string }): ReactElement {
  const gradientId = useId();
  const { call, text } = useTheme().colours;
  const outline = { x: -108, y: -60, width: 216, height: 120, rx: 26 };
  return (
    <G transform={transform}>
      <AccentGradient id={gradientId} />
      <Rect
        {...outline}
        stroke={call.background}
        strokeOpacity={0.25}
        strokeWidth={10}
      />
      <Rect
        {...outline}
        fill={`url(#${gradientId})`}
        stroke={text.onAccent}
        strokeOpacity={0.3}
        strokeWidth={1.5}
      />
      <G fill={text.onAccent}>
        <Circle cx={-66} cy={-18} r={22} fillOpacity={0.22} />
        <Circle cx={-66} cy={-24} r={6.5} />
        <Path d="M-77-5a11 10 0 0 1 22 0z" />
        <Rect x={-32} y={-31} width={74} height={10} rx={5} />
        <Rect
          x={-32}
          y={-13}
          width={106}
          height={8}
          rx={4}
          fillOpacity={0.45}
        />
        {CHANNEL_GLYPHS.map(({ x }) => (
          <Circle key={x} cx={x} cy={30} r={15} fillOpacity={0.18} />
        ))}
      </G>
      <G
        fill="none"
        stroke={text.onAccent}
        strokeWidth={1.5}
        strokeLinejoin="round"
      >
        {CHANNEL_GLYPHS.map(({ x, path }) => (
          <Path key={x} d={path} transform={`translate(${x} 30)`} />
        ))}
      </G>
    </G>
  );
}

/** Three persona cards, scaled to the free height of a column so that they never cover text. */
export function WelcomeCards(): ReactElement {
  return (
    <View style={styles.container} aria-hidden>
      <Svg
        width="100%"
        height="100%"
        viewBox="-10 0 320 270"
        style={StyleSheet.absoluteFill}
      >
        {CARDS.map(({ colour, transform }) => (
          <AccentProvider key={colour} colour={colour}>
            <PersonaCardArt transform={transform} />
          </AccentProvider>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignSelf: 'stretch' },
});
