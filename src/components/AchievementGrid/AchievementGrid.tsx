import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useApp } from '../../hooks';
import type { Standing } from '../../insights';
import { formatDate, formatNumber } from '../../utils';
import { AppText } from '../AppText';
import { IconWell } from '../IconWell';
import { ProgressBar } from '../ProgressBar';
import { Touchable } from '../Touchable';
import { styles } from './AchievementGrid.styles';

function statusOf({ earnedAt, progress, target }: Standing): string {
  return earnedAt
    ? `Earned on ${formatDate(earnedAt)}.`
    : `Not earned yet: ${formatNumber(progress)} of ${formatNumber(target)}.`;
}

/** Earned ones first, then the nearest to their targets. */
export function AchievementGrid({ standings }: { standings: readonly Standing[] }): ReactElement {
  const { overlays } = useApp();
  const ordered = [...standings].sort((a, b) => b.progress / b.target - a.progress / a.target);
  return (
    <View style={styles.grid}>
      {ordered.map((standing) => {
        const { code, name, icon, description, earnedAt, progress, target } = standing;
        const message = `${description} ${statusOf(standing)}`;
        return (
          <Touchable
            key={code}
            aria-label={`${name}. ${message}`}
            onPress={() => overlays.ask({ title: name, message })}
            style={styles.badge}
          >
            <IconWell name={icon} size={46} tone={earnedAt ? 'wash' : 'faint'} />
            <AppText kind="fine" color={earnedAt ? 'ink' : 'inkFaint'} isCentered>
              {name}
            </AppText>
            {!earnedAt && (
              <View style={styles.progress}>
                <ProgressBar fraction={progress / target} />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}
