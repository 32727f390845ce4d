import type { CSSProperties, ReactElement } from 'react';
import type { MapViewProps } from '../../../../src/services/device/mediaViews';

const STYLE: CSSProperties = { position: 'absolute', background: 'linen' };

/** An invented town, so that the stage requests no tiles. */
export function MapView({ markerColour }: MapViewProps): ReactElement {
  return (
    <svg
      role="img"
      aria-label="Map"
      width="100%"
      height="100%"
      viewBox="-170 -300 340 600"
      preserveAspectRatio="xMidYMid slice"
      style={STYLE}
    >
      <pattern
        id="streets"
        width="84"
        height="58"
        patternUnits="userSpaceOnUse"
        patternTransform="rotate(-14)"
      >
        <path d="M0 4h84M4 0v58" stroke="white" strokeWidth="6" />
      </pattern>
      <rect
        x="4"
        y="4"
        width="168"
        height="116"
        fill="darkseagreen"
        opacity="0.5"
        transform="rotate(-14)"
      />
      <rect x="-170" y="-300" width="340" height="600" fill="url(#streets)" />
      <path
        d="M-200 110C-90 60-110-70 10-110s150-40 200-130"
        fill="none"
        stroke="lightblue"
        strokeWidth="34"
      />
      <path d="M-200-190 200 250" stroke="navajowhite" strokeWidth="10" />
      <path
        d="M0 0c-10-10-15-18-15-25a15 15 0 0 1 30 0c0 7-5 15-15 25Z"
        fill={markerColour}
      />
      <circle cy="-25" r="5.5" fill="white" />
    </svg>
  );
}
