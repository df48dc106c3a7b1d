import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { ActionButton } from '@/components/common/ActionButton';
import { DiscardSheet } from '@/components/common/DiscardSheet';
import { ErrorText } from '@/components/common/ErrorText';
import { Sheet } from '@/components/common/Sheet';
import { FormField } from '@/components/forms/FormField';
import { deckFormSchema } from '@/components/forms/textSchemas';
import type { WriteAction } from '@/features/storage/hooks/useWriteAction';
import { strings } from '@/strings';

type DeckNameSheetProps = {
  title: string;
  submitLabel: string;
  initialName: string;
  /** Receives the valid name. */
  action: WriteAction<string>;
  onClose: () => void;
};

export function DeckNameSheet({
  title,
  submitLabel,
  initialName,
  action,
  onClose,
}: DeckNameSheetProps): ReactElement {
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(deckFormSchema),
    defaultValues: { name: initialName },
  });
  const submitName = handleSubmit(({ name }) => action.run(name));
  const requestClose = (): void => {
    if (getValues('name') === initialName) onClose();
    else setIsDiscarding(true);
  };

  if (isDiscarding) {
    return <DiscardSheet onDiscard={onClose} onClose={() => setIsDiscarding(false)} />;
  }
  return (
    <Sheet title={title} onClose={requestClose}>
      <FormField
        control={control}
        name="name"
        label={strings.decks.nameLabel}
        placeholder={strings.decks.namePlaceholder}
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={() => submitName()}
      />
      <ErrorText message={action.errorMessage} />
      <ActionButton label={submitLabel} onPress={() => submitName()} isBusy={action.isRunning} />
      <ActionButton variant="outlined" label={strings.common.cancel} onPress={onClose} />
    </Sheet>
  );
}
