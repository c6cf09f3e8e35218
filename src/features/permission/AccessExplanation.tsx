import { Button } from '@/components/Button';
import { FeatureRow } from '@/components/FeatureRow';
import { FillImage } from '@/components/FillImage';
import { illustrations } from '@/components/illustrations';
import { useSession } from '../common/SessionContext';
import { useAction } from '../common/useAction';
import { PermissionLayout } from './PermissionLayout';
import { useNeedsAiAnswer } from './usePermissionStep';

export function AccessExplanation({ onAnswered }: { onAnswered(): void }) {
  const { account, library, services } = useSession();
  const needsAiAnswer = useNeedsAiAnswer();

  const answer = useAction(async (hasAiConsent?: boolean) => {
    if (library.access$.peek() === 'undetermined') {
      library.access$.set(await services.cameraRoll.requestAccess());
      void library.rescan();
    }
    if (hasAiConsent !== undefined) await account.setAiConsent(hasAiConsent);
    onAnswered();
  });

  const actions = needsAiAnswer ? (
    <>
      <Button
        label="Continue with AI picks"
        disabled={answer.isRunning}
        onPress={() => answer.run(true)}
      />
      <Button
        label="Continue without AI"
        variant="secondary"
        disabled={answer.isRunning}
        onPress={() => answer.run(false)}
      />
    </>
  ) : (
    <Button label="Continue" isLoading={answer.isRunning} onPress={() => answer.run()} />
  );

  return (
    <PermissionLayout
      tiles={[
        <FillImage key="left" source={illustrations.forest} />,
        <FillImage key="front" source={illustrations.canyon} />,
        <FillImage key="right" source={illustrations.coast} />,
      ]}
      title="Let Dayroll see your photos"
      actions={actions}
    >
      <FeatureRow icon="calendar-outline" title="Only the last two weeks">
        Older photos stay on your phone until you make a chapter of them.
      </FeatureRow>
      <FeatureRow icon="lock-closed-outline" title="Small, private copies">
        They upload to your account alone. Delete them whenever you like.
      </FeatureRow>
      {needsAiAnswer ? (
        <FeatureRow icon="sparkles-outline" title="AI helps, if you want it to">
          To pick shots and write captions, we send small copies and your notes to our AI provider,
          who does not train on them.
        </FeatureRow>
      ) : (
        <FeatureRow icon="hand-left-outline" title="You have the last word">
          Nothing uploads until you start, and nothing is posted without your tap.
        </FeatureRow>
      )}
    </PermissionLayout>
  );
}
