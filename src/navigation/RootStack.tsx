import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ChapterScreen } from '@/features/chapters/ChapterScreen';
import { PostDetailScreen } from '@/features/post-detail/PostDetailScreen';
import { PostingSheets } from '@/features/posting/PostingSheets';
import { RulesScreen } from '@/features/rules/RulesScreen';
import { PrivacyScreen } from '@/features/settings/PrivacyScreen';
import { CreditHistoryScreen } from '@/features/store/CreditHistoryScreen';
import { StoreScreen } from '@/features/store/StoreScreen';
import { UploadsScreen } from '@/features/uploads/UploadsScreen';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootStack() {
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="PostDetail" component={PostDetailScreen} />
        <Stack.Screen name="Chapter" component={ChapterScreen} />
        <Stack.Screen name="Rules" component={RulesScreen} />
        <Stack.Screen name="Uploads" component={UploadsScreen} />
        <Stack.Screen name="Store" component={StoreScreen} />
        <Stack.Screen name="CreditHistory" component={CreditHistoryScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
      <PostingSheets />
    </>
  );
}
