import { useEffect, useRef, useState } from 'react';

import { chunksOf } from '../../../domain/chunks';
import { STUDENTS_PER_CALL, type LoginCard, type WantedStudent } from '../../../domain/enrolling';
import { useSession } from '../../../store/hooks';
import { useAction } from '../../shared/useAction';

/** Makes accounts a few at a time. The cards live in this state alone, and never in the store. */
export function useImport(batchId: string) {
  const { call } = useSession();
  const [cards, setCards] = useState<LoginCard[]>([]);
  const [total, setTotal] = useState(0);
  const [left, setLeft] = useState<WantedStudent[]>([]);

  const onScreen = useRef(true);
  useEffect(() => {
    onScreen.current = true;
    return () => {
      onScreen.current = false;
    };
  }, []);

  const confirming = useAction((shown: LoginCard[]) =>
    call('confirmCards', { batchId, usernames: shown.map(({ username }) => username) }),
  );

  const adding = useAction(async (wanted: WantedStudent[]) => {
    let made = cards;
    setLeft(wanted);
    try {
      for (const students of chunksOf(wanted, STUDENTS_PER_CALL)) {
        if (!onScreen.current) return;
        made = [...made, ...(await call('importStudents', { batchId, students })).cards];
        setCards(made);
        setLeft((earlier) => earlier.slice(students.length));
      }
    } finally {
      // Finished or stopped, the cards made so far now go on screen.
      if (onScreen.current && made.length > 0) void confirming.run(made);
    }
  });

  return {
    cards,
    total,
    done: total - left.length,
    busy: adding.busy,
    failure: adding.failure,
    confirming: { ...confirming, run: () => confirming.run(cards) },
    start(wanted: WantedStudent[]) {
      setTotal(wanted.length);
      void adding.run(wanted);
    },
    resume: () => adding.run(left),
    /** Back to the list, when not one account was made. */
    abandon() {
      setTotal(0);
      adding.reset();
    },
  };
}

export type Import = ReturnType<typeof useImport>;
