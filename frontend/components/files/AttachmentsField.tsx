import type { OwnerType, StoredFile } from '@diwan/contract/files';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { FieldFrame, type FieldProps } from '@/components/kit/fields/field';
import { Text } from '@/components/kit/Text';
import { useAttachmentsField } from '@/hooks/files/useAttachmentsField';
import { t } from '@/locales';
import { AttachButton } from './AttachButton';
import { FileLine } from './FileLine';
import { iconOf, sizeLabel } from './looks';
import { UploadLines } from './UploadTray';

interface AttachmentsFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  ownerType: OwnerType;
  /** The files that the record has already. */
  known?: StoredFile[];
}

/** A form's `file_ids`. The form cannot be saved while one of its uploads is unfinished. */
export function AttachmentsField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ownerType,
  known = [],
}: AttachmentsFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const entries = (field.value as string[] | undefined) ?? [];
  const uploads = useAttachmentsField(ownerType, entries, field.onChange);
  const kept = known.filter(
    ({ id }) => entries.includes(id) && !uploads.items.some((upload) => upload.id === id),
  );
  const error = fieldState.invalid ? (uploads.unfinished ?? fieldState.error?.message) : undefined;
  return (
    <FieldFrame error={error} hint={hint} focusRef={field.ref}>
      <View className="gap-1.5">
        <Text variant="note" color="onSurfaceVariant" className="px-1">
          {label}
        </Text>
        {kept.map((file) => (
          <FileLine
            key={file.id}
            icon={iconOf(file.mime)}
            name={file.name}
            remove={{
              label: t('files.remove', { name: file.name }),
              onPress: () => uploads.remove(file.id),
            }}
          >
            <Text variant="caption" color="onSurfaceVariant">
              {sizeLabel(file.size_bytes)}
            </Text>
          </FileLine>
        ))}
        <UploadLines uploads={uploads} />
        <AttachButton worded uploads={uploads} />
      </View>
    </FieldFrame>
  );
}
