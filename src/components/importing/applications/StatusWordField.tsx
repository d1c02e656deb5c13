import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { quoteText } from '@/domain/importing/tracker/quoteText';
import {
  getStatusCode,
  STATUS_CODE_OPTIONS,
  type StatusCode,
} from '@/domain/importing/tracker/statuses/statusCodes';
import type { StatusWord } from '@/domain/importing/tracker/statuses/statusColumn';
import { arrange } from '@/styles/arrange';
import { space } from '@/styles/metrics';
import { countOf } from '@/utils/text';
import { Button } from '../../controls/Button';
import { Select } from '../../forms/Select';

interface Props {
  word: StatusWord;
  onChange: (code: StatusCode) => void;
  disabled: boolean;
}

const GUESS_HINT = 'This is a guess.';
const UNRECOGNISED_HINT =
  'Until you choose, the dates set the status and this word goes into a note.';

export function StatusWordField({ word, onChange, disabled }: Props): ReactElement {
  const { text, count, statusFields, isDoubtful } = word;
  const code = statusFields && getStatusCode(statusFields);
  const rowCount = countOf(count, 'row');
  return (
    <View style={styles.row}>
      <Select
        label={quoteText(text)}
        hint={isDoubtful ? `${rowCount}. ${code ? GUESS_HINT : UNRECOGNISED_HINT}` : rowCount}
        options={STATUS_CODE_OPTIONS}
        value={code}
        onChange={onChange}
        disabled={disabled}
        style={arrange.fill}
      />
      {isDoubtful && code && (
        <View style={styles.action}>
          <Button
            compact
            accessibilityLabel={`Confirm ${quoteText(text)}`}
            onPress={() => onChange(code)}
            disabled={disabled}
          >
            Confirm
          </Button>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  action: { paddingTop: space.xs },
});
