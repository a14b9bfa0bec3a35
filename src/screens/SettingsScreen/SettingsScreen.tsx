import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import config from '../../../app.json';
import {
  Header,
  LanguageSheet,
  OptionRow,
  Page,
  RowGroup,
  Screen,
  SwitchRow,
} from '../../components';
import { spokenTableFor } from '../../dictation';
import { useApp, useStack } from '../../hooks';
import { languageName } from '../../settings';
import { counted } from '../../utils';
import { AppGroup } from './AppGroup';
import { DataGroup } from './DataGroup';

export function SettingsScreen(): ReactElement {
  const { preferences, overlays } = useApp();
  const { navigate } = useStack();
  const { locale, preferOnDevice, spokenPunctuation, vocabulary } = useStore(preferences);

  return (
    <Screen>
      <Header kind="tab" title="Settings" />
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
        <DataGroup />
        <RowGroup heading="About" footnote={`${config.expo.name} ${config.expo.version}`}>
          <OptionRow icon="eyeOff" label="Privacy" onPress={() => navigate('Privacy')} />
          <OptionRow icon="scale" label="Licences" onPress={() => navigate('Licences')} />
        </RowGroup>
      </Page>
    </Screen>
  );
}
