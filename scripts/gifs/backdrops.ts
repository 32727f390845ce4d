/** Maps a loop's phase, from 0 to 1, to SVG shapes around the emoji's centre. */
type Backdrop = (phase: number) => string;

const repeatShape = (
  count: number,
  drawShape: (index: number) => string,
): string =>
  Array.from({ length: count }, (_shape, index) => drawShape(index)).join('');

const HEART_PATH = 'M0 9C-18-3-7-15 0-5 7-15 18-3 0 9Z';
const SPARKLE_PATH = 'M0-14Q2-2 14 0 2 2 0 14-2 2-14 0-2-2 0-14Z';
const SPARKLE_POSITIONS = [
  '-88 -62',
  '84 -70',
  '-94 22',
  '92 4',
  '-70 66',
  '78 62',
];

/** Particles cross the picture once a loop, each in its own column and at its own offset. */
const drawParticles = (
  phase: number,
  direction: 1 | -1,
  shape: string,
): string =>
  repeatShape(8, index => {
    const progress = (phase + index * 0.382) % 1;
    const y = direction * (progress * 170 - 85) - 10;
    return `<g transform="translate(${index * 29 - 102} ${y}) scale(${Math.sin(Math.PI * progress)})">${shape}</g>`;
  });

export const BACKDROPS = {
  disc: () => '<circle r="80"/>',
  hearts: phase => drawParticles(phase, -1, `<path d="${HEART_PATH}"/>`),
  rain: phase =>
    drawParticles(phase, 1, '<rect width="5" height="24" rx="2.5"/>'),
  rays: phase =>
    repeatShape(
      8,
      index =>
        `<path d="M0 0 220-44v88Z" transform="rotate(${(index + phase) * 45})"/>`,
    ),
  sparkles: phase =>
    repeatShape(SPARKLE_POSITIONS.length, index => {
      const scale = Math.abs(Math.sin(Math.PI * (phase + index * 0.382)));
      return `<path d="${SPARKLE_PATH}" transform="translate(${SPARKLE_POSITIONS[index]}) scale(${scale})"/>`;
    }),
} satisfies Record<string, Backdrop>;
