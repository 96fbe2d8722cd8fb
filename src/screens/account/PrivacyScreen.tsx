import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { IconWell, type IconName } from '../../components/Icon';
import { Grid } from '../../components/layout/Grid';
import { Page } from '../../components/layout/Page';
import { Row } from '../../components/layout/Stack';
import { Text } from '../../components/Text';
import type { Hue } from '../../config/tokens';
import type { CommonProps } from '../navigation/routes';

const topics: { icon: IconName; hue: Hue; title: string; text: string }[] = [
  {
    icon: 'document-text',
    hue: 'blue',
    title: 'What Sumbeam keeps',
    text: 'For a student: a name, a username, batches, answers, times, points and badges. For a teacher: a name, an e-mail address, batches and tasks. If you allow reminders, a code that identifies your device.',
  },
  {
    icon: 'eye',
    hue: 'violet',
    title: 'Who can see it',
    text: "Classmates see a student's name, points and accuracy, for the leaderboard. A teacher sees the work done on their own tasks, and their students' free practice.",
  },
  {
    icon: 'hand-left',
    hue: 'orange',
    title: 'What it never does',
    text: 'There are no ads, no chat, no public profiles and no tracking. A child is never asked for an e-mail address, a phone number, a photo or a location.',
  },
  {
    icon: 'lock-closed',
    hue: 'green',
    title: 'How it is protected',
    text: "Data is encrypted on this device, on its way, and on the servers, which are Google's Firebase. The app never saves your password.",
  },
  {
    icon: 'log-out',
    hue: 'teal',
    title: 'When you sign out',
    text: 'Your data is removed from this device. Drills that have not been sent yet stay, encrypted, until you next sign in here.',
  },
  {
    icon: 'trash',
    hue: 'pink',
    title: 'Deleting your account',
    text: 'You can do it at any time from Profile. Your personal data is erased, and a student\'s leaderboard rows become "Former student".',
  },
];

export function PrivacyScreen({ navigation }: CommonProps<'Privacy'>) {
  return (
    <Page title="Privacy" onBack={navigation.goBack}>
      <Grid>
        {topics.map(({ icon, hue, title, text }) => (
          <Card key={title} gap="sm" style={styles.card}>
            <Row gap="md">
              <IconWell icon={icon} hue={hue} />
              <Text variant="heading" role="heading" aria-level={2} grow>
                {title}
              </Text>
            </Row>
            <Text tone="secondary">{text}</Text>
          </Card>
        ))}
      </Grid>
    </Page>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
