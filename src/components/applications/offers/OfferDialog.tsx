import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { formatRole } from '@/domain/applications/formatRole';
import { PAY_PERIOD_LABELS } from '@/domain/applications/offers';
import { useOfferEditor } from '@/hooks/applications/useOfferEditor';
import { space } from '@/styles/metrics';
import { PAY_PERIODS, type Application } from '@/types/application.types';
import { Muted } from '../../display/Muted';
import { ChoiceChips } from '../../forms/ChoiceChips';
import { DateField } from '../../forms/DateField';
import { FormDialog } from '../../forms/FormDialog';
import { getNextFieldProps } from '../../forms/nextField';
import { TextField } from '../../forms/TextField';

interface Props {
  application: Application;
  onClose: () => void;
}

const PERIOD_OPTIONS = PAY_PERIODS.map((value) => ({ value, label: PAY_PERIOD_LABELS[value] }));

export function OfferDialog({ application, onClose }: Props): ReactElement {
  const editor = useOfferEditor(application, onClose);
  const { control } = editor.form;
  const period = useController({ control, name: 'period' }).field;
  return (
    <FormDialog title="Offer details" editor={editor} onClose={onClose}>
      <Muted numberOfLines={2}>{formatRole(application)}</Muted>
      <View style={styles.pay}>
        <TextField
          control={control}
          name="amount"
          label="Pay"
          inputMode="decimal"
          autoFocus={!application.offer}
          style={styles.amount}
          {...getNextFieldProps(editor.form, 'currency')}
        />
        <TextField
          control={control}
          name="currency"
          label="Currency"
          placeholder="GBP, EUR…"
          autoCapitalize="characters"
          autoCorrect={false}
          style={styles.currency}
        />
      </View>
      <ChoiceChips
        label="Pay period"
        options={PERIOD_OPTIONS}
        value={period.value}
        onChange={period.onChange}
      />
      <DateField
        control={control}
        name="replyByDate"
        label="Reply by"
        hint="It shows under Up next."
      />
      <TextField
        control={control}
        name="terms"
        label="Other terms"
        hint="Holiday, hours, bonus, start date…"
        lines={3}
      />
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  pay: { flexDirection: 'row', gap: space.sm },
  amount: { flex: 3 },
  currency: { flex: 2 },
});
