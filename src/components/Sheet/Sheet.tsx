import { useMemo, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSystemBack } from '../../hooks';
import { AppText } from '../AppText';
import { BottomBar } from '../BottomBar';
import { IconButton } from '../IconButton';
import { Rising } from '../Rising';
import { Stack } from '../Stack';
import { useStyles } from './Sheet.styles';

export interface Closable {
  onClose(): void;
}

interface SheetProps extends Closable, PropsWithChildren {
  title: string;
  /** Shown beside the title. */
  aside?: ReactNode;
}

/** It closes on its button, on a flick down from the grabber, and on the system's Back. */
export function Sheet({ title, aside, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const flick = useMemo(
    () =>
      Gesture.Fling()
        .direction(Directions.DOWN)
        .runOnJS(true)
        .onEnd(() => onClose()),
    [onClose],
  );
  useSystemBack(onClose);

  return (
    <Rising role="dialog" aria-label={title} style={styles.shrinking}>
      <BottomBar style={[styles.sheet, styles.shrinking]}>
        <GestureDetector gesture={flick}>
          <View collapsable={false}>
            <View style={styles.grabber} />
            <Stack isRow style={styles.header}>
              <AppText role="heading" aria-level={2} kind="heading" numberOfLines={1} fills>
                {title}
              </AppText>
              {aside}
              <IconButton name="close" label="Close" onPress={onClose} />
            </Stack>
          </View>
        </GestureDetector>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
      </BottomBar>
    </Rising>
  );
}
