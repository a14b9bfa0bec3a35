import { useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useApp } from '../../hooks';
import type { Menu } from '../../stores';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { ACTION_WIDTH, useStyles } from './SwipeRow.styles';

interface SwipeRowProps extends PropsWithChildren {
  /** Its commands are behind a swipe, on a long press, and among a screen reader's actions. */
  menu: Menu;
  onPress(): unknown;
  testID: string;
}

export function SwipeRow({ menu, onPress, testID, children }: SwipeRowProps): ReactElement {
  const { overlays } = useApp();
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  // The buttons exist only while they can be seen. A mouse's swipe also ends in a press, which this stops.
  const [isSwiped, setIsSwiped] = useState(false);

  const renderActions = (): ReactElement => (
    <View style={[styles.actions, { width: menu.commands.length * ACTION_WIDTH }]}>
      {isSwiped &&
        menu.commands.map(({ label, icon, isDanger, run }) => (
          <Touchable
            key={label}
            style={styles.action}
            onPress={() => {
              swipeable.current?.close();
              return run();
            }}
          >
            {icon && <Icon name={icon} size={20} color={isDanger ? 'danger' : 'accent'} />}
            <AppText
              kind="fine"
              color={isDanger ? 'danger' : 'ink'}
              isCentered
              maxFontSizeMultiplier={1.1}
            >
              {label}
            </AppText>
          </Touchable>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderActions}
      childrenContainerStyle={styles.face}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <Touchable
        testID={testID}
        onPress={() => isSwiped || onPress()}
        onLongPress={() => isSwiped || overlays.offer(menu)}
        accessibilityActions={menu.commands.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          overlays.attempt(() =>
            menu.commands.find(({ label }) => label === nativeEvent.actionName)?.run(),
          )
        }
      >
        {children}
      </Touchable>
    </Swipeable>
  );
}
