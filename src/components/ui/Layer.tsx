import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View, type ModalProps } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

export interface LayerProps {
  title: string;
  onClose(): void;
  /** Nothing opens over it, not even a system picker, and it may close along with what is under it. */
  topmost?: boolean;
  children: ReactNode;
}

function SystemModal({ title, onClose, topmost: _, ...modal }: LayerProps & ModalProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
      {...modal}
    />
  );
}

/** A sheet makes room only for a keyboard that rises after it has opened. */
function useKeyboardPutAway(): void {
  useLayoutEffect(() => Keyboard.dismiss(), []);
}

/** A field that takes the focus before its dialog is up gets no keyboard. */
function AndroidLayer({ children, ...layer }: LayerProps): ReactNode {
  const [shown, setShown] = useState(false);
  useKeyboardPutAway();
  return (
    <SystemModal {...layer} onShow={() => setShown(true)}>
      {shown && children}
    </SystemModal>
  );
}

const DISMISSAL_MS = 100;
const ModalsBelow = createContext(0);
let modalsOpen = 0;

/** On iOS, tells whether a modal lies over this part of the app at the moment of asking. */
export function useIsCovered(): () => boolean {
  const below = useContext(ModalsBelow);
  return () => modalsOpen > below;
}

/**
 * iOS may drop a modal that is presented while another is being dismissed, which leaves the screen
 * dead. An unmounted modal reports no dismissal, so one that takes another's place waits a moment.
 */
function IosModal({ children, ...layer }: LayerProps): ReactNode {
  const below = useContext(ModalsBelow);
  const [waiting, setWaiting] = useState(useIsCovered());
  useEffect(() => {
    modalsOpen += 1;
    return () => {
      modalsOpen -= 1;
    };
  }, []);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setWaiting(false), DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [waiting]);
  return (
    <SystemModal {...layer} visible={!waiting}>
      <ModalsBelow value={below + 1}>{children}</ModalsBelow>
    </SystemModal>
  );
}

/** Of two modals that close at once iOS leaves the lower one stuck, so the topmost is no modal. */
function IosLayer(layer: LayerProps): ReactNode {
  useKeyboardPutAway();
  if (!layer.topmost) return <IosModal {...layer} />;
  return (
    <FullWindowOverlay>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {layer.children}
      </View>
    </FullWindowOverlay>
  );
}

/** The modal itself forgets what opened it when one of its fields takes the focus. */
function BrowserLayer(layer: LayerProps): ReactNode {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(
    () => () => {
      if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
    },
    [opener],
  );
  return <SystemModal {...layer} />;
}

/** Lays its content over the whole app, for as long as it is rendered. */
export const Layer = Platform.select<(props: LayerProps) => ReactNode>({
  ios: IosLayer,
  android: AndroidLayer,
  default: BrowserLayer,
});
