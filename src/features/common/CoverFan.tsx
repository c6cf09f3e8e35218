import { useValue } from '@legendapp/state/react';
import { FillImage } from '@/components/FillImage';
import { illustrations } from '@/components/illustrations';
import { TileFan } from '@/components/TileFan';
import { useSession } from './SessionContext';
import { SlideImage } from './SlideImage';

/** The picture of an empty state: the user's newest covers, completed by illustrations. */
export function CoverFan() {
  const { library, posts } = useSession();
  const covers = useValue(() =>
    posts.posts$
      .get()
      .slice(0, 12)
      .flatMap((post) => post.slides.slice(0, 1))
      .filter((cover) => library.getLocalId(cover.assetId))
  );
  const renderTile = (index: number, illustration: number) => {
    const cover = covers[index];
    return cover ? (
      <SlideImage slide={cover} frameRatio={4 / 5} isCompact />
    ) : (
      <FillImage source={illustration} />
    );
  };
  return (
    <TileFan
      tiles={[
        renderTile(1, illustrations.forest),
        renderTile(0, illustrations.canyon),
        renderTile(2, illustrations.coast),
      ]}
    />
  );
}
