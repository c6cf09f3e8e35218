import type { Rule } from '@domain/rule';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionTitle } from '@/components/SectionTitle';
import { useAiAvailability } from './useAiAvailability';

const SUGGESTIONS = [
  { icon: 'receipt-outline', text: 'Never include photos with receipts', requiresAi: false },
  { icon: 'document-text-outline', text: 'Leave out documents and paperwork', requiresAi: false },
  { icon: 'people-outline', text: 'Don’t show children’s faces', requiresAi: true },
  { icon: 'restaurant-outline', text: 'At most one food photo in a post', requiresAi: true },
  { icon: 'chatbubble-outline', text: 'Keep captions under ten words', requiresAi: true },
] as const;

interface RuleSuggestionsProps {
  rules: Rule[];
  disabled: boolean;
  onChoose(text: string): void;
}

/** Offers the suggestions that the user does not have and that Dayroll can follow. */
export function RuleSuggestions({ rules, disabled, onChoose }: RuleSuggestionsProps) {
  const isAiOn = useAiAvailability() === 'on';
  const usedTexts = new Set(rules.map(({ text }) => text.toLowerCase()));
  const suggestions = SUGGESTIONS.filter(
    ({ text, requiresAi }) => (isAiOn || !requiresAi) && !usedTexts.has(text.toLowerCase())
  );
  if (suggestions.length === 0) return null;

  return (
    <View>
      <SectionTitle>Suggestions</SectionTitle>
      <ListGroup>
        {suggestions.map(({ icon, text }) => (
          <ListRow
            key={text}
            icon={icon}
            title={text}
            accessory={<Icon name="add" tone="accent" />}
            disabled={disabled}
            onPress={() => onChoose(text)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
