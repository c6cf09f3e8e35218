import { z } from 'zod';
import { identifierSchema } from './identifier';
import { MAX_RULE_LENGTH } from './limits';

export const ruleInputSchema = z.object({
  id: identifierSchema,
  text: z.string().trim().min(1).max(MAX_RULE_LENGTH),
  active: z.boolean(),
});

/** Document `users/{userId}/rules/{id}`. */
export interface Rule extends z.infer<typeof ruleInputSchema> {
  /** True when only a model can follow the rule. */
  requiresAi: boolean;
  createdAt: number;
}
