import {
  settingsInput,
  type CostingSettings,
  type SettingsInput,
} from '@brunoise/core/contract/settings';
import { useEffect, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChoice, FormNumber } from '@/components/form/fields';
import { LeaveGuard } from '@/components/form/LeaveGuard';
import { Submit } from '@/components/form/Submit';
import { Screen } from '@/components/shell/Screen';
import { NeedsConnection } from '@/components/ui/Failure';
import { Inline } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Section } from '@/components/ui/Section';
import { toast } from '@/components/ui/toast';
import { useIdentity } from '@/hooks/useIdentity';
import { useSettingsToEdit, useUpdateSettings } from '@/hooks/useSettings';
import { useZodForm } from '@/hooks/useZodForm';
import { Locations } from './Locations';

function SettingsForm({ settings }: { settings: CostingSettings }): ReactNode {
  const { t } = useTranslation();
  const { member, organization } = useIdentity();
  const { mutateAsync: update, data: saved } = useUpdateSettings();
  const { control, submit, reset } = useZodForm(settingsInput, settings);
  const { dirtyFields, isSubmitSuccessful } = useFormState({ control });
  useEffect(() => {
    if (isSubmitSuccessful && saved) reset(saved);
  }, [isSubmitSuccessful, saved, reset]);

  const save = submit(async (values) => {
    // Only what was changed: a VAT rate that is sent counts as chosen, and is not asked for again.
    const changed = Object.entries(values).filter(
      ([name]) => dirtyFields[name as keyof SettingsInput],
    );
    await update({ body: Object.fromEntries(changed) });
    toast.done(t('account.settings.saved'));
  });
  return (
    <Screen
      title={t('shell.places.settings')}
      subtitle={`${organization.name} · ${organization.currency}`}
      footer={<Submit control={control} onSubmit={save} />}
    >
      <NeedsConnection />
      <Section title={t('account.settings.alerts')}>
        <FormNumber
          control={control}
          name="alert_threshold_pct"
          label={t('account.settings.threshold')}
          hint={t('account.settings.thresholdHint')}
          after="%"
        />
      </Section>
      <Section title={t('account.settings.newDishes')} hint={t('account.settings.newDishesHint')}>
        <Inline align="flex-start">
          <FormNumber
            grow
            control={control}
            name="default_target_margin_pct"
            label={t('account.settings.target')}
            after="%"
          />
          <FormNumber
            grow
            control={control}
            name="default_vat_pct"
            label={t('account.settings.vat')}
            after="%"
          />
        </Inline>
        <FormChoice
          control={control}
          name="default_price_includes_vat"
          label={t('account.settings.basis')}
          choices={[
            { value: true, label: t('account.settings.including') },
            { value: false, label: t('account.settings.excluding') },
          ]}
        />
      </Section>
      {member.role === 'manager' && <Locations />}
      <LeaveGuard control={control} />
    </Screen>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettingsToEdit();
  if (settings.data) return <SettingsForm settings={settings.data} />;
  return (
    <Screen title={t('shell.places.settings')}>
      <Loaded query={settings} />
    </Screen>
  );
}
