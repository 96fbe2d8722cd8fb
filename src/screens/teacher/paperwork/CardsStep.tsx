import { useKeepAwake } from 'expo-keep-awake';

import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListPage } from '../../../components/layout/ListPage';
import { Page } from '../../../components/layout/Page';
import { Row, Stack } from '../../../components/layout/Stack';
import { ListCard } from '../../../components/ListCard';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { plural } from '../../../domain/format';
import { loginCardsPrintout } from '../../../domain/printing/loginCards';
import { PrintButtons } from './PrintButtons';
import type { StepProps } from './steps';
import type { Import } from './useImport';

function Progress({ done, total }: Pick<Import, 'done' | 'total'>) {
  // A phone that goes to sleep stops sending.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Card>
      <EmptyState
        compact
        icon="people-outline"
        title="Creating accounts"
        hint="Keep Sumbeam open. The login cards come next."
      />
      <ProgressBar value={done / total} label="Accounts created" hue="good" />
      <Text variant="strong" align="center" tabular aria-live="polite">
        {done} of {total}
      </Text>
    </Card>
  );
}

function Credential({ label, value }: { label: string; value: string }) {
  return (
    <Stack gap="none" grow>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <Text variant="heading" tone="link" selectable>
        {value}
      </Text>
    </Stack>
  );
}

interface Props extends StepProps {
  job: Import;
  onPrinted(): void;
}

export function CardsStep({ job, onPrinted, ...page }: Props) {
  const { cards, done, total, failure, confirming } = job;
  const tryAgain = { label: 'Try again', onPress: job.resume, disabled: confirming.busy };

  if (job.busy || cards.length === 0) {
    return (
      <Page {...page} title="Add students" narrow onBack={failure ? job.abandon : page.onBack}>
        {job.busy && <Progress done={done} total={total} />}
        {failure && (
          <EmptyState
            icon="alert-circle-outline"
            hue="bad"
            title={failure.message}
            hint="Trying again adds nobody twice."
            action={tryAgain}
          />
        )}
        {!job.busy && !failure && (
          <EmptyState
            icon="checkmark-circle-outline"
            hue="good"
            title="Everyone has a login already"
            hint="To replace a lost card, reset that student’s password."
            action={{ label: 'Done', onPress: page.onBack }}
          />
        )}
      </Page>
    );
  }

  return (
    <ListPage
      {...page}
      title="Login cards"
      closeLabel="Done"
      items={cards}
      keyOf={({ username }) => username}
      renderItem={({ displayName, username, password }) => (
        <ListCard title={displayName} leading={<Avatar name={displayName} size={40} />}>
          <Row align="flex-start">
            <Credential label="Username" value={username} />
            <Credential label="Password" value={password} />
          </Row>
        </ListCard>
      )}
      footer={
        <PrintButtons
          what="login cards"
          make={() => loginCardsPrintout(page.subtitle, cards)}
          onSent={onPrinted}
        />
      }
    >
      {failure ? (
        <Notice
          kind="error"
          title={failure.message}
          message={`Stopped at ${done} of ${total}. Trying again adds nobody twice.`}
          action={tryAgain}
        />
      ) : (
        <Notice
          kind="good"
          title={`${plural(cards.length, 'card')} ready`}
          message="Print now. Passwords show only once."
        />
      )}
      {!failure && confirming.failure && (
        <Notice
          kind="warning"
          title={confirming.failure.message}
          message="These cards work, but Sumbeam could not note that you have them, and may offer to replace them."
          action={{ label: 'Retry', onPress: confirming.run }}
        />
      )}
    </ListPage>
  );
}
