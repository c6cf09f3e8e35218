import type { Post } from '@domain/post';
import { LegendList } from '@legendapp/list/react-native';
import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { Scrim } from '@/components/Scrim';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import type { StackRoutes } from '@/navigation/routes';
import type { ChapterSummary } from '@/systems/chapters/summarizeChapter';
import { useBottomPadding } from '@/theme/useBottomPadding';
import { formatDate } from '@/utils/formatDate';
import { CreditChip } from '../common/CreditChip';
import { getPostStateLabel } from '../common/describePost';
import { PostTile } from '../common/PostTile';
import { useOpenPost } from '../store/useOpenPost';
import { ChapterCover } from './ChapterCover';
import { ChapterStatus } from './ChapterStatus';
import { describeContents } from './describeChapter';
import { useChapterSummary } from './useChapterSummary';

const COVER_RATIO = 16 / 10;
/** A cell's height over the window's width. */
const ESTIMATED_ROW_RATIO = 0.72;
/** With a cell's own padding, this makes the gutter. */
const LIST_PADDING = 10;

function ChapterHeader({ summary }: { summary: ChapterSummary }) {
  return (
    <View className="gap-3 px-1.5 pb-4">
      <View
        className="justify-end overflow-hidden rounded-card bg-surface"
        style={{ aspectRatio: COVER_RATIO }}
      >
        <ChapterCover summary={summary} frameRatio={COVER_RATIO} />
        <Scrim startFraction={0.25} />
        <View className="gap-0.5 p-4">
          <Text variant="title" tone="onImage" role="heading" numberOfLines={2}>
            {summary.chapter.title}
          </Text>
          <Text variant="caption" tone="onImage" maxFontSizeMultiplier={1.3}>
            {describeContents(summary)}
          </Text>
        </View>
      </View>
      <ChapterStatus summary={summary} />
    </View>
  );
}

function PendingPosts() {
  return (
    <View className="flex-row gap-3 px-1.5">
      <Skeleton className="aspect-[4/5] flex-1 rounded-card" />
      <Skeleton className="aspect-[4/5] flex-1 rounded-card" />
    </View>
  );
}

/** A locked story's tile already shows its lock. */
function getPostDetail(post: Post): string {
  const date = formatDate(post.date, post.date);
  return post.state === 'ready' ? date : `${date} · ${getPostStateLabel(post)}`;
}

export function ChapterScreen() {
  const navigation = useNavigation();
  const summary = useChapterSummary(useRoute<RouteProp<StackRoutes, 'Chapter'>>().params);
  const { openPost, lockedStorySheet } = useOpenPost();
  const { width } = useWindowDimensions();
  const paddingBottom = useBottomPadding();
  const isWorking = summary.state === 'queued' || summary.state === 'curating';

  return (
    <Screen>
      <NavigationBar
        title="Chapter"
        onBack={navigation.goBack}
        accessory={
          <View className="pr-2.5">
            <CreditChip />
          </View>
        }
      />
      <LegendList
        data={[...summary.posts].reverse()}
        numColumns={2}
        keyExtractor={(post) => post.id}
        renderItem={({ item: post }) => (
          <View className="px-1.5 pb-4">
            <PostTile post={post} detail={getPostDetail(post)} onPress={() => openPost(post)} />
          </View>
        )}
        recycleItems
        estimatedItemSize={width * ESTIMATED_ROW_RATIO}
        maintainVisibleContentPosition={false}
        ListHeaderComponent={<ChapterHeader summary={summary} />}
        ListFooterComponent={isWorking ? <PendingPosts /> : null}
        style={{ flex: 1 }}
        contentContainerStyle={{
          paddingLeft: LIST_PADDING,
          paddingRight: LIST_PADDING,
          paddingBottom,
        }}
        showsVerticalScrollIndicator={false}
      />
      {lockedStorySheet}
    </Screen>
  );
}
