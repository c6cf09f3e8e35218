import type { ReactNode } from 'react';
import { View } from 'react-native';

export interface TileFanProps {
  /** The left, front and right images; each fills a 4:5 tile. */
  tiles: [ReactNode, ReactNode, ReactNode];
  tileWidth?: number;
}

/** Three overlapping tiles, as the picture of an empty or introductory screen. */
export function TileFan({ tiles: [left, front, right], tileWidth = 104 }: TileFanProps) {
  const renderTile = (image: ReactNode, side: -1 | 0 | 1) => (
    <View
      className="absolute overflow-hidden rounded-card bg-surface"
      style={{
        width: tileWidth,
        height: tileWidth * 1.25,
        boxShadow: '0 8px 20px rgba(0,0,0,0.25)',
        transform: [
          { translateX: side * tileWidth * 0.62 },
          { translateY: Math.abs(side) * tileWidth * 0.14 },
          { rotate: `${side * 9}deg` },
        ],
      }}
    >
      {image}
    </View>
  );
  return (
    <View aria-hidden className="items-center self-stretch" style={{ height: tileWidth * 1.48 }}>
      {renderTile(left, -1)}
      {renderTile(right, 1)}
      {renderTile(front, 0)}
    </View>
  );
}
