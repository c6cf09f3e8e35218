import type { Chapter } from '@domain/job';
import { useValue } from '@legendapp/state/react';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { FeatureRow } from '@/components/FeatureRow';
import { Sheet } from '@/components/Sheet';
import { useSession } from '../common/SessionContext';
import { ChapterCover } from './ChapterCover';
import { CurateAction } from './CurateAction';
import { describeContents } from './describeChapter';
import { useChapterSummary } from './useChapterSummary';

const COVER_RATIO = 2.2;

interface ConfirmChapterSheetProps {
  chapter: Chapter;
  isOpen: boolean;
  onClose(): void;
}

/** Hides while another screen is on top, so it is still there after a visit to the Store. */
export function ConfirmChapterSheet({ chapter, isOpen, onClose }: ConfirmChapterSheetProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isStarting = useValue(useSession().curation.isStarting$);
  const summary = useChapterSummary(chapter);

  function openChapter() {
    onClose();
    navigation.navigate('Chapter', chapter);
  }

  return (
    <Sheet
      isOpen={isOpen && isFocused}
      isDismissible={!isStarting}
      title={chapter.title}
      subtitle={describeContents(summary)}
      onClose={onClose}
    >
      <View className="overflow-hidden rounded-card bg-raised" style={{ aspectRatio: COVER_RATIO }}>
        <ChapterCover summary={summary} frameRatio={COVER_RATIO} />
      </View>
      <FeatureRow icon="flash-outline" title="One credit a photo or video">
        Duplicates and weak shots are refunded.
      </FeatureRow>
      <FeatureRow icon="lock-closed-outline" title="Private to you">
        Small copies upload only once you start.
      </FeatureRow>
      <CurateAction summary={summary} verb="Curate" onStarted={openChapter} />
    </Sheet>
  );
}
