import type { Approval } from '@diwan/contract/approvals';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { TextField } from '@/components/kit/fields/TextField';
import { Failure } from '@/components/kit/Notice';
import { Sheet } from '@/components/kit/Sheet';
import { Paragraph } from '@/components/kit/Text';
import { useRejection } from '@/hooks/approvals/useRejection';
import { titleOf } from '@/hooks/approvals/wording';
import { t } from '@/locales';

interface RejectSheetProps {
  record: Approval;
  onClose: () => void;
}

function RejectForm({ record, onClose }: RejectSheetProps): ReactElement {
  const { form, failure, reject } = useRejection(record, onClose);
  return (
    <View className="gap-3 px-4">
      <Paragraph variant="title">{titleOf(record)}</Paragraph>
      <TextField
        control={form.control}
        name="reason"
        kind="paragraphs"
        label={t('approvals.optionalReason')}
        hint={record.can.undo ? undefined : t('approvals.final')}
      />
      <Failure message={failure} />
      <Button kind="danger" label={t('approvals.reject')} onPress={reject} />
    </View>
  );
}

export function RejectSheet(props: RejectSheetProps): ReactElement {
  return (
    <Sheet title={t(`approvals.rejectTitle.${props.record.kind}`)} onClose={props.onClose}>
      <RejectForm {...props} />
    </Sheet>
  );
}
