import type { ApiInput } from '@domain/api';
import uuid from 'react-native-uuid';

export type RuleDraft = ApiInput<'saveRule'>;

/** The id exists before the first save, so that a retried save adds no second rule. */
export function createRuleDraft(text = ''): RuleDraft {
  return { id: uuid.v4(), text, active: true };
}
