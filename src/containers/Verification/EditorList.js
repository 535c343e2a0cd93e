import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Section from '../../components/Section';
import { useConfirmedMutation } from '../../store/confirmedMutation';
import { useIsOffline } from '../../store/reachability';
import { useRemoveEditor } from '../../store/verification';
import AccountRow from './AccountRow';

const EditorList = ({ publisher }) => {
  const isOffline = useIsOffline();
  const confirmAndRemove = useConfirmedMutation(useRemoveEditor(publisher.id));

  const removeEditor = editor =>
    confirmAndRemove({
      question: {
        title: 'Remove this editor?',
        message: `${editor.email} will no longer be able to publish for ${publisher.name}.`,
        confirmLabel: 'Remove',
        isDestructive: true,
      },
      variables: editor.id,
      successMessage: 'Editor removed',
    });

  return (
    <Section title="Editors">
      <Card hasRows>
        {publisher.editors.map(editor => (
          <AccountRow
            key={editor.id}
            user={editor}
            trailing={
              <IconButton
                icon="close"
                label={`Remove ${editor.email}`}
                disabled={isOffline}
                onPress={() => removeEditor(editor)}
              />
            }
          />
        ))}
        {publisher.editors.length === 0 && (
          <Row
            icon="account-off-outline"
            title="None"
            description="Nobody can publish until you add an editor."
          />
        )}
      </Card>
    </Section>
  );
};

export default EditorList;
