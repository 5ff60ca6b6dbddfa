import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Wordmark } from '@/components/shell/Wordmark';
import { FormScroll } from '@/components/ui/FormScroll';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useDesk } from '@/hooks/useDesk';
import { usePageTitle } from '@/hooks/usePageTitle';
import { colors, sizes, space } from '@/theme/tokens';
import { CuttingBoard } from './CuttingBoard';

interface Props {
  title: string;
  lead: string;
  onBack?(): void;
  children: ReactNode;
}

/** The frame of the screens that come before the app. The drawing takes what room they leave. */
export function Doorway({ title, lead, onBack, children }: Props): ReactNode {
  const { t } = useTranslation();
  const desk = useDesk();
  usePageTitle(title);
  return (
    <SafeAreaView role="main" style={styles.screen}>
      {desk && (
        <View style={styles.panel}>
          <CuttingBoard />
        </View>
      )}
      <KeyboardAvoidingView behavior="padding" style={styles.half}>
        <FormScroll contentContainerStyle={[styles.content, desk && styles.centred]}>
          <View style={styles.brand}>
            {onBack && (
              <View style={styles.back}>
                <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />
              </View>
            )}
            <Wordmark />
          </View>
          {!desk && <CuttingBoard />}
          <Column gap="sm" style={styles.words}>
            <Text kind="hero" align="center" role="heading" aria-level={1}>
              {title}
            </Text>
            <Text tone="muted" align="center">
              {lead}
            </Text>
          </Column>
          <Column>{children}</Column>
        </FormScroll>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  half: { flex: 1 },
  panel: {
    flex: 1,
    padding: space.lg * 2,
    borderRightWidth: 1,
    borderColor: colors.ink,
    backgroundColor: colors.card,
  },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  centred: { justifyContent: 'center' },
  brand: { minHeight: sizes.target, alignItems: 'center', justifyContent: 'center' },
  back: { position: 'absolute', left: -space.md },
  words: { paddingHorizontal: space.sm, paddingTop: space.md, paddingBottom: space.lg },
});
