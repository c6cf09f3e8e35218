import { useValue } from '@legendapp/state/react';
import { useState } from 'react';
import { useServices } from '@/features/common/ServicesContext';
import { createSignInFlow } from '@/systems/auth/createSignInFlow';
import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';

export function WelcomeScreen() {
  const services = useServices();
  const [flow] = useState(() => createSignInFlow(services));
  const [typedEmail, setTypedEmail] = useState('');
  const sentCode = useValue(flow.state$.sentCode);

  return sentCode ? (
    <CodeStep flow={flow} sentCode={sentCode} />
  ) : (
    <AddressStep flow={flow} email={typedEmail} onChangeEmail={setTypedEmail} />
  );
}
