import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../theme';
import { AppText } from '../AppText';
import { Dot } from '../Dot';
import { Icon } from '../Icon';
import { IconWell } from '../IconWell';
import { Stack } from '../Stack';
import { Touchable, type TouchableProps } from '../Touchable';
import { styles } from './OptionRow.styles';

export interface OptionRowProps extends TouchableProps {
  label: string;
  detail?: string;
  icon?: IconName;
  dot?: string;
  value?: string;
  isDanger?: boolean;
  /** A chevron unless it is given. A selected row ends in a tick. */
  trailing?: ReactNode;
}

const CHEVRON = <Icon name="forward" size={18} color="inkSoft" />;

export function OptionRow({
  label,
  detail,
  icon,
  dot,
  value,
  isDanger,
  trailing = CHEVRON,
  ...props
}: OptionRowProps): ReactElement {
  return (
    <Touchable {...props} style={[styles.row, props.style]}>
      {icon && <IconWell name={icon} tone={isDanger ? 'danger' : 'wash'} />}
      {dot && (
        <View style={styles.dot}>
          <Dot color={dot} size={14} />
        </View>
      )}
      <Stack fills>
        <AppText color={isDanger ? 'danger' : 'ink'}>{label}</AppText>
        {!!detail && (
          <AppText kind="caption" color="inkSoft" numberOfLines={2}>
            {detail}
          </AppText>
        )}
      </Stack>
      {value && (
        <AppText kind="label" color="accent" style={styles.value}>
          {value}
        </AppText>
      )}
      {props.isSelected ? <Icon name="check" size={20} color="accent" /> : trailing}
    </Touchable>
  );
}
