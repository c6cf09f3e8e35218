import { MAX_NOTE_LENGTH } from '@domain/limits';
import { REFINE_SUGGESTIONS } from '@domain/refineSuggestions';
import { chunk, xor } from 'es-toolkit';
import { type RefObject, useState } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { GUTTER } from '@/theme/layout';
import { useIsOffline } from '../common/SessionContext';
import { Chip } from './Chip';

const PHRASE_SEPARATOR = ', ';
/** The chips scroll sideways, so that the whole sheet fits above the keyboard. */
const CHIP_ROW_COUNT = 2;

interface RefineFormProps {
  /** Holds the note while the form is unmounted. */
  draftRef: RefObject<string>;
  isStory: boolean;
  onSubmit(note: string): void;
}

/** Owns the note's state: a sheet receives new props one render late, which drops keystrokes. */
export function RefineForm({ draftRef, isStory, onSubmit }: RefineFormProps) {
  const isOffline = useIsOffline();
  const [note, setNote] = useState(draftRef.current);
  const phrases = note.trim().split(PHRASE_SEPARATOR).filter(Boolean);
  const suggestions = REFINE_SUGGESTIONS.filter((text) => !isStory || !text.endsWith('slides'));

  function changeNote(nextNote: string) {
    if (nextNote.length > MAX_NOTE_LENGTH) return;
    draftRef.current = nextNote;
    setNote(nextNote);
  }

  function toggleSuggestion(suggestion: string) {
    changeNote(xor(phrases, [suggestion]).join(PHRASE_SEPARATOR));
  }

  return (
    <>
      <TextField
        label="Your note"
        placeholder="What would you like instead?"
        value={note}
        maxLength={MAX_NOTE_LENGTH}
        hasCounter
        multiline
        onChangeText={changeNote}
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
        onPress={() => onSubmit(note.trim())}
      />
    </>
  );
}
