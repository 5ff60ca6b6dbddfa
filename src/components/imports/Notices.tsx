import {
  importChanges,
  type ImportChanges,
  type ImportDocument,
} from '@brunoise/core/contract/imports';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormNumber } from '@/components/form/fields';
import { Submit } from '@/components/form/Submit';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/toast';
import { useFormat } from '@/hooks/useFormat';
import { useUpdateImport } from '@/hooks/useImports';
import { useZodForm } from '@/hooks/useZodForm';
import { AddSupplier } from './Heading';
import { SupplierField } from './SupplierField';
import { counted } from './wording';

interface Props {
  document: ImportDocument;
}

const vatAnswer = importChanges.pick({ included_vat_pct: true }).required();

function AskVat({ document: { id } }: Props): ReactNode {
  const { t } = useTranslation();
  const update = useUpdateImport();
  const { control, submit } = useZodForm(vatAnswer, { included_vat_pct: '' });
  return (
    <Notice
      tone="pending"
      title={t('imports.heading.whichVat')}
      message={t('imports.heading.whichVatHint')}
    >
      <FormNumber
        control={control}
        name="included_vat_pct"
        label={t('imports.line.included_vat_pct')}
        after="%"
      />
      <Submit
        kind="outline"
        control={control}
        submitLabel={t('imports.heading.useVat')}
        onSubmit={submit((body) => update.mutateAsync({ params: { id }, body }))}
      />
    </Notice>
  );
}

function AskHeading({ document }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const update = useUpdateImport();
  const answer = (body: ImportChanges): void =>
    update.mutate({ params: { id: document.id }, body }, { onError: toast.failed });
  const setSupplier = (supplier_id: string | null): void => answer({ supplier_id });
  return (
    <>
      {!document.dated_on && (
        <Notice
          tone="pending"
          title={t('imports.heading.whichDate')}
          message={t('imports.heading.whichDateHint')}
        >
          <Inline>
            {document.printed_dates.map((dated_on) => (
              <Button
                key={dated_on}
                grow
                kind="outline"
                label={format.day(dated_on)}
                disabled={update.isPending}
                onPress={() => answer({ dated_on })}
              />
            ))}
          </Inline>
        </Notice>
      )}
      {!document.supplier_id && (
        <Notice
          tone="pending"
          title={t('imports.heading.whoFrom')}
          message={t('imports.heading.whoFromHint')}
        >
          <SupplierField
            hideLabel
            value={update.isPending ? update.variables.body.supplier_id : null}
            onChange={setSupplier}
          />
          <AddSupplier document={document} onAdded={setSupplier} />
        </Notice>
      )}
    </>
  );
}

function Applied({ document: { tally } }: Props): ReactNode {
  const { t } = useTranslation();
  const result = t(tally.in_use > 0 ? 'imports.appliedHint' : 'imports.appliedAside');
  return (
    <Notice
      tone="good"
      title={t('imports.applied', counted(tally.applied, useFormat()))}
      message={tally.pending > 0 ? t('imports.appliedWithPending', { result }) : result}
    >
      {tally.in_use > 0 && (
        <Button
          kind="outline"
          icon="trending-up-outline"
          label={t('imports.seeAlerts')}
          onPress={() => router.push('/alerts')}
        />
      )}
    </Notice>
  );
}

/** What there is to say or to ask about a document as a whole. */
export function Notices({ document }: Props): ReactNode {
  const { t } = useTranslation();
  const { status, duplicate_of, tally } = document;
  if (status === 'undone') {
    return (
      <Notice
        icon="arrow-undo-outline"
        title={t('imports.undone')}
        message={t('imports.undoneHint')}
      />
    );
  }
  if (duplicate_of) {
    return (
      <Notice
        tone="bad"
        title={t('imports.heading.duplicate')}
        message={t('imports.heading.duplicateHint')}
      >
        <Button
          kind="outline"
          label={t('imports.heading.openEarlier')}
          onPress={() => router.push(`/imports/${duplicate_of}`)}
        />
      </Notice>
    );
  }
  return (
    <>
      {status === 'applied' ? <Applied document={document} /> : <AskHeading document={document} />}
      {tally.unknown_vat > 0 && <AskVat document={document} />}
    </>
  );
}
