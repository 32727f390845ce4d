/** Maps a loop's phase, from 0 to 1, to an SVG transform about the emoji's centre. */
type Motion = (phase: number) => string;

const getSine = (phase: number, cycleCount = 1): number =>
  Math.sin(2 * Math.PI * phase * cycleCount);

const easeInOut = (phase: number): number =>
  (1 - Math.cos(Math.PI * phase)) / 2;

export const MOTIONS = {
  bounce(phase) {
    const height = Math.sin(Math.PI * phase);
    const squash = Math.max(0, 0.3 - height) * 0.5;
    return `translate(0 ${10 - 26 * height}) scale(${1 + squash} ${1 - squash})`;
  },
  drive: phase =>
    `translate(${16 * getSine(phase)} ${2 * getSine(phase, 4)}) skewX(${5 * getSine(phase)})`,
  flip: phase => `scale(${Math.cos(2 * Math.PI * easeInOut(phase))} 1)`,
  float: phase =>
    `translate(${7 * getSine(phase + 0.25)} ${8 * getSine(phase)}) rotate(${5 * getSine(phase)})`,
  nod: phase =>
    `translate(0 ${8 * getSine(phase, 2)}) rotate(${5 * getSine(phase, 2)})`,
  pulse: phase =>
    `scale(${0.94 + 0.18 * Math.max(0, getSine(phase, 2)) * (1 - phase)})`,
  shake: phase =>
    `translate(${8 * getSine(phase, 4) * Math.sin(Math.PI * phase)} 0)`,
  spin: phase => `rotate(${360 * easeInOut(phase)})`,
  sway: phase => `rotate(${12 * getSine(phase)} 0 56)`,
  wave: phase => `rotate(${16 * getSine(phase, 2)} 14 50)`,
  zoom: phase =>
    `scale(${1 + 0.14 * getSine(phase)}) rotate(${-4 * getSine(phase)})`,
} satisfies Record<string, Motion>;
