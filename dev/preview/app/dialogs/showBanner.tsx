import { showDialog } from './showDialog';

const BANNER_DURATION_MS = 5000;

interface Banner {
  title: string;
  body: string;
  onPress?(): void;
}

export function showBanner({ title, body, onPress }: Banner): void {
  showDialog<'pressed' | 'expired'>((close) => {
    setTimeout(() => close('expired'), BANNER_DURATION_MS);
    return (
      <button type="button" className="system-banner" onClick={() => close('pressed')}>
        <strong>{title}</strong> {body}
      </button>
    );
  }).then((result) => result === 'pressed' && onPress?.());
}
