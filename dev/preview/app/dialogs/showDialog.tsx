import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

/** Draws system UI above the app until `close` is called, and resolves with its argument. */
export function showDialog<Result>(
  render: (close: (result: Result) => void) => ReactNode
): Promise<Result> {
  const container = document.body.appendChild(document.createElement('div'));
  container.className = 'system';
  const root = createRoot(container);

  return new Promise<Result>((resolve) => root.render(render(resolve))).finally(() => {
    root.unmount();
    container.remove();
  });
}
