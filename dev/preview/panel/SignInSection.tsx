import { useEffect, useState } from 'react';
import type { InboxMessage } from '../../stack/startInbox';
import { requestJson } from '../requestJson';
import { prepareDemoAccount } from './phones';

const INBOX_POLL_INTERVAL_MS = 1000;

function useLatestMessage(): InboxMessage | undefined {
  const [message, setMessage] = useState<InboxMessage>();
  useEffect(() => {
    const readInbox = () =>
      requestJson<InboxMessage[]>('/api/inbox').then(
        ([latest]) => setMessage(latest),
        () => setMessage(undefined)
      );
    const timer = setInterval(readInbox, INBOX_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return message;
}

interface SignInSectionProps {
  onLaunch(deviceHash: string, customToken: string): void;
}

export function SignInSection({ onLaunch }: SignInSectionProps) {
  const message = useLatestMessage();
  const [isPreparing, setIsPreparing] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  async function signInAsDemo() {
    setIsPreparing(true);
    setFailure(null);
    try {
      const { deviceHash, customToken } = await prepareDemoAccount();
      onLaunch(deviceHash, customToken);
    } catch (error) {
      setFailure(String(error));
    } finally {
      setIsPreparing(false);
    }
  }

  return (
    <section>
      <h2>Sign in</h2>
      {message && <output aria-label="E-mailed code">{message.code}</output>}
      <p>
        {message ? `Sent to ${message.to}` : 'Enter any e-mail address. Its code appears here.'}
      </p>
      <button type="button" disabled={isPreparing} onClick={signInAsDemo}>
        {isPreparing ? 'Uploading and curating the demo roll…' : 'Sign in as the demo account'}
      </button>
      {failure && <p role="alert">{failure}</p>}
    </section>
  );
}
