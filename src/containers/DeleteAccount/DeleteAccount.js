import { Text } from 'react-native-paper';

import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import { useConfirmation } from '../../store/confirmation';
import { useIsOffline } from '../../store/reachability';
import { useDeleteAccount, useUser } from '../../store/session';

const SECTIONS = {
  'What we erase': [
    {
      icon: 'account-outline',
      title: 'Your profile',
      description: 'Your name, email and address.',
    },
    {
      icon: 'account-multiple-outline',
      title: 'Friends, follows and activity',
      description: 'You disappear from every feed.',
    },
    {
      icon: 'email-outline',
      title: 'Letters and signatures',
      description:
        "Unsent letters are cancelled. Offices keep the ones you've already sent.",
    },
    {
      icon: 'calendar-outline',
      title: 'RSVPs',
      description: 'Your spots go to people on the waitlist.',
    },
  ],
  'What stays': [
    {
      icon: 'chart-bar',
      title: 'Anonymous totals',
      description:
        'Your calls, letters and signatures still count, with no link to you.',
    },
  ],
};

const DeleteAccount = () => {
  const { email } = useUser();
  const isOffline = useIsOffline();
  const requestConfirmation = useConfirmation();
  const { mutate, isPending, error } = useDeleteAccount();

  const confirmDeletion = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message: "This happens right away and can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate();
    }
  };

  const footer = (
    <>
      {error && <Notice tone="error" message={error.message} />}
      <Button
        variant="danger"
        disabled={isOffline}
        isLoading={isPending}
        onPress={confirmDeletion}>
        Delete my account
      </Button>
    </>
  );

  return (
    <Screen title="Delete account" footer={footer}>
      <ScrollContent>
        <Text variant="bodyLarge">{`This permanently deletes the account for ${email} and signs you out on every phone.`}</Text>
        {Object.entries(SECTIONS).map(([title, rows]) => (
          <Section key={title} title={title}>
            <Card hasRows>
              {rows.map(row => (
                <Row key={row.title} {...row} />
              ))}
            </Card>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
};

export default DeleteAccount;
