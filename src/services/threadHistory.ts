import type {Message, MessagePage, Thread} from '../api/threads';

/** The loaded part of a thread. Messages never change, so pages and events only add to it. */
export interface ThreadHistory {
  thread: Thread;
  /** Oldest first. */
  messages: Message[];
  /** The cursor of the page before `messages`. */
  olderCursor: string | null;
  /** The time of the newest fetched message. Later ones came from events, which can have gaps. */
  fetchedUntil: number;
}

function getSentTime(message: Message | undefined): number {
  return message ? Date.parse(message.createdAt) : 0;
}

/** Events and responses can arrive out of order. */
export function selectNewerThread(
  current: Thread | undefined,
  received: Thread,
): Thread {
  return current &&
    Date.parse(current.updatedAt) >= Date.parse(received.updatedAt)
    ? current
    : received;
}

/** Known messages keep their identity, so that their rows do not re-render. */
export function mergeMessages(
  known: Message[],
  received: Message[],
): Message[] {
  const knownIds = new Set(known.map(({id}) => id));
  const added = received.filter(({id}) => !knownIds.has(id));
  return added.length === 0
    ? known
    : [...known, ...added].sort((a, b) => getSentTime(a) - getSentTime(b));
}

/** When messages may be missing between `history` and `page`, paging starts again from `page`. */
export function mergeNewestPage(
  history: ThreadHistory | undefined,
  {thread, results, next}: MessagePage,
): ThreadHistory {
  const pageStart = getSentTime(results.at(-1));
  const isContiguous = history && pageStart <= history.fetchedUntil;
  const known = isContiguous
    ? history.messages
    : history?.messages.filter(message => getSentTime(message) >= pageStart);
  return {
    thread: selectNewerThread(history?.thread, thread),
    messages: mergeMessages(known ?? [], results),
    olderCursor: isContiguous ? history.olderCursor : next,
    fetchedUntil: getSentTime(results.at(0)),
  };
}

/** Ignores a page that was requested before paging started again. */
export function mergeOlderPage(
  history: ThreadHistory,
  cursor: string,
  {results, next}: MessagePage,
): ThreadHistory {
  return cursor === history.olderCursor
    ? {
        ...history,
        messages: mergeMessages(history.messages, results),
        olderCursor: next,
      }
    : history;
}
