import { usePathname } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useDesk } from '@/hooks/useDesk';
import { useOnline } from '@/hooks/useOnline';
import { usePageTitle } from '@/hooks/usePageTitle';
import { readable, sizes, space } from '@/theme/tokens';
import { MenuSheet } from './MenuSheet';
import { goBack, MENU } from './places';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** One of the five tabs: it has the menu in place of a way back. */
  tab?: boolean;
  /** Where Back leads when the screen was opened by a link. */
  parent?: string;
  /** Icon buttons at the right. */
  actions?: ReactNode;
}

export function Header({ title, subtitle, tab, parent, actions }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const [menuOpen, setMenuOpen] = useState(false);
  const desk = useDesk();
  const online = useOnline();
  const here = usePathname();
  const topLevel = tab || (desk && !parent && MENU.flat().some(({ path }) => path === here));
  usePageTitle(title);
  return (
    <Inline gap="none" style={[readable, styles.header, topLevel && styles.topLevel]}>
      {!topLevel && (
        <IconButton icon="arrow-back" label={t('common.back')} onPress={() => goBack(parent)} />
      )}
      <Inline grow style={styles.words}>
        <Column gap="none" grow>
          <Text kind="title" role="heading" aria-level={1} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text kind="small" tone="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {!online && (
          <Badge tone="pending" icon="cloud-offline-outline" label={t('common.offline')} />
        )}
      </Inline>
      {actions}
      {tab && !desk && (
        <IconButton icon="menu" label={t('shell.menu')} onPress={() => setMenuOpen(true)} />
      )}
      {menuOpen && <MenuSheet onClose={() => setMenuOpen(false)} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.target + space.md,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
  },
  words: { paddingRight: space.inset },
  topLevel: { paddingLeft: space.md },
});
