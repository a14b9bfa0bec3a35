import type { ReactElement } from 'react';
import { Header, IconButton, OptionRow, Page, RowGroup, Screen, Stack } from '../../components';
import { useApp, useLoaded, type RouteProps } from '../../hooks';
import { parseListLine, plainText, sliceWhole } from '../../text';
import type { Template } from '../../types';

const OUTLINE_LENGTH = 200;

function outlineOf({ body }: Template): string {
  const lines = plainText(sliceWhole(body, 0, OUTLINE_LENGTH)).split('\n');
  return lines
    .map((line) => parseListLine(line).content.replace(/[:\s]+$/, ''))
    .filter(Boolean)
    .join(' · ');
}

export function TemplatesScreen({ route, navigation }: RouteProps<'Templates'>): ReactElement {
  const { templates, notes } = useApp();
  const all = useLoaded(templates.list) ?? [];

  const row = (template: Template): ReactElement => (
    <Stack key={template.id} isRow>
      <Stack fills>
        <OptionRow
          icon="template"
          label={template.name}
          aria-label={template.name}
          detail={outlineOf(template)}
          trailing={null}
          onPress={async () =>
            navigation.replace('Editor', {
              noteId: await notes.create(route.params.folderId, template),
            })
          }
        />
      </Stack>
      {!template.builtIn && (
        <IconButton
          name="pencil"
          size={18}
          label={`Edit ${template.name}`}
          onPress={() => navigation.navigate('TemplateEditor', { template })}
        />
      )}
    </Stack>
  );

  return (
    <Screen>
      <Header kind="page" title="Templates" />
      <Page>
        <RowGroup heading="Built in">{all.filter(({ builtIn }) => builtIn).map(row)}</RowGroup>
        <RowGroup
          heading="Your own"
          footnote="To make one, open a note and choose Save as template under More actions."
        >
          {all.filter(({ builtIn }) => !builtIn).map(row)}
        </RowGroup>
      </Page>
    </Screen>
  );
}
