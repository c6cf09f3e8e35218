import type { Post } from '@domain/post';
import { useValue } from '@legendapp/state/react';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { IconButton } from '@/components/IconButton';
import { NavigationBar } from '@/components/NavigationBar';
import { GUTTER } from '@/theme/layout';
import { formatDate, formatDay, getPhoneDate } from '@/utils/formatDate';
import { getPostTitle } from '../common/describePost';
import { useSession } from '../common/SessionContext';
import { CaptionField } from './CaptionField';
import { CropSheet } from './CropSheet';
import { Filmstrip } from './Filmstrip';
import { OptionsSheet } from './OptionsSheet';
import { PostActions } from './PostActions';
import { RefineSheet } from './RefineSheet';
import { SlideActions } from './SlideActions';
import { SlidePage } from './SlidePage';
import { SlidePager } from './SlidePager';
import { SwapSheet } from './SwapSheet';
import { useSlideSize } from './useSlideSize';
import { WhyLine } from './WhyLine';

type SheetName = 'swap' | 'refine' | 'crop' | 'options';

/** The space that stays between the caret and the keyboard. */
const KEYBOARD_OFFSET = 48;

function getSubtitle({ date, postedAt }: Post): string {
  return postedAt === null ? formatDay(date) : `Posted ${formatDate(getPhoneDate(postedAt))}`;
}

interface PostEditorProps {
  post: Post;
  onDiscard(): void;
}

export function PostEditor({ post, onDiscard }: PostEditorProps) {
  const { library, posting, services } = useSession();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const slideSize = useSlideSize(post);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  // The selection follows its slide when the order changes, and stays in place when it is removed.
  const [selection, setSelection] = useState({ slideId: post.slides[0]?.id, index: 0 });
  const foundIndex = post.slides.findIndex(({ id }) => id === selection.slideId);
  const index = foundIndex >= 0 ? foundIndex : Math.min(selection.index, post.slides.length - 1);
  const slide = post.slides[index];

  const isPosting = useValue(() => posting.state$.get().phase !== 'idle');
  const isOnPhone = useValue(() => !!slide && library.getLocalId(slide.assetId) !== null);
  const alternatives = useValue(() =>
    post.alternatives.filter(({ assetId }) => library.getLocalId(assetId) !== null)
  );

  // On a short screen the caption starts below the fold.
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => scrollRef.current?.flashScrollIndicators?.(), []);
  if (!slide) return null;

  function selectSlide(nextIndex: number) {
    if (nextIndex !== index) services.device.playHaptic('selection');
    setSelection({ slideId: post.slides[nextIndex]?.id, index: nextIndex });
  }

  const editCrop = isOnPhone ? () => setOpenSheet('crop') : undefined;
  const sheetProps = { post, slide, slideNumber: index + 1, onClose: () => setOpenSheet(null) };

  return (
    <>
      <NavigationBar
        title={getPostTitle(post)}
        subtitle={getSubtitle(post)}
        onBack={navigation.goBack}
        accessory={
          <IconButton
            icon="ellipsis-horizontal"
            label="Options"
            onPress={() => setOpenSheet('options')}
          />
        }
      />
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: GUTTER / 4 }}
      >
        <SlidePager
          slides={post.slides}
          slideSize={slideSize}
          selectedIndex={index}
          onSelect={selectSlide}
          renderSlide={(pageSlide, pageIndex) => (
            <SlidePage
              post={post}
              slide={pageSlide}
              index={pageIndex}
              isSelected={pageIndex === index}
              canPlay={isFocused && !isPosting && openSheet === null}
              onEditCrop={editCrop}
            />
          )}
        />
        {post.type === 'carousel' && (
          <Filmstrip slides={post.slides} selectedIndex={index} onSelect={selectSlide} />
        )}
        <View className="gap-2.5 px-4 pt-2">
          <WhyLine post={post} slide={slide} />
          <SlideActions
            post={post}
            slide={slide}
            hasAlternatives={alternatives.length > 0}
            onSwap={() => setOpenSheet('swap')}
            onRefine={() => setOpenSheet('refine')}
          />
          <CaptionField post={post} />
        </View>
      </KeyboardAwareScrollView>
      <PostActions post={post} />
      <SwapSheet {...sheetProps} isOpen={openSheet === 'swap'} alternatives={alternatives} />
      <RefineSheet {...sheetProps} isOpen={openSheet === 'refine'} />
      <CropSheet {...sheetProps} isOpen={openSheet === 'crop'} />
      <OptionsSheet
        {...sheetProps}
        isOpen={openSheet === 'options'}
        onEditCrop={editCrop}
        onDiscard={onDiscard}
      />
    </>
  );
}
