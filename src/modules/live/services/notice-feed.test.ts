import type { Notice } from '../../../core/api.generated';
import { createNoticeFeed } from './notice-feed';

const buildNotice = (id: string, readAt?: string) => ({ id, readAt }) as Notice;

function subscribeToFeed() {
  const feed = createNoticeFeed();
  const announcedIds: string[] = [];
  feed.subscribe(notice => announcedIds.push(notice.id));
  return { feed, announcedIds };
}

test('announces a notice once when a poll and the socket both bring it', () => {
  const { feed, announcedIds } = subscribeToFeed();
  feed.updateNotices([]);

  feed.updateNotices([buildNotice('pickup')]);
  feed.expectNotice('pickup');
  feed.updateNotices([buildNotice('pickup')]);

  expect(announcedIds).toEqual(['pickup']);
});

test('announces new notices in order of time', () => {
  const { feed, announcedIds } = subscribeToFeed();
  feed.updateNotices([]);

  feed.updateNotices([buildNotice('later'), buildNotice('earlier')]);

  expect(announcedIds).toEqual(['earlier', 'later']);
});

test('announces only the addressed notice of the first page', () => {
  const { feed, announcedIds } = subscribeToFeed();

  feed.expectNotice('addressed');
  feed.updateNotices([buildNotice('addressed'), buildNotice('old')]);

  expect(announcedIds).toEqual(['addressed']);
});

test('skips a notice that was read on another phone', () => {
  const { feed, announcedIds } = subscribeToFeed();
  feed.updateNotices([]);

  feed.updateNotices([buildNotice('pickup', '2027-01-11T13:00:00Z')]);

  expect(announcedIds).toEqual([]);
});
