import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDesk } from '@/hooks/useDesk';
import { colors, outline, radius, sizes, space } from '@/theme/tokens';
import { FormScroll } from './FormScroll';
import { IconButton } from './IconButton';
import { Layer, type LayerProps } from './Layer';
import { Column, Inline } from './Layout';
import { Text } from './Text';

export interface SheetProps extends LayerProps {
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** Tall, for content that scrolls itself. */
  fixed?: boolean;
}

/** In a browser a `Pressable` would take the focus, unseen, when Tab goes round the sheet. */
function Outside({ onPress }: { onPress(): void }): ReactNode {
  if (Platform.OS === 'web')
    return <div onClick={onPress} style={{ position: 'absolute', inset: 0 }} />;
  return <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />;
}

/** An outlined bottom sheet, and a dialog at a desk. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, children, footer, fixed, topmost }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const desk = useDesk();
  return (
    <Layer {...{ title, onClose, topmost }}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={[styles.scrim, desk && styles.centred]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            fixed && styles.tall,
            { marginTop: top + space.lg, marginBottom: bottom + space.sm },
          ]}
        >
          <Inline style={styles.header}>
            <Text
              kind="heading"
              role="heading"
              aria-level={2}
              numberOfLines={3}
              grow
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Inline>
          {fixed ? (
            <View style={[styles.content, styles.filling]}>{children}</View>
          ) : (
            <FormScroll contentContainerStyle={styles.content}>{children}</FormScroll>
          )}
          {footer && (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          )}
        </View>
        <Outside onPress={onClose} />
      </KeyboardAvoidingView>
    </Layer>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.sm,
    backgroundColor: colors.scrim,
  },
  centred: { justifyContent: 'center' },
  sheet: {
    ...outline,
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.sheet,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  tall: { flex: 1, maxHeight: 720 },
  header: { padding: space.sm, paddingLeft: space.md },
  title: { marginVertical: space.sm },
  content: { gap: space.md, padding: space.md, paddingTop: space.xs },
  filling: { flex: 1, paddingBottom: 0 },
  footer: { padding: space.md, paddingTop: space.sm },
});
