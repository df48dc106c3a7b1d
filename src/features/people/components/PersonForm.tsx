import { zodResolver } from '@hookform/resolvers/zod';
import { useIsMutating } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { ActionButton } from '@/components/common/ActionButton';
import { ErrorText } from '@/components/common/ErrorText';
import { LeaveGuard } from '@/components/common/LeaveGuard';
import { OptionRow } from '@/components/common/OptionRow';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { FormField } from '@/components/forms/FormField';
import { FormScrollView } from '@/components/forms/FormScrollView';
import { noteSchema, personNameSchema } from '@/components/forms/textSchemas';
import type { PhotoDraft } from '@/domain/entities/photoDraft';
import { useClearCacheOnUnmount } from '@/features/storage/hooks/useClearCacheOnUnmount';
import type { WriteAction } from '@/features/storage/hooks/useWriteAction';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { strings } from '@/strings';

import { PhotoField } from './PhotoField';

const formSchema = z.object({
  photo: z
    .custom<PhotoDraft | null>()
    .pipe(z.custom<PhotoDraft>((photo) => photo !== null, strings.people.photoRequired)),
  name: personNameSchema,
  note: noteSchema,
  excluded: z.boolean(),
});

export type PersonFormValues = z.output<typeof formSchema>;

type PersonFormProps = {
  initialValues: z.input<typeof formSchema>;
  saveAction: WriteAction<PersonFormValues>;
  learnNextRow?: ReactNode;
  canExclude?: boolean;
  /** Closes the screen without asking about unsaved changes. */
  isDeleted?: boolean;
  /** More actions, shown after the fields. */
  children?: ReactNode;
};

/** The body of Add person and Edit person. It closes the screen after a successful save. */
export function PersonForm({
  initialValues,
  saveAction,
  learnNextRow,
  canExclude = false,
  isDeleted = false,
  children,
}: PersonFormProps): ReactElement {
  useClearCacheOnUnmount();
  const closeScreen = useCloseScreen();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: initialValues,
  });
  const submitForm = handleSubmit((values) => saveAction.run(values));

  // True while a picked photo is loading too, which a save would otherwise leave out.
  const isBusy = useIsMutating() > 0;
  const isFinished = saveAction.isDone || isDeleted;
  useEffect(() => {
    if (isFinished) closeScreen();
  }, [isFinished, closeScreen]);

  return (
    <>
      <FormScrollView>
        <View className="gap-3 px-4 pb-4 pt-1">
          <Controller
            control={control}
            name="photo"
            render={({ field, fieldState }) => (
              <PhotoField
                photo={field.value}
                onChange={field.onChange}
                errorMessage={fieldState.error?.message}
              />
            )}
          />
          <FormField
            control={control}
            name="name"
            label={strings.people.nameLabel}
            placeholder={strings.people.namePlaceholder}
            autoCapitalize="words"
          />
          <FormField
            control={control}
            name="note"
            label={strings.people.noteLabel}
            placeholder={strings.people.notePlaceholder}
          />
          {learnNextRow}
          {canExclude && (
            <Controller
              control={control}
              name="excluded"
              render={({ field }) => (
                <OptionRow
                  isOutlined
                  icon="exclude"
                  title={strings.people.exclude}
                  detail={strings.people.excludeDetail}
                  isOn={field.value}
                  onPress={() => field.onChange(!field.value)}
                />
              )}
            />
          )}
          {children}
        </View>
      </FormScrollView>
      <ScreenFooter>
        <ErrorText message={saveAction.errorMessage} />
        <ActionButton
          label={strings.common.save}
          onPress={() => submitForm()}
          isBusy={isBusy || isFinished}
        />
      </ScreenFooter>
      <LeaveGuard
        hasUnsavedChanges={formState.isDirty && !isFinished}
        isSaving={saveAction.isRunning}
      />
    </>
  );
}
