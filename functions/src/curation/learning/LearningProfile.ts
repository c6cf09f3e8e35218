import type { TraitWeights } from './traits';

/** What Dayroll has learned about one user. All of it is storable in Firestore. */
export interface LearningProfile {
  tasteWeights: TraitWeights;
  /** Oldest first. They tell a model about subjects, which `tasteWeights` cannot express. */
  recentDecisions: DecisionSummary[];
  /** Oldest first. */
  captionSamples: CaptionSample[];
  /** Samples added since `voiceProfile` was built. */
  newCaptionCount: number;
  voiceProfile: VoiceProfile | null;
}

export interface DecisionSummary {
  type: 'preferred' | 'rejected' | 'note';
  /** The slide's why-line, or the Refine note. */
  text: string;
}

export interface CaptionSample {
  postId: string;
  text: string;
  placeLabel: string | null;
  isEdited: boolean;
}

export interface VoiceProfile {
  /** Typical length, without emoji and hashtags. */
  wordCount: number;
  isLowerCase: boolean;
  endsWithPunctuation: boolean;
  /** Null if most captions have none. */
  emoji: string | null;
  hashtagCount: number;
  /** Hashtags that recur and do not name a place, most frequent first. */
  hashtags: string[];
  /** Captions that the user wrote, for a model to imitate. */
  examples: string[];
}

export function createEmptyProfile(): LearningProfile {
  return {
    tasteWeights: {},
    recentDecisions: [],
    captionSamples: [],
    newCaptionCount: 0,
    voiceProfile: null,
  };
}
