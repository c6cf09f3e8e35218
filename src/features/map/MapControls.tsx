import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { MAX_ZOOM, MIN_ZOOM } from '@/systems/map/camera';

const GROUP_CLASSES = 'rounded-card bg-surface';
const GROUP_STYLE = { boxShadow: '0 2px 8px rgba(0,0,0,0.25)' };

interface MapControlsProps {
  zoom: number;
  onZoom(zoomDelta: number): void;
  onFit(): void;
}

export function MapControls({ zoom, onZoom, onFit }: MapControlsProps) {
  return (
    <View className="absolute right-4 bottom-4 gap-2.5">
      <View className={GROUP_CLASSES} style={GROUP_STYLE}>
        <IconButton
          icon="add"
          label="Zoom in"
          disabled={zoom >= MAX_ZOOM}
          onPress={() => onZoom(1)}
        />
        <View className="mx-2.5 h-px bg-raised" />
        <IconButton
          icon="remove"
          label="Zoom out"
          disabled={zoom <= MIN_ZOOM}
          onPress={() => onZoom(-1)}
        />
      </View>
      <View className={GROUP_CLASSES} style={GROUP_STYLE}>
        <IconButton icon="scan-outline" label="Show all picks" onPress={onFit} />
      </View>
    </View>
  );
}
