import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSession } from '../common/SessionContext';
import { describeProgress } from './describeProgress';
import { isStalled } from './describeUploads';
import { MobileDataButton } from './MobileDataButton';

/** Upload and curation progress. It opens Uploads, and is absent when there is no work. */
export function ProgressBanner() {
  const { collections, uploads } = useSession();
  const navigation = useNavigation();
  const status = useValue(uploads.status$);
  const progress = describeProgress(status, useValue(collections.jobs.documents$));
  if (!progress) return null;
  const { icon, title, detail, fraction } = progress;
  return (
    <Card className="gap-3 p-3.5">
      <Touchable
        aria-label={`${title}. Open Uploads`}
        className="-m-3.5 gap-2.5 p-3.5"
        onPress={() => navigation.navigate('Uploads')}
      >
        <View className="flex-row items-center gap-2">
          <Icon name={icon} size={19} tone="accent" />
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
            <Text className="shrink font-inter-medium">{title}</Text>
            <Text variant="caption" tone="secondary">
              {detail}
            </Text>
          </View>
          <Icon name="chevron-forward" size={14} tone="secondary" />
        </View>
        {fraction !== null && (
          <ProgressBar fraction={fraction} label={title} isStalled={isStalled(status.phase)} />
        )}
      </Touchable>
      <MobileDataButton status={status} />
    </Card>
  );
}
