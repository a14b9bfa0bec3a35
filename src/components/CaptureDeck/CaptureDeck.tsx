import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { BottomBar } from '../BottomBar';
import { IconWell, type IconWellProps } from '../IconWell';
import { Touchable } from '../Touchable';
import { styles } from './CaptureDeck.styles';

interface CaptureDeckProps extends PropsWithChildren {
  /** In `idle` there is nothing to pause or resume. */
  state: 'live' | 'paused' | 'idle';
  controls: { stop(): unknown; pause(): unknown; resume(): unknown };
  onCancel(): unknown;
}

function control(
  label: string,
  well: IconWellProps,
  onPress: () => unknown,
  disabled = false,
): ReactElement {
  return (
    <Touchable onPress={onPress} disabled={disabled} style={styles.control}>
      <IconWell size={56} tone="plain" {...well} />
      <AppText kind="caption">{label}</AppText>
    </Touchable>
  );
}

/** Cancel, Stop and Pause. They never change places, so that they can be found without looking. */
export function CaptureDeck({
  state,
  controls,
  onCancel,
  children,
}: CaptureDeckProps): ReactElement {
  return (
    <BottomBar>
      {children}
      <View style={styles.controls}>
        {control('Cancel', { name: 'close' }, onCancel)}
        {control(
          'Stop',
          { name: 'square', size: 76, tone: 'solid', isFilled: true },
          controls.stop,
        )}
        {state === 'paused'
          ? control('Resume', { name: 'mic', tone: 'live' }, controls.resume)
          : control('Pause', { name: 'pause' }, controls.pause, state === 'idle')}
      </View>
    </BottomBar>
  );
}
