import {buildMessage, buildThread, buildTime} from '../../test/chatData';
import {
  mergeMessages,
  mergeNewestPage,
  mergeOlderPage,
  selectNewerThread,
} from './threadHistory';

const buildNumbered = minute =>
  buildMessage({id: `${minute}`, createdAt: buildTime(minute)});
const buildPage = (minutes, next = null) => ({
  thread: buildThread(),
  results: minutes.map(buildNumbered),
  next,
});
const getIds = ({messages}) => messages.map(({id}) => Number(id));

it('keeps the older pages and their cursor when the newest page overlaps them', () => {
  const history = mergeNewestPage(undefined, buildPage([3, 2], 'before-2'));

  const merged = mergeNewestPage(history, buildPage([4, 3], 'before-3'));

  expect(getIds(merged)).toEqual([2, 3, 4]);
  expect(merged.olderCursor).toBe('before-2');
  expect(merged.messages[1]).toBe(history.messages[1]);
});

it('restarts paging when only an event overlaps the newest page', () => {
  const fetched = mergeNewestPage(undefined, buildPage([2, 1]));
  const messages = mergeMessages(fetched.messages, [buildNumbered(9)]);

  const merged = mergeNewestPage(
    {...fetched, messages},
    buildPage([9, 8], 'before-8'),
  );

  expect(getIds(merged)).toEqual([8, 9]);
  expect(merged.olderCursor).toBe('before-8');
});

it('keeps a message that arrived while the page was under way', () => {
  const fetched = mergeNewestPage(undefined, buildPage([1]));
  const messages = mergeMessages(fetched.messages, [buildNumbered(3)]);

  const merged = mergeNewestPage({...fetched, messages}, buildPage([2, 1]));

  expect(getIds(merged)).toEqual([1, 2, 3]);
});

it('prepends an older page only at the current cursor', () => {
  const history = mergeNewestPage(undefined, buildPage([4, 3], 'before-3'));
  const page = buildPage([2, 1]);

  expect(getIds(mergeOlderPage(history, 'before-3', page))).toEqual([
    1, 2, 3, 4,
  ]);
  expect(mergeOlderPage(history, 'outdated', page)).toBe(history);
});

it('compares update times as instants, not as strings', () => {
  const current = buildThread({updatedAt: '2027-01-08T08:00:00.500Z'});
  const received = buildThread({updatedAt: '2027-01-08T08:00:00Z'});

  expect(selectNewerThread(current, received)).toBe(current);
});
