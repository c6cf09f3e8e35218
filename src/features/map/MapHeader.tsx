import type { Post } from '@domain/post';
import { LinearGradient } from 'expo-linear-gradient';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LargeHeader } from '@/components/LargeHeader';
import { GUTTER } from '@/theme/layout';
import { useColors } from '@/theme/useColors';
import { formatCount } from '@/utils/formatCount';

const FADE_HEIGHT = 28;

function describePicks(posts: Post[]): string {
  const locatedPosts = posts.filter((post) => post.location);
  if (locatedPosts.length === 0) return 'Where it all happened';
  const placeCount = new Set(locatedPosts.map((post) => post.placeLabel)).size;
  return `${formatCount(locatedPosts.length, 'pick')} in ${formatCount(placeCount, 'place')}`;
}

/** The title, on a fade that keeps it and the status bar legible over the map. */
export function MapHeader({ posts }: { posts: Post[] }) {
  const { background } = useColors();
  return (
    <LinearGradient
      colors={[`${background}f2`, `${background}bf`, `${background}00`]}
      locations={[0, 0.62, 1]}
      style={{
        paddingTop: useSafeAreaInsets().top,
        paddingHorizontal: GUTTER,
        paddingBottom: FADE_HEIGHT,
        pointerEvents: 'none',
      }}
    >
      <LargeHeader title="Map" subtitle={describePicks(posts)} />
    </LinearGradient>
  );
}
