import { isStaleRevision } from '@brunoise/core/contract/errors';
import { draftSchema, type RecipeDraft } from '@brunoise/core/recipes/draft';
import type { Pantry } from '@brunoise/core/recipes/pantry';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LeaveGuard } from '@/components/form/LeaveGuard';
import { goBack } from '@/components/shell/places';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/ConfirmSheet';
import { Column, Inline } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/toast';
import { useUpload } from '@/hooks/useMedia';
import { useDraftKeeper } from '@/hooks/useRecipeDrafts';
import { useSaveDraft } from '@/hooks/useRecipes';
import { useZodForm } from '@/hooks/useZodForm';
import { BasicsSection } from './BasicsSection';
import { PantryContext } from './context';
import { ConversionsSection } from './ConversionsSection';
import { CostBar } from './CostBar';
import { EditorScroll } from './EditorScroll';
import { LinesSection, type LinesHandle } from './LinesSection';
import { OutputSection } from './OutputSection';
import { PasteSheet } from './PasteSheet';
import { PhotoSection } from './PhotoSection';
import { PriceSection } from './PriceSection';
import { StepsSection } from './StepsSection';

export interface EditorProps {
  title: string;
  /** This editor's path, under which its draft is kept. */
  path: string;
  /** The recipe that a save replaces. Without one, it makes a recipe. */
  id?: string;
}

interface Props extends EditorProps {
  pantry: Pantry;
  vatChosen: boolean;
  startFrom(): RecipeDraft;
}

export function RecipeForm({ title, path, id, pantry, vatChosen, startFrom }: Props): ReactNode {
  const { t } = useTranslation();
  // What the link that opened the editor came for: `paste` or `price`.
  const { first } = useLocalSearchParams<{ first?: string }>();
  const [start] = useState(startFrom);
  const form = useZodForm(draftSchema(pantry), start);
  const keeper = useDraftKeeper(path, form, start);
  const saving = useSaveDraft(id);
  const upload = useUpload();
  const lines = useRef<LinesHandle>(null);
  const [sheet, setSheet] = useState<'paste' | 'discard' | null>(
    first === 'paste' && !keeper.restored ? 'paste' : null,
  );
  const parent = id ? `/recipes/${id}` : '/recipes';

  const save = async (over: boolean): Promise<void> => {
    await form.submit(async (draft) => {
      const saved = await saving.mutateAsync({ draft, over });
      keeper.finish();
      toast.done(t('common.saved', { name: saved.name }));
      if (id) goBack(parent);
      else router.replace(`/recipes/${saved.id}`);
    })();
    if (!form.getFieldState('name').invalid) lines.current?.showFault();
  };

  const overtaken = isStaleRevision(saving.error);
  const remedy = overtaken && (
    <Inline wrap>
      <Button grow kind="outline" label={t('common.saveOver')} onPress={() => save(true)} />
      <Button
        kind="quiet"
        label={t('recipes.editor.seeTheirs')}
        onPress={() => router.push(parent)}
      />
    </Inline>
  );

  return (
    <FormProvider {...form}>
      <PantryContext value={pantry}>
        <Screen
          fixed
          title={title}
          parent={parent}
          actions={
            <Button
              kind="quiet"
              icon="clipboard-outline"
              label={t('recipes.paste.action')}
              onPress={() => setSheet('paste')}
            />
          }
          footer={<CostBar busy={upload.isPending} remedy={remedy} onSave={() => save(false)} />}
        >
          <EditorScroll>
            <Column>
              {keeper.restored && (
                <Notice
                  icon="create-outline"
                  title={t('recipes.draft.restored')}
                  message={t('recipes.draft.restoredHint')}
                >
                  <Button
                    kind="outline"
                    label={t('recipes.draft.discard')}
                    onPress={() => setSheet('discard')}
                  />
                </Notice>
              )}
              <BasicsSection />
              <OutputSection />
            </Column>
            <LinesSection ref={lines} />
            <PriceSection vatChosen={vatChosen} autoFocus={first === 'price'} />
            <StepsSection />
            <PhotoSection upload={upload} />
            <ConversionsSection />
          </EditorScroll>
          {sheet === 'paste' && <PasteSheet onClose={() => setSheet(null)} />}
          {sheet === 'discard' && (
            <DiscardSheet onConfirm={keeper.startOver} onClose={() => setSheet(null)} />
          )}
          <LeaveGuard keepsDraft control={form.control} onDiscard={keeper.finish} />
        </Screen>
      </PantryContext>
    </FormProvider>
  );
}
