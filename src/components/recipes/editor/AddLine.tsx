import { readLine } from '@brunoise/core/paste/line';
import { nameKey } from '@brunoise/core/paste/names';
import { matchedLine, tiedTo, writtenLine, type DraftLine } from '@brunoise/core/recipes/draftLine';
import type { Item } from '@brunoise/core/recipes/pantry';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { useFormat } from '@/hooks/useFormat';
import { failureMessage } from '@/locales/failure';
import { sizes } from '@/theme/tokens';
import { useDraftForm, usePantry } from './context';
import { InView } from './EditorScroll';
import { describeItem, ItemPicker } from './ItemPicker';
import { usePaste } from './PasteSheet';

const MOST_SUGGESTED = 4;

/** "200 g butter" and Enter adds a line. Names are suggested as they are typed. */
export function AddLine({ onAdd }: { onAdd(line: DraftLine): void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const pantry = usePantry();
  const paste = usePaste();
  const { control, setError, clearErrors, setFocus } = useDraftForm();
  const {
    field: { value: entry, onChange: setEntry, ref },
    fieldState,
  } = useController({ control, name: 'entry' });
  const [browsing, setBrowsing] = useState(false);
  const [keystrokes, setKeystrokes] = useState(0);

  const typed = readLine(entry, format.decimalMark);
  const written = writtenLine(typed);
  const suggested = typed.name ? pantry.suggest(typed.name, MOST_SUGGESTED) : [];
  const exists = suggested.some(({ name }) => nameKey(name) === nameKey(typed.name));

  const add = (line: DraftLine): void => {
    // A bare name is no doubt: its quantity is simply typed next.
    const bare = line.doubt?.options.length === 0 && !line.note;
    setEntry('');
    onAdd(bare ? { ...line, doubt: null } : line);
    if (!bare) setFocus('entry');
  };
  const enter = (text: string): void => {
    if (text.trim()) add(matchedLine(readLine(text, format.decimalMark), pantry));
  };
  const pick = (item: Item): void => add(tiedTo(written, item));

  // The field has several lines so that a paste keeps its line breaks. Enter arrives as one too.
  const type = (text: string): void => {
    const rows = text.split(/[\r\n]+/);
    if (fieldState.error) clearErrors('entry');
    if (rows.join('') !== entry && rows.filter((row) => row.trim()).length > 1) {
      try {
        paste(text);
        setEntry('');
      } catch (error) {
        setError('entry', { message: failureMessage(error) });
      }
      return;
    }
    setKeystrokes(keystrokes + 1);
    if (rows.length > 1) enter(rows.join(''));
    else setEntry(text);
  };

  return (
    <InView when={keystrokes}>
      <Column gap="xs">
        <TextField
          hideLabel
          multiline
          numberOfLines={1}
          autoCapitalize="none"
          autoCorrect={false}
          label={t('recipes.lines.add')}
          placeholder={t('recipes.lines.example')}
          inputRef={ref}
          value={entry}
          onChange={type}
          error={fieldState.error?.message}
          style={styles.entry}
          after={
            entry.trim() ? (
              <IconButton
                icon="add-circle"
                label={t('recipes.lines.addTyped')}
                onPress={() => enter(entry)}
              />
            ) : (
              <IconButton
                icon="search-outline"
                label={t('recipes.lines.browse')}
                onPress={() => setBrowsing(true)}
              />
            )
          }
        />
        {typed.name !== '' && (
          <RowGroup>
            {suggested.map((item) => (
              <Row
                key={item.id}
                title={item.name}
                chevron={false}
                onPress={() => pick(item)}
                {...describeItem(item, format)}
              />
            ))}
            {!exists && (
              <Row
                icon="add"
                title={t('recipes.lines.newNamed', { name: written.name })}
                chevron={false}
                onPress={() => add(written)}
              />
            )}
          </RowGroup>
        )}
      </Column>
      {browsing && <ItemPicker onPick={pick} onClose={() => setBrowsing(false)} />}
    </InView>
  );
}

const styles = StyleSheet.create({
  entry: { minHeight: sizes.target, lineHeight: 24 },
});
