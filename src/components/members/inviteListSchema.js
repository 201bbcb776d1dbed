import { z } from "zod";
import { inviteSchema } from "../../domain/validation";

const splitAddresses = (text) => [
  ...new Set(
    text
      .toLowerCase()
      .split(/[\s,;]+/)
      .filter(Boolean),
  ),
];

function checkAddresses(addresses, context) {
  if (addresses.length === 0) context.addIssue("Enter an email address.");
  const invalidAddress = addresses.find(
    (text) => !inviteSchema.shape.email.safeParse(text).success,
  );
  if (invalidAddress) {
    context.addIssue(`“${invalidAddress}” isn't an email address like name@example.com.`);
  }
}

/** The invite form's values. `email` is typed as text and parsed to an array of distinct addresses. */
export const inviteListSchema = inviteSchema.extend({
  email: z.string().transform(splitAddresses).superRefine(checkAddresses),
});
