import { useValue } from '@legendapp/state/react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { LegalLinks } from '@/features/common/LegalLinks';
import { useServices } from '@/features/common/ServicesContext';
import type { SignInFlow } from '@/systems/auth/createSignInFlow';
import { useBottomPadding } from '@/theme/useBottomPadding';
import { Collage } from './Collage';
import { PROBLEM_MESSAGES } from './problemMessages';

/** Keeps the field's error and the button below it above the keyboard. */
const KEYBOARD_CLEARANCE = 120;
const MIN_WIDTH_FOR_DISPLAY_TITLE = 360;
const PROVIDERS = {
  apple: { name: 'Apple', icon: 'logo-apple' },
  google: { name: 'Google', icon: 'logo-google' },
} as const;

interface AddressStepProps {
  flow: SignInFlow;
  email: string;
  onChangeEmail(email: string): void;
}

export function AddressStep({ flow, email, onChangeEmail }: AddressStepProps) {
  const { platformSignIn } = useServices();
  const { activity, problem } = useValue(flow.state$);
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_DISPLAY_TITLE;
  const paddingBottom = useBottomPadding() - 12;
  const isPlatformProblem = problem === 'platform-cancelled' || problem === 'platform-failed';
  const sendLabel = problem === 'unreachable' ? 'Try again' : 'Send me a code';

  return (
    <View className="flex-1 bg-background">
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      >
        <Collage />
        <View className="gap-2 px-4">
          <Text variant="overline" tone="accent">
            Dayroll
          </Text>
          <Text variant={isNarrow ? 'title' : 'display'} role="heading">
            {'You took the photos.\nWe’ll do the choosing.'}
          </Text>
          <Text tone="secondary" className="mb-2">
            Your account is private, and nothing is ever posted without your tap.
          </Text>
          <TextField
            label="E-mail address"
            isLabelHidden
            placeholder="Your e-mail address"
            value={email}
            error={problem && !isPlatformProblem ? PROBLEM_MESSAGES[problem] : null}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            submitBehavior="submit"
            onChangeText={(text) => {
              onChangeEmail(text);
              flow.clearProblem();
            }}
            onSubmitEditing={() => flow.sendCode(email)}
          />
          <Button
            label={activity === 'sending' ? 'Sending…' : sendLabel}
            isLoading={activity === 'sending'}
            disabled={activity !== null}
            onPress={() => flow.sendCode(email)}
          />
          <View className="flex-row flex-wrap gap-2">
            {platformSignIn.providers.map((provider) => (
              <Button
                key={provider}
                variant="secondary"
                className="grow basis-[40%]"
                label={PROVIDERS[provider].name}
                aria-label={`Continue with ${PROVIDERS[provider].name}`}
                icon={PROVIDERS[provider].icon}
                isLoading={activity === provider}
                disabled={activity !== null}
                onPress={() => flow.signInWithProvider(provider)}
              />
            ))}
          </View>
          {isPlatformProblem && (
            <Text
              variant="caption"
              tone={problem === 'platform-failed' ? 'danger' : 'secondary'}
              role="alert"
              className="text-center"
            >
              {PROBLEM_MESSAGES[problem]}
            </Text>
          )}
        </View>
        <LegalLinks />
      </KeyboardAwareScrollView>
    </View>
  );
}
