import { getAspectRatio } from '@domain/crop';
import type { Post } from '@domain/post';
import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { LegalLinks } from '@/features/common/LegalLinks';
import { useSession } from '@/features/common/SessionContext';
import { SlideImage } from '@/features/common/SlideImage';
import { formatDate } from '@/utils/formatDate';
import { BenefitList } from './BenefitList';
import { CheckoutNotice } from './CheckoutNotice';
import { RestoreButton } from './RestoreButton';
import { SubscribeButton } from './SubscribeButton';
import { useCheckout } from './useCheckout';

const STORY_RATIO = getAspectRatio('9:16');

function StoryOffer({ post }: { post: Post }) {
  const checkout = useCheckout();
  const [slide] = post.slides;
  return (
    <>
      <View className="flex-row items-start gap-4">
        <View
          className="w-[30%] overflow-hidden rounded-tile bg-raised"
          style={{ aspectRatio: STORY_RATIO }}
        >
          {slide && <SlideImage slide={slide} frameRatio={STORY_RATIO} isCompact />}
        </View>
        <View className="flex-1 gap-2.5">
          <Text variant="overline" tone="accent">
            Dayroll Live
          </Text>
          <BenefitList />
        </View>
      </View>
      <CheckoutNotice checkout={checkout} />
      {checkout.isSubscribed ? (
        <Button label="Unlocking your story…" isLoading />
      ) : (
        <SubscribeButton checkout={checkout} />
      )}
      <View className="flex-row flex-wrap items-center justify-center gap-x-3">
        <RestoreButton checkout={checkout} />
        <LegalLinks />
      </View>
    </>
  );
}

/** Offers the subscription for a locked story, and opens the story once it is unlocked. */
export function LockedStorySheet({ post, onClose }: { post: Post | null; onClose(): void }) {
  const navigation = useNavigation();
  const { posts } = useSession();
  const unlockedPostId = useValue(() =>
    post && posts.getPost(post.id)?.locked === false ? post.id : null
  );

  useEffect(() => {
    if (!unlockedPostId) return;
    onClose();
    navigation.navigate('PostDetail', { postId: unlockedPostId });
  }, [unlockedPostId, onClose, navigation]);

  const origin = post && [post.placeLabel, formatDate(post.date)].filter(Boolean).join(', ');
  return (
    <Sheet
      isOpen={post !== null}
      onClose={onClose}
      title="Ready — subscribe to unlock"
      subtitle={`Your story from ${origin} is picked, cropped and captioned.`}
    >
      {post && <StoryOffer post={post} />}
    </Sheet>
  );
}
