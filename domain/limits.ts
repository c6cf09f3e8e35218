export const LIVE_WINDOW_DAYS = 14;
export const LOW_CONTENT_ASSET_COUNT = 10;
export const FREE_GRANT_CREDITS = 300;

export const WEAK_QUALITY_SCORE = 0.35;
export const MIN_CAROUSEL_SLIDE_COUNT = 2;
export const MAX_CAROUSEL_SLIDE_COUNT = 20;

export const MAX_CAPTION_LENGTH = 2200;
export const MAX_HASHTAG_COUNT = 5;
export const MAX_WHY_LINE_LENGTH = 140;
export const MAX_NOTE_LENGTH = 280;
export const MAX_RULE_LENGTH = 200;
export const MAX_RULE_COUNT = 30;

/** Long edge of the copy that is uploaded, measured and sent to a model. */
export const MAX_COPY_EDGE_PX = 1568;

export const REGISTRATION_PAGE_SIZE = 400;
export const MAX_JOB_ASSET_COUNT = 10_000;
