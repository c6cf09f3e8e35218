import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { NavigationBar } from '@/components/NavigationBar';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { GUTTER } from '@/theme/layout';
import { useBottomPadding } from '@/theme/useBottomPadding';
import { formatNumber } from '@/utils/formatCount';
import { useSession } from '../common/SessionContext';
import { ActiveRow } from './ActiveRow';
import { isStalled, STALLED_PHASES } from './describeUploads';
import { MobileDataButton } from './MobileDataButton';
import { MobileDataRow } from './MobileDataRow';
import { OpenJobs } from './OpenJobs';
import { ProblemList } from './ProblemList';
import { UploadSummary } from './UploadSummary';
import { WaitingStrip } from './WaitingStrip';

const MAX_ACTIVE_ROW_COUNT = 3;

export function UploadsScreen() {
  const { uploads } = useSession();
  const navigation = useNavigation();
  const status = useValue(uploads.status$);
  const paddingBottom = useBottomPadding();
  const { phase, problems } = status;
  const active = status.active.slice(0, MAX_ACTIVE_ROW_COUNT);
  const waitingAssetIds = [
    ...status.active.slice(active.length).map(({ assetId }) => assetId),
    ...status.waitingAssetIds,
  ];
  const isPaused = phase === 'paused';

  const pauseButton = (
    <Button
      label={isPaused ? 'Resume' : 'Pause'}
      variant="link"
      size="small"
      onPress={isPaused ? uploads.resume : uploads.pause}
    />
  );

  return (
    <Screen>
      <NavigationBar
        title="Uploads"
        onBack={navigation.goBack}
        accessory={phase !== 'idle' && pauseButton}
      />
      <ScrollView contentContainerStyle={{ padding: GUTTER, paddingTop: 4, paddingBottom }}>
        <View className="gap-2.5">
          <UploadSummary status={status} />
          {isStalled(phase) && (
            <Notice {...STALLED_PHASES[phase]}>
              <MobileDataButton status={status} />
              {phase === 'storage-full' && (
                <Button
                  label="Try again"
                  variant="secondary"
                  size="small"
                  onPress={uploads.resume}
                />
              )}
            </Notice>
          )}
        </View>
        {problems.length > 0 && <ProblemList problems={problems} />}
        {active.length > 0 && (
          <>
            <SectionTitle>In progress</SectionTitle>
            <ListGroup>
              {active.map((upload) => (
                <ActiveRow key={upload.assetId} upload={upload} />
              ))}
            </ListGroup>
          </>
        )}
        {waitingAssetIds.length > 0 && (
          <>
            <SectionTitle>{`Waiting · ${formatNumber(waitingAssetIds.length)}`}</SectionTitle>
            <WaitingStrip assetIds={waitingAssetIds} />
          </>
        )}
        <OpenJobs />
        <View className="gap-3 pt-5">
          <ListGroup>
            <MobileDataRow />
          </ListGroup>
          <Text variant="caption" tone="secondary" className="px-1">
            Dayroll is not a backup. It keeps small copies to choose from, and posts are made from
            the originals on your phone.
          </Text>
        </View>
      </ScrollView>
    </Screen>
  );
}
