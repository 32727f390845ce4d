import {
  AMBER,
  DARK_TEXT,
  getGradientStart,
  GREEN,
  LIGHT_TEXT,
  NEUTRAL,
  RED,
} from './palette';
import { applyOpacity, BLACK, createRamp, mixColours, WHITE } from './ramps';
import type { Ramp } from './ramps';

export type ColourScheme = 'light' | 'dark';
export type StatusTone = 'accent' | 'danger' | 'warning' | 'success';
export type TextTone =
  StatusTone | 'primary' | 'muted' | 'onAccent' | 'inverse';

interface StatusColours {
  /** A background for `text.onAccent`. */
  fill: string;
  /** A background for primary text, muted text and text of the same tone. */
  tint: string;
}

export interface Colours extends Record<StatusTone, StatusColours> {
  accent: StatusColours & { gradientStart: string; soft: string; glow: string };
  background: Record<
    'ground' | 'surface' | 'muted' | 'disabled' | 'inverse',
    string
  >;
  text: Record<TextTone, string>;
  border: Record<'subtle' | 'strong', string>;
  bubble: Record<'sent' | 'sentText' | 'received' | 'receivedText', string>;
  call: Record<
    | 'background'
    | 'halo'
    | 'capsule'
    | 'control'
    | 'controlActive'
    | 'controlActiveText'
    | 'text'
    | 'mutedText'
    | 'answer'
    | 'hangUp',
    string
  >;
  scrim: Record<'menu' | 'sheet', string>;
  toast: Record<'info' | 'error', string>;
}

const DARK_TINT_RATIO = 0.24;

export function createColours(
  scheme: ColourScheme,
  accentColour: string,
): Colours {
  const accent = createRamp(accentColour);

  function selectColour(light: string, dark: string): string {
    return scheme === 'dark' ? dark : light;
  }

  function createStatusColours(ramp: Ramp): StatusColours {
    const darkTint = mixColours(NEUTRAL[800], ramp[500], DARK_TINT_RATIO);
    return { fill: ramp[500], tint: selectColour(ramp[100], darkTint) };
  }

  const accentColours = createStatusColours(accent);
  const primaryText = selectColour(DARK_TEXT, LIGHT_TEXT);

  return {
    accent: {
      ...accentColours,
      gradientStart: getGradientStart(accentColour),
      soft: selectColour(accent[200], accent[700]),
      glow: selectColour(accent[400], accent[500]),
    },
    danger: createStatusColours(RED),
    warning: createStatusColours(AMBER),
    success: createStatusColours(GREEN),
    background: {
      ground: selectColour(NEUTRAL[50], NEUTRAL[900]),
      surface: selectColour(WHITE, NEUTRAL[800]),
      muted: selectColour(NEUTRAL[100], NEUTRAL[700]),
      disabled: selectColour('#E5E3EB', NEUTRAL[700]),
      inverse: primaryText,
    },
    text: {
      primary: primaryText,
      muted: selectColour(NEUTRAL[500], NEUTRAL[300]),
      accent: selectColour(accent[600], accent[300]),
      danger: selectColour(RED[600], RED[300]),
      warning: selectColour(AMBER[600], AMBER[300]),
      success: selectColour(GREEN[600], GREEN[300]),
      onAccent: WHITE,
      inverse: selectColour(WHITE, DARK_TEXT),
    },
    border: {
      subtle: selectColour(NEUTRAL[200], NEUTRAL[600]),
      strong: NEUTRAL[400],
    },
    bubble: {
      sent: accentColours.fill,
      sentText: WHITE,
      received: accentColours.tint,
      receivedText: primaryText,
    },
    call: {
      background: NEUTRAL[900],
      halo: applyOpacity(WHITE, 0.06),
      capsule: BLACK,
      control: NEUTRAL[700],
      controlActive: WHITE,
      controlActiveText: DARK_TEXT,
      text: WHITE,
      mutedText: NEUTRAL[300],
      answer: GREEN[500],
      hangUp: RED[500],
    },
    scrim: {
      menu: selectColour(applyOpacity(BLACK, 0.2), applyOpacity(BLACK, 0.5)),
      sheet: selectColour(applyOpacity(BLACK, 0.5), applyOpacity(BLACK, 0.7)),
    },
    toast: { info: selectColour(DARK_TEXT, NEUTRAL[600]), error: RED[700] },
  };
}
