import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { lightColors } from '../theme';

// The logo keeps its colours in the dark theme.
const { primary, sun, surface } = lightColors;

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={primary} />
      <Circle cx={62} cy={36} r={17} fill={sun} />
      <Path
        d="M16 48a7 7 0 0 1 7-7h36a9 9 0 0 1 7 3.4L76 55a8 8 0 0 1 4 7v5a4 4 0 0 1-4 4H20a4 4 0 0 1-4-4z"
        fill={surface}
        stroke={primary}
        strokeWidth={3}
      />
      <G fill={primary}>
        <Rect x={23} y={47} width={12} height={9} rx={2} />
        <Rect x={39} y={47} width={12} height={9} rx={2} />
        <Path d="M55 47h5l8 9H55z" />
      </G>
      <G fill={surface} stroke={primary} strokeWidth={3.5}>
        <Circle cx={31} cy={71} r={7} />
        <Circle cx={65} cy={71} r={7} />
      </G>
    </Svg>
  );
}
