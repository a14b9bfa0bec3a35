import type { ReactElement } from 'react';
import licences from '../../../assets/licences.json';
import {
  AppText,
  Header,
  Margins,
  OptionRow,
  Page,
  RowGroup,
  Screen,
  Sheet,
} from '../../components';
import { useApp } from '../../hooks';

export function LicencesScreen(): ReactElement {
  const { overlays } = useApp();
  const show = (name: string, text: string | undefined): void =>
    overlays.openSheet((close) => (
      <Sheet title={name} onClose={close}>
        <Margins>
          <AppText kind="caption" selectable>
            {text}
          </AppText>
        </Margins>
      </Sheet>
    ));

  return (
    <Screen>
      <Header kind="page" title="Licences" />
      <Page>
        <RowGroup heading="Sayleaf is built with">
          {licences.packages.map(({ name, licence, text }) => (
            <OptionRow
              key={name}
              label={name}
              detail={licence}
              onPress={() => show(name, licences.texts[text])}
            />
          ))}
        </RowGroup>
      </Page>
    </Screen>
  );
}
