import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { Button } from '../../components/Button';
import { Row } from '../../components/layout/Stack';
import type { Work } from '../../domain/model/attempt';
import { useStartDrill } from '../drill/useStartDrill';

/** These buttons appear where the keypad was, under a thumb that may still be typing at zero. */
const SETTLE_MS = 800;

/** Where a child goes from a drill just finished. */
export function ResultActions({ work }: { work: Work }) {
  const navigation = useNavigation();
  const { startPractice, starting } = useStartDrill();
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Row>
      {work.origin.mode === 'free' && (
        <Button
          variant="secondary"
          icon="play"
          label="Go again"
          busy={starting}
          disabled={!settled}
          onPress={() => startPractice(work)}
          grow
        />
      )}
      <Button icon="checkmark" label="Done" disabled={!settled} onPress={navigation.goBack} grow />
    </Row>
  );
}
