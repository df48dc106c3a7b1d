import { create } from 'zustand';

import type { DeckRecord } from '@/domain/entities/deck';
import type { SessionSummary } from '@/domain/schedulers/sessionSummary';

type StudyNotices = {
  summary: SessionSummary | null;
  /** The session's record, while its latest save has failed. */
  unsavedRecord: DeckRecord | null;
};

/** Both notices can outlive the Study screen, so the root layout shows them. */
export const useStudyNotices = create<StudyNotices>(() => ({ summary: null, unsavedRecord: null }));
