import type { HaccpTask } from '@brunoise/core/contract/haccpTasks';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { TextTabs } from '@/components/ui/TextTabs';
import { useHaccpTasks } from '@/hooks/useHaccp';
import { useIdentity } from '@/hooks/useIdentity';
import { useCheckWords } from './useCheckWords';

export function TasksScreen(): ReactNode {
  const { t } = useTranslation();
  const { location } = useIdentity();
  const words = useCheckWords();
  const tasks = useHaccpTasks();
  const [active, setActive] = useState(true);

  const add = (): void => {
    setActive(true);
    router.push('/haccp-tasks/new');
  };
  const renderRow = (task: HaccpTask): ReactNode => (
    <Row
      icon={task.kind === 'check' ? 'checkmark-circle-outline' : 'thermometer-outline'}
      title={task.name}
      detail={`${words.schedule(task)}\n${words.terms(task)}`}
      onPress={() => router.push(`/haccp-tasks/${task.id}`)}
    />
  );
  const empty = (
    <EmptyState
      icon={active ? 'thermometer-outline' : 'archive-outline'}
      title={t(active ? 'haccp.tasks.empty' : 'haccp.tasks.noneRetired')}
      message={t(active ? 'haccp.noneForLeads' : 'haccp.tasks.noneRetiredHint')}
    />
  );

  return (
    <Screen
      fixed
      title={t('haccp.tasks.title')}
      subtitle={location.name}
      parent="/haccp"
      footer={<Button icon="add" label={t('haccp.tasks.add')} onPress={add} />}
    >
      <TextTabs<boolean>
        tabs={[
          { value: true, label: t('haccp.tasks.active') },
          { value: false, label: t('haccp.tasks.retired') },
        ]}
        value={active}
        onChange={setActive}
      />
      <Loaded query={tasks}>
        {(all) => (
          <List
            items={all.filter((task) => task.active === active)}
            renderRow={renderRow}
            empty={empty}
          />
        )}
      </Loaded>
    </Screen>
  );
}
