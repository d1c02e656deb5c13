import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { arrange } from '../../styles/arrange';
import { space } from '../../styles/metrics';
import { TickBox } from '../forms/TickBox';
import { IconButton } from '../controls/IconButton';
import { Tag } from '../display/Tag';

interface Props {
  title: string;
  titleVariant?: ComponentProps<typeof TickBox>['labelVariant'];
  detail?: string;
  ticked: boolean;
  onTick: (ticked: boolean) => void;
  onEdit?: () => void;
  /** A validation message. While it is set, pressing the row calls `onEdit`, not `onTick`. */
  needs?: string;
  /** A duplicate label, such as "Already saved". */
  note?: string;
  disabled?: boolean;
  /** Additional tags. */
  children?: ReactNode;
}

/** One selectable record in an import preview. */
export function TickRow({
  title,
  titleVariant,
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
        labelVariant={titleVariant}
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
