import type { ReactElement } from 'react';
import type { DeviceState } from '../../stand-ins/device-state';

export function ActivitySection({
  state,
}: {
  state: DeviceState;
}): ReactElement {
  const displayedNotice = state.displayedNotices.at(-1);
  const openedUrl = state.openedUrls.at(-1);
  const sharedFile = state.sharedFiles.at(-1);

  return (
    <section>
      <h2>Handed to the phone</h2>
      <p className="hint">The latest notification, link and shared file.</p>
      {displayedNotice && (
        <p>
          <b>{displayedNotice.title}</b> {displayedNotice.body}
        </p>
      )}
      {openedUrl && (
        <a href={openedUrl} target="_blank" rel="noreferrer">
          {openedUrl}
        </a>
      )}
      {sharedFile && (
        <a
          href={`data:${sharedFile.mimeType};base64,${sharedFile.base64Content}`}
          download={sharedFile.name}
        >
          {sharedFile.name}
        </a>
      )}
    </section>
  );
}
