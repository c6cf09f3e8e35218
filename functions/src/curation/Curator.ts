import type { Point } from '@domain/crop';
import type { Post } from '@domain/post';
import type { LearningProfile, VoiceProfile } from './learning/LearningProfile';
import type { MeasuredAsset } from './MeasuredAsset';

/**
 * The judgments that turn a measured moment into posts. Post sizes, variety, taste and every
 * limit are applied by the planner, so they hold for each implementation.
 */
export interface Curator {
  /** Omits the assets that a rule excludes. */
  assessShots(request: AssessmentRequest): Promise<Assessment[]>;
  writeCaption(request: CaptionRequest): Promise<string>;
  /** Returns null if the curator does not understand `note`. */
  interpretNote(note: string, slideCount: number): Promise<NoteIntent | null>;
}

export interface CurationContext {
  curator: Curator;
  profile: LearningProfile;
  /** Texts of the active rules; empty without a subscription. */
  rules: string[];
  /** Returns the downscaled photo or keyframe, or null if it is missing. */
  loadImage(asset: MeasuredAsset): Promise<Buffer | null>;
}

/** One picture and its retakes. */
export interface Shot {
  id: string;
  /** Usable takes, best first. Copies and weak shots are omitted. */
  takes: [MeasuredAsset, ...MeasuredAsset[]];
}

export interface AssessmentRequest extends Omit<CurationContext, 'curator'> {
  shots: Shot[];
  note: string | null;
}

export interface Assessment {
  asset: MeasuredAsset;
  shot: Shot;
  /** From 0 to 1. */
  score: number;
  /** False for a photo such as a receipt, which is a slide only if the moment has nothing else. */
  isPostable: boolean;
  /** From 0 to 1: how well the asset fits the request's note. */
  noteMatch: number;
  /** Null to use the measured subject position. */
  subjectCenter: Point | null;
  /** Null to use a why-line written from measurements. */
  whyLine: string | null;
}

export interface CaptionRequest {
  type: Post['type'];
  slides: { asset: MeasuredAsset; whyLine: string }[];
  /** A town or a landmark. Null at home, without coordinates, and far from both. */
  town: { name: string; isInside: boolean } | null;
  /** Names that the caption must not contain. */
  homeTownNames: string[];
  voice: VoiceProfile | null;
  usedCaptions: ReadonlySet<string>;
  /** Set when a Refine note asks to change an existing caption. */
  revision: { caption: string; note: string } | null;
}

export interface NoteIntent {
  /** Which slides to replace with alternatives that fit the note better. */
  replacementScope: 'none' | 'slide' | 'post';
  /** Completes "a shot that ...", for example "is brighter". */
  criterion: string;
  slideCountChange: number;
  changesCaption: boolean;
}
