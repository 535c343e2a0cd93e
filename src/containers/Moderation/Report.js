import { reportSchema } from '@townbell/common/schemas/reports.js';

import Card from '../../components/Card';
import FormError from '../../components/forms/FormError';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useCreateReport } from '../../store/reports';
import { useToast } from '../../store/toast';
import { closeScreenIfFocused } from '../../utils/navigation';
import { TARGET_LABELS } from './targetLabels';

const Report = ({ navigation, route }) => {
  const { targetType, targetId, name } = route.params;
  const targetLabel = TARGET_LABELS[targetType];
  const showToast = useToast();
  const { mutateAsync: sendReport } = useCreateReport();
  const form = useSchemaForm({
    schema: reportSchema,
    defaultValues: { targetType, targetId, reason: '' },
    onSubmit: async report => {
      await sendReport(report);
      showToast({ message: 'Report sent. An admin will review it.' });
      closeScreenIfFocused(navigation);
    },
  });
  useDiscardGuard(form);

  const footer = (
    <>
      <FormError control={form.control} />
      <SubmitButton form={form}>Send report</SubmitButton>
    </>
  );

  return (
    <Screen title="Report" footer={footer}>
      <ScrollContent>
        <Card hasRows>
          <Row
            icon={targetLabel.icon}
            title={name}
            description={targetLabel.name}
          />
        </Card>
        <TextField
          control={form.control}
          name="reason"
          label="What's wrong?"
          hint="For example: threats, harassment, impersonation, a scam or spam. Only Townbell's admins see your report and your name."
          multiline
        />
      </ScrollContent>
    </Screen>
  );
};

export default Report;
