import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import config from '../../../app.json';
import {
  Callout,
  Header,
  IconButton,
  LanguageSheet,
  Margins,
  OptionRow,
  Page,
  RowGroup,
  Screen,
  SwitchRow,
} from '../../components';
import { spokenTableFor } from '../../dictation';
import { useApp, useStack } from '../../hooks';
import { languageName } from '../../settings';
import type { Question } from '../../stores';
import { counted } from '../../utils';
import { AppGroup } from './AppGroup';
import { DataGroup } from './DataGroup';

export function SettingsScreen(): ReactElement {
  const { preferences, overlays } = useApp();
  const { navigate } = useStack();
  const { locale, preferOnDevice, spokenPunctuation, vocabulary } = useStore(preferences);
  const [report, setReport] = useState<Question>();
  useFocusEffect(useCallback(() => () => setReport(undefined), []));

  return (
    <Screen>
      <Header kind="tab" title="Settings" />
      {/* Outside the scroll view, so that it is visible at any scroll offset. */}
      {report && (
        <Margins>
          <Callout tone="good" icon="check" lead={report.title} text={report.message}>
            <IconButton
              name="close"
              label="Dismiss message"
              size={18}
              onPress={() => setReport(undefined)}
            />
          </Callout>
        </Margins>
      )}
      <Page>
        <RowGroup heading="Dictation">
          <OptionRow
            icon="language"
            label="Language"
            value={languageName(locale)}
            onPress={() => overlays.openSheet((close) => <LanguageSheet onClose={close} />)}
          />
          <SwitchRow
            icon="shield"
            label="Prefer on-device"
            detail={preferOnDevice ? 'Ask before using a connection' : 'Audio may leave this phone'}
            isOn={preferOnDevice}
            onPress={() => preferences.change({ preferOnDevice: !preferOnDevice })}
          />
          <SwitchRow
            icon="quote"
            label="Spoken punctuation"
            detail={`Say “${spokenTableFor(locale).marks.comma[0]}” to get the mark`}
            isOn={spokenPunctuation}
            onPress={() => preferences.change({ spokenPunctuation: !spokenPunctuation })}
          />
          <OptionRow
            icon="vocabulary"
            label="Vocabulary"
            value={vocabulary.length ? counted(vocabulary.length, 'word') : 'None'}
            onPress={() => navigate('Vocabulary')}
          />
        </RowGroup>
        <AppGroup />
        <DataGroup onReport={setReport} />
        <RowGroup heading="About" footnote={`${config.expo.name} ${config.expo.version}`}>
          <OptionRow icon="eyeOff" label="Privacy" onPress={() => navigate('Privacy')} />
          <OptionRow icon="scale" label="Licences" onPress={() => navigate('Licences')} />
        </RowGroup>
      </Page>
    </Screen>
  );
}
