import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

export const mapPalettes = {
  light: {
    land: '#E8EDF1',
    park: '#D3E8D3',
    street: '#FFFFFF',
    route: '#0B6FA1',
  },
  dark: {
    land: '#1A2433',
    park: '#1C3530',
    street: '#2E3B4F',
    route: '#5BB8E8',
  },
};

const BLOCK_WIDTH = 62;
const BLOCK_HEIGHT = 56;
const EXTENT = 1_200;
const streetIndexes = Array.from({ length: 28 }, (_, index) => index - 8);

function drawStreets(indexes: number[]): string {
  return indexes
    .map(
      index =>
        `M${index * BLOCK_WIDTH} ${-EXTENT}V${EXTENT}` +
        `M${-EXTENT} ${index * BLOCK_HEIGHT}H${EXTENT}`,
    )
    .join('');
}

const streets = drawStreets(streetIndexes);
const avenues = drawStreets(streetIndexes.filter(index => index % 3 === 0));
const parks = [
  { column: -1, row: 1, columnCount: 2, rowCount: 1 },
  { column: 3, row: 5, columnCount: 2, rowCount: 2 },
  { column: -2, row: 8, columnCount: 1, rowCount: 2 },
  { column: 5, row: 2, columnCount: 1, rowCount: 1 },
];

/** An invented street grid. It is unrelated to the coordinates shown. */
export function MapBackdrop({
  palette,
}: {
  palette: typeof mapPalettes.light;
}): ReactElement {
  return (
    <G transform="rotate(-14)">
      {parks.map(park => (
        <Rect
          key={`${park.column},${park.row}`}
          x={park.column * BLOCK_WIDTH}
          y={park.row * BLOCK_HEIGHT}
          width={park.columnCount * BLOCK_WIDTH}
          height={park.rowCount * BLOCK_HEIGHT}
          fill={palette.park}
        />
      ))}
      <Path d={streets} stroke={palette.street} strokeWidth={4} />
      <Path d={avenues} stroke={palette.street} strokeWidth={9} />
    </G>
  );
}
