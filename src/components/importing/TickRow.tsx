import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import { TickBox } from '../forms/TickBox';
import { IconButton } from '../layout/IconButton';
import { Tag } from '../layout/Tag';

interface Props {
  title: string;
  detail?: string;
  ticked: boolean;
  onTick: (ticked: boolean) => void;
  onEdit?: () => void;
  /** What must be filled in first. Ticking such a row opens its editor. */
  needs?: string;
  /** Why it may be left out, such as "Already saved". */
  note?: string;
  disabled?: boolean;
  /** More tags. */
  children?: ReactNode;
}

/** One thing that an import found. */
export function TickRow({
  title,
  detail,
  ticked,
  onTick,
  onEdit,
  needs,
  note,
  disabled,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <TickBox
        label={title}
        detail={detail}
        checked={ticked}
        onChange={needs && onEdit ? () => onEdit() : onTick}
        disabled={disabled}
        style={arrange.fill}
      >
        {Boolean(needs ?? note ?? children) && (
          <View style={[arrange.wrap, styles.tags]}>
            {children}
            {needs !== undefined && <Tag label={needs} tone="warning" icon="alert-outline" />}
            {note !== undefined && <Tag label={note} icon="content-copy" />}
          </View>
        )}
      </TickBox>
      {onEdit && (
        <IconButton
          icon="pencil-outline"
          label={`Edit ${title}`}
          onPress={onEdit}
          disabled={disabled}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  tags: { paddingVertical: space.xs },
});
