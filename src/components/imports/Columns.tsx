import { columnsInput, type ImportDocument } from '@brunoise/core/contract/imports';
import { COLUMN_ROLES, type ColumnRole } from '@brunoise/core/documents/reading';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HeaderProps } from '@/components/shell/Header';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Failure, NeedsConnection } from '@/components/ui/Failure';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { useChooseColumns } from '@/hooks/useImports';
import { ByHand } from './ByHand';

const SAMPLES_SHOWN = 3;

function useColumnsForm(
  { id, columns }: ImportDocument,
  onSuccess?: () => void,
): { fields: ReactNode; submit: ReactNode } {
  const { t } = useTranslation();
  const choose = useChooseColumns();
  const [roles, setRoles] = useState(columns?.roles ?? []);
  const [tried, setTried] = useState(false);
  const lack = columnsInput.safeParse({ roles }).error?.issues[0]?.message;
  const options = COLUMN_ROLES.map((role) => ({
    id: role,
    name: t(`imports.columns.roles.${role}`),
  }));

  // A role belongs to one column, so giving it to another takes it from the first.
  const assign = (index: number, role: ColumnRole | null): void =>
    setRoles(roles.map((held, at) => (at === index ? role : held === role ? null : held)));
  const send = (): void => {
    setTried(true);
    if (!lack) choose.mutate({ params: { id }, body: { roles } }, { onSuccess });
  };

  return {
    fields: columns?.headers.map((header, index) => (
      <SelectField
        key={index}
        label={header || t('imports.columns.unnamed', { number: index + 1 })}
        hint={columns.samples
          .flatMap((row) => row[index] || [])
          .slice(0, SAMPLES_SHOWN)
          .join(' · ')}
        none={t('imports.columns.unused')}
        options={options}
        value={roles[index]}
        onChange={(role) => assign(index, role as ColumnRole | null)}
      />
    )),
    submit: (
      <>
        {tried && lack ? <Notice tone="bad" message={lack} /> : <Failure error={choose.error} />}
        <Button label={t('imports.start.read')} busy={choose.isPending} onPress={send} />
      </>
    ),
  };
}

/** For a document whose columns could not be made out. */
export function ColumnsScreen({
  document,
  header,
}: {
  document: ImportDocument;
  header: HeaderProps;
}): ReactNode {
  const { t } = useTranslation();
  const { fields, submit } = useColumnsForm(document);
  return (
    <Screen
      {...header}
      footer={
        <>
          {submit}
          <ByHand kind="quiet" />
        </>
      }
    >
      <NeedsConnection brief />
      <Section title={t('imports.columns.question')} hint={t('imports.columns.hint')}>
        <Column>{fields}</Column>
      </Section>
    </Screen>
  );
}

/** For a document whose columns were taken wrongly. */
export function ColumnsSheet({
  document,
  onClose,
}: {
  document: ImportDocument;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { fields, submit } = useColumnsForm(document, onClose);
  return (
    <Sheet title={t('imports.columns.question')} footer={submit} onClose={onClose}>
      <Notice message={t('imports.columns.againHint')} />
      {fields}
    </Sheet>
  );
}
