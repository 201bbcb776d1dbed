import { z } from "zod";

import * as limits from "./limits";
import { RATINGS } from "./training";
import { createOptionalText, createRequiredText } from "./validation";

/** Parses the text of a number field. */
function createWholeNumber(min, max, message) {
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number(message).min(min, message).max(max, message));
}

const percent = createWholeNumber(0, 100, "Enter a whole number from 0 to 100.");
const optionalPercent = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(percent.nullable());

export const trainingSessionSchema = z.object({
  topic: createRequiredText("Enter a topic.", limits.MAX_TITLE_LENGTH),
  trainerName: createRequiredText("Enter the trainer's name.", limits.MAX_NAME_LENGTH),
  date: z.string("Choose a date."),
  durationMin: createWholeNumber(
    1,
    limits.MAX_TRAINING_MINUTES,
    `Enter the minutes, from 1 to ${limits.MAX_TRAINING_MINUTES.toLocaleString("en")}.`,
  ),
  invitedIds: z
    .array(z.string())
    .max(
      limits.MAX_PARTICIPANT_COUNT,
      `Invite ${limits.MAX_PARTICIPANT_COUNT.toLocaleString("en")} people or fewer.`,
    ),
});

export const effectivenessSchema = z.object({
  preTestPct: optionalPercent,
  postTestPct: optionalPercent,
  effectivenessNote: createOptionalText(limits.MAX_TEXT_LENGTH),
});

export const feedbackSchema = z.object({
  rating: z.literal(RATINGS, "Choose a rating."),
  comment: createOptionalText(limits.MAX_TEXT_LENGTH),
});
