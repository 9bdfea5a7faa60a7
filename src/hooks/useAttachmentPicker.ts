import {useState} from 'react';
import {MAX_ATTACHMENT_COUNT} from '../api/attachments';
import {
  applyAttachmentLimits,
  type FileRejection,
} from '../services/attachmentLimits';
import type {DraftTarget} from '../services/Drafts';
import type {LocalFile, PickResult} from '../types/adapters';
import {useDrafts} from './drafts';
import {useAdapters} from './useAdapters';

export type AttachmentSource = 'camera' | 'library' | 'file';

export type PickProblem =
  | {status: 'rejected'; rejections: FileRejection[]}
  | {status: 'denied' | 'unavailable' | 'failed'; source: AttachmentSource};

interface AttachmentPicker {
  pickFiles: (source: AttachmentSource) => Promise<void>;
  problem: PickProblem | null;
}

/** Adds picked files that are within the limits to a draft. */
export function useAttachmentPicker(
  target: DraftTarget,
  onAllAttached: () => void,
): AttachmentPicker {
  const {picker, files} = useAdapters();
  const drafts = useDrafts();
  const [problem, setProblem] = useState<PickProblem | null>(null);
  const getAttachedCount = (): number => drafts.get(target).files.length;

  const pickers: Record<AttachmentSource, () => Promise<PickResult>> = {
    camera: () => picker.takePhoto(),
    library: () => picker.pickPhotos(MAX_ATTACHMENT_COUNT - getAttachedCount()),
    file: () => picker.pickDocuments(),
  };

  async function attachFiles(pickedFiles: LocalFile[]): Promise<void> {
    const {accepted, rejections} = applyAttachmentLimits(
      pickedFiles,
      getAttachedCount(),
    );
    for (const file of accepted) {
      drafts.merge(target, {files: [await files.store(file)]});
    }
    if (rejections.length > 0) {
      setProblem({status: 'rejected', rejections});
    } else {
      onAllAttached();
    }
    await Promise.allSettled(pickedFiles.map(file => files.remove(file)));
  }

  async function pickFiles(source: AttachmentSource): Promise<void> {
    setProblem(null);
    try {
      const result = await pickers[source]();
      if (result.status === 'picked') {
        await attachFiles(result.files);
      } else if (result.status !== 'cancelled') {
        setProblem({status: result.status, source});
      }
    } catch {
      setProblem({status: 'failed', source});
    }
  }

  return {pickFiles, problem};
}
