import { type ReactElement, useState } from 'react';

import { useRefresh } from '../../hooks/useRefresh';
import { useServiceAction } from '../../hooks/useServiceAction';
import { chooseHealthTypes } from '../../store/thunks';
import type { SourceType } from '../../types/reading';
import { Button } from '../common/Button';
import { FailureNotice } from '../common/Notice';
import { PageIntro } from '../common/PageIntro';
import { ScreenBody } from '../common/ScreenBody';
import { ScreenFrame } from '../common/ScreenFrame';
import { ScreenHeader } from '../common/ScreenHeader';
import { Text } from '../common/Text';
import { SourceTypeSwitches } from './SourceTypeSwitches';

interface HealthTypesFormProps {
  title: string;
  text: string;
  submitTitle: string;
  initialTypes: SourceType[];
  /** Called once the choice is saved and its import has started. */
  onSubmitted: (outcome: { wasSheetShown: boolean }) => void;
}

export function HealthTypesForm({
  title,
  text,
  submitTitle,
  initialTypes,
  onSubmitted,
}: HealthTypesFormProps): ReactElement {
  const [enabledTypes, setEnabledTypes] = useState(initialTypes);
  const choose = useServiceAction(chooseHealthTypes);
  const refresh = useRefresh();
  const isEmpty = enabledTypes.length === 0;

  async function handleSubmit(): Promise<void> {
    const outcome = await choose.run(enabledTypes);
    if (!outcome) return;
    refresh();
    onSubmitted(outcome);
  }

  return (
    <ScreenFrame>
      <ScreenHeader />
      <ScreenBody
        footer={
          <>
            <FailureNotice failure={choose.failure} />
            {isEmpty && (
              <Text color="textSecondary" align="center">
                Turn on at least one type.
              </Text>
            )}
            <Button
              title={submitTitle}
              isDisabled={isEmpty}
              isPending={choose.isPending}
              onPress={handleSubmit}
            />
          </>
        }
      >
        <PageIntro title={title} text={text} />
        <SourceTypeSwitches enabledTypes={enabledTypes} onChange={setEnabledTypes} />
      </ScreenBody>
    </ScreenFrame>
  );
}
