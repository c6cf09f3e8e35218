import { SIGN_IN_CODE_LENGTH } from '@domain/api';
import { CODE_LIFETIME_MINUTES } from '@domain/signIn';
import { useValue } from '@legendapp/state/react';
import { useEffect, useState } from 'react';
import { BackHandler, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Button } from '@/components/Button';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { SentCode, SignInFlow } from '@/systems/auth/createSignInFlow';
import { useBottomPadding } from '@/theme/useBottomPadding';
import { formatDuration } from '@/utils/formatDate';
import { CodeField } from './CodeField';
import { PROBLEM_MESSAGES } from './problemMessages';
import { useSecondsUntil } from './useSecondsUntil';

/** Keeps the error and the first button above the keyboard. */
const KEYBOARD_CLEARANCE = 120;

export function CodeStep({ flow, sentCode }: { flow: SignInFlow; sentCode: SentCode }) {
  const { activity, problem } = useValue(flow.state$);
  const [code, setCode] = useState('');
  const [isResent, setIsResent] = useState(false);
  const resendDelaySec = useSecondsUntil(sentCode.canResendAt);
  const paddingBottom = useBottomPadding();
  const isComplete = code.length === SIGN_IN_CODE_LENGTH;

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      flow.returnToAddress();
      return true;
    });
    return () => subscription.remove();
  }, [flow]);

  async function submitCode(completeCode: string) {
    await flow.submitCode(completeCode);
    const outcome = flow.state$.problem.peek();
    if (outcome === 'code-incorrect' || outcome === 'code-expired') setCode('');
  }

  function handleChange(nextCode: string) {
    if (activity !== null || nextCode === code) return;
    setCode(nextCode);
    flow.clearProblem();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) void submitCode(nextCode);
  }

  async function resendCode() {
    setCode('');
    await flow.sendCode(sentCode.email);
    setIsResent(flow.state$.problem.peek() === null);
  }

  return (
    <Screen>
      <NavigationBar onBack={flow.returnToAddress} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
      >
        <View className="gap-3 px-4">
          <Text variant="display" role="heading">
            Check your e-mail
          </Text>
          <Text tone="secondary" className="mb-2" aria-live="polite">
            We sent {isResent ? 'a new code' : `a ${SIGN_IN_CODE_LENGTH}-digit code`} to{' '}
            <Text variant="label">{sentCode.email}</Text>. It works for {CODE_LIFETIME_MINUTES}{' '}
            minutes.
          </Text>
          <CodeField
            value={code}
            hasError={problem === 'code-incorrect' || problem === 'code-expired'}
            onChange={handleChange}
          />
          {problem && (
            <Text variant="caption" tone="danger" role="alert">
              {PROBLEM_MESSAGES[problem]}
            </Text>
          )}
          {isComplete && (
            <Button
              label={problem ? 'Try again' : 'Signing in…'}
              isLoading={!problem}
              onPress={() => submitCode(code)}
            />
          )}
          {resendDelaySec > 0 ? (
            <Text tone="secondary" className="py-3.5 text-center">
              Send a new code in {formatDuration(resendDelaySec)}
            </Text>
          ) : (
            <Button
              label="Send a new code"
              variant={problem === 'code-expired' ? 'primary' : 'secondary'}
              isLoading={activity === 'sending'}
              disabled={activity !== null}
              onPress={resendCode}
            />
          )}
          <Button
            label="Use a different address"
            variant="link"
            size="small"
            onPress={flow.returnToAddress}
          />
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
