import type { Notice } from '../../../core/api.generated';

export interface NoticeFeed {
  /** Takes the latest page of notices, however it was fetched, and announces the new ones. */
  updateNotices: (latestFirst: Notice[]) => void;
  /** Records that the server addressed `noticeId` to this device, so that it is new even in the first page. */
  expectNotice: (noticeId: string) => void;
  subscribe: (listener: (notice: Notice) => void) => () => void;
}

/** Announces each notice once. Those that exist at launch are not announced: the Notices tab counts them. */
export function createNoticeFeed(): NoticeFeed {
  const listeners = new Set<(notice: Notice) => void>();
  const expectedIds = new Set<string>();
  const announcedIds = new Set<string>();
  let idsAtLaunch: Set<string> | undefined;

  function isNew({ id, readAt }: Notice): boolean {
    return (
      !readAt &&
      !announcedIds.has(id) &&
      (expectedIds.has(id) || !idsAtLaunch?.has(id))
    );
  }

  return {
    updateNotices: latestFirst => {
      idsAtLaunch ??= new Set(latestFirst.map(notice => notice.id));
      for (const notice of latestFirst.filter(isNew).reverse()) {
        announcedIds.add(notice.id);
        listeners.forEach(listener => listener(notice));
      }
    },
    expectNotice: noticeId => {
      expectedIds.add(noticeId);
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
