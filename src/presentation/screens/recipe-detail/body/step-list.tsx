import type { ReactElement } from 'react';
import { AppText } from '@presentation/base/widgets/app-text';
import { Badge } from '@presentation/base/widgets/badge';
import { CardList } from '@presentation/base/widgets/card';
import { ListRow } from '@presentation/base/widgets/list-row';

export function StepList({ steps }: { steps: readonly string[] }): ReactElement {
  return (
    <CardList>
      {steps.map((step, index) => (
        <ListRow key={index} label={`${index + 1}. ${step}`} leading={<Badge label={`${index + 1}`} tone="positive" />}>
          <AppText>{step}</AppText>
        </ListRow>
      ))}
    </CardList>
  );
}
