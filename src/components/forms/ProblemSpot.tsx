import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';

import { useReducedMotion } from '../theme/useReducedMotion';

export const ProblemSpots = createContext<Set<View> | null>(null);

/** Marks where a problem shows, so that the form around it can scroll there. */
export function ProblemSpot({
  active = true,
  children,
}: {
  active?: boolean;
  children: ReactNode;
}) {
  const spots = use(ProblemSpots);
  const ref = useRef<View>(null);
  useEffect(() => {
    const view = ref.current;
    if (!active || !view) return;
    spots?.add(view);
    return () => void spots?.delete(view);
  }, [active, spots]);
  return (
    <View ref={ref} collapsable={false}>
      {children}
    </View>
  );
}

/** Leaves the control that a message is about in view above it. */
const HEADROOM = 100;

/** For a long form: `spots` goes to a `ProblemSpots` around it, and `formRef` to a view that holds it. */
export function useProblemFinder() {
  const scrollRef = useRef<ScrollView>(null);
  const formRef = useRef<View>(null);
  const [spots] = useState(() => new Set<View>());
  const [request, setRequest] = useState<{ animated: boolean }>();
  const animated = !useReducedMotion();

  // In an effect, because the press that asks for this may be what makes the problems show.
  useEffect(() => {
    const form = formRef.current;
    if (!request || !form || spots.size === 0) return;
    const topOf = (spot: View) =>
      new Promise<number>((resolve) => spot.measureLayout(form, (_, top) => resolve(top)));
    void Promise.all([...spots].map(topOf)).then((tops) =>
      scrollRef.current?.scrollTo({ ...request, y: Math.max(0, Math.min(...tops) - HEADROOM) }),
    );
  }, [request, spots]);

  return { scrollRef, formRef, spots, showFirstProblem: () => setRequest({ animated }) };
}
