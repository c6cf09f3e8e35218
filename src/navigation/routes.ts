import type { Chapter } from '@domain/job';
import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Feed: undefined;
  Chapters: undefined;
  /** `postId` centers the map on that post. */
  Map: { postId?: string } | undefined;
  Stash: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  PostDetail: { postId: string };
  Chapter: Chapter;
  Uploads: undefined;
  /** With `requiredCredits`, the Store closes once the balance covers them. */
  Store: { requiredCredits?: number } | undefined;
  CreditHistory: undefined;
  Rules: undefined;
  Privacy: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
