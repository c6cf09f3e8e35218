import { MAX_NOTE_LENGTH } from '@domain/limits';
import { REFINE_SUGGESTIONS } from '@domain/refineSuggestions';
import { chunk, xor } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { GUTTER } from '@/theme/layout';
import { useIsOffline, useSession } from '../common/SessionContext';
import { Chip } from './Chip';
import type { SlideSheetProps } from './SlideSheetProps';

const PHRASE_SEPARATOR = ', ';
/** The chips scroll sideways, so that the whole sheet fits above the keyboard. */
const CHIP_ROW_COUNT = 2;

export function RefineSheet({ post, slide, slideNumber, isOpen, onClose }: SlideSheetProps) {
  const { posts } = useSession();
  const isOffline = useIsOffline();
  // Outlives the sheet, so that closing it by accident loses no text.
  const [note, setNote] = useState('');
  const phrases = note.trim().split(PHRASE_SEPARATOR).filter(Boolean);
  const suggestions = REFINE_SUGGESTIONS.filter(
    (suggestion) => post.type === 'carousel' || !suggestion.endsWith('slides')
  );

  function toggleSuggestion(suggestion: string) {
    const nextNote = xor(phrases, [suggestion]).join(PHRASE_SEPARATOR);
    if (nextNote.length <= MAX_NOTE_LENGTH) setNote(nextNote);
  }

  function submitNote() {
    posts.refine(post.id, { slideId: slide.id, note: note.trim() });
    setNote('');
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={post.type === 'story' ? 'Refine this story' : `Refine slide ${slideNumber}`}
      subtitle="It’s free. Slides you kept and a caption you edited stay as they are."
    >
      <TextField
        label="Your note"
        placeholder="What would you like instead?"
        value={note}
        maxLength={MAX_NOTE_LENGTH}
        hasCounter
        multiline
        onChangeText={setNote}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -GUTTER }}
      >
        <View className="gap-1.5 px-4">
          {chunk(suggestions, Math.ceil(suggestions.length / CHIP_ROW_COUNT)).map((row) => (
            <View key={row[0]} className="flex-row gap-1.5">
              {row.map((suggestion) => (
                <Chip
                  key={suggestion}
                  role="checkbox"
                  label={suggestion}
                  isSelected={phrases.includes(suggestion)}
                  onPress={() => toggleSuggestion(suggestion)}
                />
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
      <Button
        label={isOffline ? 'Refine when I’m online' : 'Refine it'}
        icon="sparkles-outline"
        disabled={note.trim() === ''}
        onPress={submitNote}
      />
    </Sheet>
  );
}
