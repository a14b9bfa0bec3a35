import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatNumber } from '../../utils';
import { AppText } from '../AppText';
import { styles } from './Figures.styles';

export interface Figure {
  value: string;
  label: string;
  /** Against last week. */
  change?: number;
}

const signed = (change: number): string =>
  `${['−', '±', '+'][Math.sign(change) + 1]}${formatNumber(Math.abs(change))}`;

/** Headline numbers, side by side. */
export function Figures({ figures }: { figures: readonly Figure[] }): ReactElement {
  return (
    <View style={styles.row}>
      {figures.map(({ value, label, change }) => (
        <View key={label} accessible style={styles.figure}>
          <AppText kind="headline">{value}</AppText>
          <AppText kind="caption" color="inkSoft">
            {label}
          </AppText>
          {change !== undefined && (
            <AppText kind="figure" color={change > 0 ? 'accent' : 'inkFaint'}>
              {signed(change)}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}
