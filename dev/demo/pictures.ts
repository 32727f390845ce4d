import type { PictureName } from './types';

const SCENES: Record<PictureName, string> = {
  bicycle: `<rect width="800" height="560" fill="#dcecf5"/>
    <circle cx="660" cy="110" r="56" fill="#ffd98a"/>
    <path d="M0 380Q200 250 420 350T800 310V560H0Z" fill="#a9d3b8"/>
    <rect y="460" width="800" height="100" fill="#7d8794"/>
    <g fill="none" stroke-linecap="round" stroke-linejoin="round" stroke="#22303c" stroke-width="14">
      <circle cx="235" cy="375" r="104"/><circle cx="570" cy="375" r="104"/>
      <path d="M235 375L340 225H522L390 375ZM390 375L328 188M570 375L505 172" stroke="#e2483d" stroke-width="16"/>
      <path d="M296 182H362M505 168H560Q590 190 556 212"/>
    </g>`,
  coffee: `<rect width="800" height="560" fill="#c89a6b"/>
    <path d="M0 140H800M0 280H800M0 420H800" stroke="#b5865a" stroke-width="6"/>
    <circle cx="400" cy="280" r="215" fill="#e9f1f0"/>
    <rect x="520" y="255" width="130" height="50" rx="25" fill="#fff"/>
    <circle cx="400" cy="280" r="150" fill="#8a5430" stroke="#fff" stroke-width="24"/>
    <path d="M400 365C270 280 325 175 400 240C475 175 530 280 400 365Z" fill="#f7e7d2"/>`,
  sofa: `<rect width="800" height="560" fill="#f1e6da"/>
    <rect y="440" width="800" height="120" fill="#c7a17a"/>
    <rect x="320" y="50" width="160" height="110" fill="#f4b860" stroke="#fff" stroke-width="12"/>
    <path d="M180 430V480M620 430V480" stroke="#5a3d26" stroke-width="20"/>
    <rect x="150" y="210" width="500" height="180" rx="40" fill="#2f7368"/>
    <rect x="150" y="340" width="500" height="100" rx="20" fill="#3d8f81"/>
    <path d="M140 320V405M660 320V405" stroke="#255e55" stroke-width="76" stroke-linecap="round"/>`,
  summit: `<rect width="800" height="560" fill="#ffd9b8"/>
    <circle cx="560" cy="190" r="80" fill="#ff9466"/>
    <path d="M0 340L190 150L360 320L480 230L800 400V560H0Z" fill="#a88bb8"/>
    <path d="M0 440L280 300L520 420L690 320L800 390V560H0Z" fill="#665c99"/>
    <path d="M0 490Q400 410 800 500V560H0Z" fill="#2f3560"/>`,
};

export async function renderPicture(name: PictureName): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="560">${SCENES[name]}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
