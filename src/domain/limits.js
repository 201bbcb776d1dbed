export const MAX_EVIDENCE_BYTES = 25 * 1024 * 1024;
export const MAX_EVIDENCE_COUNT = 20;
export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 10_000;
export const MAX_TASK_BATCH_SIZE = 2000;
export const MAX_LINKED_REQUIREMENT_COUNT = 50;
export const MAX_AUDITED_STANDARD_COUNT = 50;
export const MAX_PARTICIPANT_COUNT = 2000;
export const MAX_TRAINING_MINUTES = 1440;

export const MAX_CODE_LENGTH = 64;
export const MAX_NAME_LENGTH = 80;
export const MAX_TITLE_LENGTH = 200;
export const MIN_TASK_TITLE_LENGTH = 3;
export const MAX_TASK_TITLE_LENGTH = 120;
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_MEETING_TEXT_LENGTH = 50_000;
export const MAX_FILE_NAME_LENGTH = 255;

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_BYTES = 72;
