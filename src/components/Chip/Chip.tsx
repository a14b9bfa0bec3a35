import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../theme';
import { AppText } from '../AppText';
import { Dot } from '../Dot';
import { Icon } from '../Icon';
import { Touchable, type TouchableProps } from '../Touchable';
import { useStyles } from './Chip.styles';

interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconName;
  dot?: string;
}

/** The pill is drawn smaller than the area that takes the tap. */
export function Chip({ label, icon, dot, ...props }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = props.isSelected ? 'accent' : 'ink';
  return (
    <Touchable {...props} style={styles.target}>
      <View style={[styles.pill, props.isSelected && styles.selected]}>
        {dot ? <Dot color={dot} /> : icon && <Icon name={icon} size={15} color={color} />}
        <AppText
          kind={props.isSelected ? 'label' : 'caption'}
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
