import type { DeviceState } from '@mobility/mobile/test/fakes/fake-device.ts';
import type { ReactElement } from 'react';

const WEB_URL_PATTERN = /https?:\/\/\S+/;

/** Displays the latest values that a phone would pass to its share sheet and to another app. */
export function LinkingOutput({ state }: { state: DeviceState }): ReactElement {
  const sharedText = state.sharedTexts.at(-1);
  const sharedUrl = sharedText?.match(WEB_URL_PATTERN)?.[0];
  const openedUrl = state.openedUrls.at(-1);

  return (
    <div className="linking-output" aria-live="polite">
      {sharedText && (
        <section>
          <h2>Shared</h2>
          <samp>{sharedText}</samp>
          {sharedUrl && (
            <a href={sharedUrl} target="_blank" rel="noreferrer">
              Open the link
            </a>
          )}
        </section>
      )}
      {openedUrl && (
        <section>
          <h2>Opened in another app</h2>
          <samp>{openedUrl}</samp>
        </section>
      )}
    </div>
  );
}
