import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { PALETTES } from '@/lib/theme';

// The picture is always on the dark brand colour, so it uses the dark palette in both schemes.
const COLORS = PALETTES.dark;
const ACCENT = COLORS['brand-accent'];
const SUN_COLOR = PALETTES.light['warning-tint'];

/** From back to front. `opacity` is that of the accent colour over the brand colour. */
const TERRAIN_LAYERS = [
  {
    path: 'M-1200 170L-620 150-520 118-430 150-330 126-250 146-190 136-152 98-130 114-108 92H10L34 122 62 134 88 106 104 128 160 148 260 128 350 150 470 120 580 152 1200 170V300H-1200Z',
    opacity: 0.24,
  },
  { path: 'M-1200 200Q-400 130-120 170T220 160 1200 200V300H-1200Z', opacity: 0.13 },
  { path: 'M-1200 190Q-300 230-40 204T1200 220V300H-1200Z', opacity: 0.04 },
];

function Landscape(): ReactNode {
  return (
    <>
      <Defs>
        <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={ACCENT} stopOpacity={0} />
          <Stop offset="1" stopColor={ACCENT} stopOpacity={0.75} />
        </LinearGradient>
      </Defs>
      <Rect x={-1200} width={2400} height={180} fill="url(#sky)" />
      <Circle cx={-42} cy={86} r={44} fill={SUN_COLOR} opacity={0.1} />
      <Circle cx={-42} cy={86} r={29} fill={SUN_COLOR} />
      {TERRAIN_LAYERS.map(({ path, opacity }) => (
        <G key={path}>
          <Path d={path} fill={COLORS.brand} />
          <Path d={path} fill={ACCENT} opacity={opacity} />
        </G>
      ))}
      <Rect x={-1200} y={246} width={2400} height={54} fill={COLORS['on-primary']} />
      <Path
        d="M-1200 282H1200"
        stroke={ACCENT}
        strokeWidth={2}
        strokeDasharray="18 16"
        opacity={0.4}
      />
    </>
  );
}

function Wheel({ x }: { x: number }): ReactNode {
  return <Circle cx={x} r={6} fill={COLORS['brand-muted']} stroke={COLORS.brand} strokeWidth={6} />;
}

function Ambulance(): ReactNode {
  return (
    <G transform="translate(-112 258)">
      <Circle cx={54} cy={-52} r={13} fill={COLORS.error} opacity={0.3} />
      <Rect x={48} y={-56} width={12} height={10} rx={4} fill={COLORS.error} />
      <Path
        d="M0-42Q0-48 6-48H68Q73-48 76-44L87-27 95-24Q99-22 99-17V-4Q99 0 95 0H4Q0 0 0-4Z"
        fill={COLORS.white}
      />
      <Path d="M61-42H70L80-27H61Z" fill={COLORS.brand} />
      <Path d="M0-14H99" stroke={COLORS.emergency} strokeWidth={4} />
      {/* A six-armed star, because the red cross is a protected emblem. */}
      <Path
        d="M30-42V-22M21.3-37L38.7-27M21.3-27L38.7-37"
        stroke={COLORS.emergency}
        strokeWidth={5}
      />
      <Path
        d="M-8-38H-22M-8-26H-34M-8-14H-18"
        stroke={COLORS['brand-muted']}
        strokeWidth={2}
        strokeLinecap="round"
        opacity={0.6}
      />
      <Wheel x={21} />
      <Wheel x={78} />
    </G>
  );
}

function Car(): ReactNode {
  return (
    <G transform="translate(36 258)">
      <Path
        d="M0-17Q0-21 3-24L10-33Q12-35 16-35H44Q48-35 51-32L61-22 77-19Q82-18 82-12V-4Q82 0 78 0H4Q0 0 0-4Z"
        fill={ACCENT}
      />
      <Path d="M15-30H29V-21H8ZM33-30H45L54-21H33Z" fill={COLORS.brand} />
      <Path d="M1-14H4M78-13H81" stroke={COLORS.warning} strokeWidth={5} strokeLinecap="round" />
      <Wheel x={18} />
      <Wheel x={64} />
    </G>
  );
}

function AlertPin(): ReactNode {
  return (
    <G transform="translate(68 186)">
      <Path
        d="M-24-12Q-80-52-118 2"
        fill="none"
        stroke={COLORS.white}
        strokeWidth={2.5}
        strokeDasharray="0.1 7"
        strokeLinecap="round"
      />
      <Circle r={40} fill={ACCENT} opacity={0.12} />
      <Circle r={28} fill={ACCENT} opacity={0.2} />
      <Path d="M0 28C-6 20-17 12-17 0A17 17 0 0 1 17 0C17 12 6 20 0 28Z" fill={COLORS.white} />
      <Path d="M0-7V7M-7 0H7" stroke={COLORS.brand} strokeWidth={4.5} strokeLinecap="round" />
    </G>
  );
}

/** An ambulance on its way to a stopped car. A wider parent shows more of the landscape. */
export function WelcomeIllustration(): ReactNode {
  return (
    <View aria-hidden className="absolute bottom-0 h-full max-h-[400px] w-full">
      <Svg
        width="100%"
        height="100%"
        viewBox="-1200 0 2400 300"
        preserveAspectRatio="xMidYMax slice"
      >
        <Landscape />
        <AlertPin />
        <Ambulance />
        <Car />
      </Svg>
    </View>
  );
}
