import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { shallow } from 'zustand/shallow';
import { AppText, Button, Header, Page, Screen, TextField } from '../../components';
import { useApp, useSubmit, type RouteProps } from '../../hooks';
import { DATE_PLACEHOLDER } from '../../notes';

export function TemplateEditorScreen({
  route: {
    params: { template },
  },
  navigation,
}: RouteProps<'TemplateEditor'>): ReactElement {
  const { templates, overlays } = useApp();
  const [fields, setFields] = useState(template);
  const isDone = useRef(false);

  function leave(): void {
    isDone.current = true;
    navigation.goBack();
  }

  const { error, submit } = useSubmit(() => templates.save(fields).then(leave));

  usePreventRemove(!shallow(fields, template), ({ data }) => {
    const run = (): void => navigation.dispatch(data.action);
    if (isDone.current) return run();
    overlays.ask({
      title: 'Discard your changes?',
      message: 'The template stays as it was.',
      commands: [{ label: 'Discard', isDanger: true, run }],
      declineLabel: 'Keep editing',
    });
  });

  const askToDelete = (): void =>
    overlays.ask({
      title: `Delete “${template.name}”?`,
      message: 'Notes that were made from it are kept.',
      commands: [
        { label: 'Delete', isDanger: true, run: () => templates.remove(template.id).then(leave) },
      ],
    });

  const bound = (key: 'name' | 'titlePattern' | 'body') => ({
    showsLabel: true,
    value: fields[key],
    onChangeText: (text: string) => setFields({ ...fields, [key]: text }),
  });

  return (
    <Screen>
      <Header kind="page" title="Edit template">
        <Button tone="link" label="Save" onPress={submit} />
      </Header>
      <Page>
        <TextField label="Template name" {...bound('name')} error={error} />
        <TextField label="Title of new notes" {...bound('titlePattern')} />
        <AppText
          kind="caption"
          color="inkSoft"
        >{`${DATE_PLACEHOLDER} becomes the day on which the note is made.`}</AppText>
        <TextField label="Template text" {...bound('body')} multiline />
        <Button tone="danger" label="Delete template" onPress={askToDelete} />
      </Page>
    </Screen>
  );
}
