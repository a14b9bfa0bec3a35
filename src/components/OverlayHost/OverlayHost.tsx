import { BlurTargetView, BlurView } from 'expo-blur';
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useApp } from '../../hooks';
import type { Overlay } from '../../stores';
import { TOUCH, useTheme } from '../../theme';
import { ErrorBoundary } from '../ErrorBoundary';
import { MenuSheet } from '../MenuSheet';
import { ProgressDialog } from '../ProgressDialog';
import { QuestionDialog } from '../QuestionDialog';
import { useStyles } from './OverlayHost.styles';

function contentOf(overlay: Overlay): ReactElement {
  switch (overlay.kind) {
    case 'question':
      return <QuestionDialog {...overlay.question} onClose={overlay.close} />;
    case 'progress':
      return <ProgressDialog progress={overlay.progress} />;
    case 'menu':
      return <MenuSheet {...overlay.menu} onClose={overlay.close} />;
    case 'sheet':
      return <ErrorBoundary onLeave={overlay.close}>{overlay.render(overlay.close)}</ErrorBoundary>;
  }
}

/** Out of reach of a screen reader, and of a keyboard. */
const beneath = (isCovered: boolean): ViewProps & { inert: boolean } => ({
  'aria-hidden': isCovered,
  inert: isCovered,
  collapsable: false,
});

/** Draws sheets and dialogs in the view tree. A Modal would escape the app-switcher cover and swallow iOS's share sheet. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const { overlays } = useApp();
  const { stack } = useStore(overlays);
  const styles = useStyles();
  const { scheme } = useTheme();
  const paddingTop = useSafeAreaInsets().top + TOUCH;
  const screens = useRef<View>(null);

  // Before the overlay mounts, so that a field of its own can still take the focus.
  useEffect(
    () =>
      overlays.subscribe(
        (now, before) => now.stack.length > before.stack.length && Keyboard.dismiss(),
      ),
    [overlays],
  );

  return (
    <View style={styles.host}>
      <BlurTargetView ref={screens} style={styles.host}>
        <View {...beneath(stack.length > 0)} style={styles.host}>
          {children}
        </View>
      </BlurTargetView>
      {stack.map((overlay) => {
        const isDialog = overlay.kind === 'question' || overlay.kind === 'progress';
        return (
          <KeyboardAvoidingView
            key={overlay.key}
            behavior="padding"
            {...beneath(overlay !== stack.at(-1))}
            style={[styles.layer, { paddingTop }]}
          >
            {isDialog && (
              <BlurView
                blurTarget={screens}
                blurMethod="dimezisBlurViewSdk31Plus"
                intensity={24}
                tint={scheme}
                style={styles.layer}
              />
            )}
            <View
              style={styles.scrim}
              onStartShouldSetResponder={() => true}
              onResponderRelease={isDialog ? undefined : overlay.close}
            />
            {contentOf(overlay)}
          </KeyboardAvoidingView>
        );
      })}
    </View>
  );
}
