export const MAX_NAME_LENGTH = 60;
export const MAX_QUANTITY = 9999;
export const MAX_INGREDIENT_TEXT_LENGTH = 5000;
/** Applies to each of the allergy, dislike and preferred lists. */
export const MAX_PROFILE_TERM_COUNT = 100;

export const MAX_IMAGE_COUNT = 3;
export const MAX_IMAGE_SIDE_PIXELS = 1280;
export const MAX_IMAGE_BYTES = 2 * 1024 * 1024;

export const RECIPE_SET_SIZE = 6;
export const MAX_MISSING_COUNT = 3;
export const MIN_SERVINGS = 1;
export const MAX_SERVINGS = 12;
export const MAX_TITLE_LENGTH = 100;
export const MAX_RECIPE_MINUTES = 480;
export const MAX_RECIPE_INGREDIENT_COUNT = 25;
export const MAX_STEP_COUNT = 15;
export const MAX_STEP_LENGTH = 500;

/** A larger pantry is stored whole; a generation request carries its highest-priority items. */
export const MAX_REQUEST_PANTRY_COUNT = 500;
export const MAX_RECENT_TITLE_COUNT = 60;
export const CALLABLE_TIMEOUT_MS = 30_000;
/** The time from the start of a callable's handler until its model calls are aborted. */
export const MODEL_DEADLINE_MS = 24_000;
export const DAILY_GENERATION_LIMIT = 40;
export const DAILY_RECOGNITION_LIMIT = 30;

export const MAX_REROLL_COUNT = 3;
export const DAILY_PICK_EXCLUSION_DAYS = 7;
export const RECENTLY_COOKED_DAYS = 14;
/** An item is marked "Use soon" from this many days before its use-by date. */
export const USE_SOON_DAYS = 2;

export const MIN_PASSWORD_LENGTH = 8;
