import type { ReactElement, ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';

interface DoneScreenProps {
  readonly title: string;
  readonly text: string;
  readonly onDone: () => void;
  readonly children?: ReactNode;
}

export function DoneScreen({ title, text, onDone, children }: DoneScreenProps): ReactElement {
  return (
    <Screen footer={<Button label="Done" onPress={onDone} />}>
      <Banner icon="check" title={title} text={text} />
      {children}
    </Screen>
  );
}
