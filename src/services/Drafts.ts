import {MAX_ATTACHMENT_COUNT} from '../api/attachments';
import {MAX_BODY_LENGTH, type RecipientRole} from '../api/threads';
import type {StoredFile} from '../types/adapters';
import {UnsentList, type UnsentListOptions} from './UnsentList';

export interface DraftTarget {
  key: string;
  patientId: string;
}

export interface Draft {
  body: string;
  files: StoredFile[];
  subject?: string;
  recipientRole?: RecipientRole;
  triageSessionId?: string | null;
}

type DraftProblem = 'empty' | 'tooLong' | 'tooManyFiles';

const EMPTY_DRAFT: Draft = {body: '', files: []};

export function getThreadDraftTarget(
  threadId: string,
  patientId: string,
): DraftTarget {
  return {key: `thread/${threadId}`, patientId};
}

export function getNewThreadDraftTarget(patientId: string): DraftTarget {
  return {key: 'newThread', patientId};
}

export function findDraftProblem({body, files}: Draft): DraftProblem | null {
  const {length} = body.trim();
  if (length > MAX_BODY_LENGTH) {
    return 'tooLong';
  }
  if (files.length > MAX_ATTACHMENT_COUNT) {
    return 'tooManyFiles';
  }
  return length === 0 && files.length === 0 ? 'empty' : null;
}

function isSameTarget(first: DraftTarget, second: DraftTarget): boolean {
  return first.key === second.key && first.patientId === second.patientId;
}

export function hasDraftContent({body, files, subject}: Draft): boolean {
  return Boolean(body || subject) || files.length > 0;
}

/** What the user has typed or picked and not yet sent. */
export class Drafts {
  readonly list: UnsentList<Draft & DraftTarget>;

  constructor(options: UnsentListOptions) {
    this.list = new UnsentList('drafts', options);
  }

  get(target: DraftTarget): Draft {
    return (
      this.list.getState().find(item => isSameTarget(item, target)) ??
      EMPTY_DRAFT
    );
  }

  /** A file that `changes.files` omits is deleted. */
  update(target: DraftTarget, changes: Partial<Draft>): void {
    const previous = this.get(target);
    const draft = {...previous, ...changes, ...target};
    const isRetained = hasDraftContent(draft) || Boolean(draft.recipientRole);
    this.list.setItems(
      [...this.getOtherDrafts(target), ...(isRetained ? [draft] : [])],
      previous.files.filter(file => !draft.files.includes(file)),
    );
  }

  /** Adds `text` as a paragraph of its own. */
  appendText(target: DraftTarget, text: string): void {
    this.merge(target, {body: text});
  }

  /** Adds `addition` beneath the draft's text and files, and keeps its subject. */
  merge(target: DraftTarget, addition: Partial<Draft>): void {
    const draft = this.get(target);
    const paragraphs = [draft.body.trimEnd(), addition.body];
    this.update(target, {
      body: paragraphs.filter(Boolean).join('\n\n'),
      files: [...draft.files, ...(addition.files ?? [])],
      subject: draft.subject || addition.subject,
      recipientRole: addition.recipientRole ?? draft.recipientRole,
      triageSessionId: addition.triageSessionId ?? draft.triageSessionId,
    });
  }

  /** Clears the draft and returns it. The caller becomes the owner of its files. */
  take(target: DraftTarget): Draft {
    const draft = this.get(target);
    this.list.setItems(this.getOtherDrafts(target));
    return draft;
  }

  discard(target: DraftTarget): void {
    this.list.discard(item => isSameTarget(item, target));
  }

  private getOtherDrafts(target: DraftTarget): (Draft & DraftTarget)[] {
    return this.list.getState().filter(item => !isSameTarget(item, target));
  }
}
