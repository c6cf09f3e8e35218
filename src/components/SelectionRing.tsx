import { Motion } from '@legendapp/motion';
import { useColors } from '@/theme/useColors';
import { useSpring } from '@/theme/useSpring';

const RING_OFFSET = 4;

interface SelectionRingProps {
  isSelected: boolean;
  /** The corner radius of the tile inside the ring. */
  tileRadius?: number;
}

/** An accent ring just outside its parent, which must not clip its children. */
export function SelectionRing({ isSelected, tileRadius = 10 }: SelectionRingProps) {
  return (
    <Motion.View
      style={{
        position: 'absolute',
        inset: -RING_OFFSET,
        borderWidth: 2,
        borderRadius: tileRadius + RING_OFFSET,
        borderColor: useColors().accent,
        pointerEvents: 'none',
      }}
      animate={{ opacity: isSelected ? 1 : 0, scale: isSelected ? 1 : 0.92 }}
      transition={useSpring()}
    />
  );
}
