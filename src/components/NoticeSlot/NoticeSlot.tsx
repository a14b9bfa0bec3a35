import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../../hooks';
import { Callout } from '../Callout';
import { Rising } from '../Rising';

const SHOWN_MS = 4000;

/** Where a screen shows notices. They wait in line while the screen in front has no slot. */
export function NoticeSlot({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { notices } = useApp();
  const isFocused = useIsFocused();
  const notice = useStore(notices, ({ line }) => (isFocused ? line[0] : undefined));

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(() => notices.remove(notice), SHOWN_MS);
    return () => {
      clearTimeout(timer);
      // It belongs to this screen, and does not follow the user to the next.
      notices.remove(notice);
    };
  }, [notice, notices]);

  if (!notice) return null;
  return (
    <Rising key={notice.text} style={style}>
      <Callout tone={notice.icon === 'warning' ? 'caution' : 'good'} {...notice} />
    </Rising>
  );
}
