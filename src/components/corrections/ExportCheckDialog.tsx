import type { ReactElement } from 'react';
import { blocksExport, checkDocument, countFindings } from '../../domain/exportCheck/checkDocument';
import type { ExportCheck } from '../../hooks/lines/exportCheck';
import { countOf } from '../../utils/text';
import { Button } from '../controls/Button';
import { Muted } from '../display/Muted';
import { Notice } from '../display/Notice';
import { Dialog } from '../overlays/Dialog';
import { AcceptAllButton } from './AcceptAllButton';
import { CorrectionCard } from './CorrectionCard';
import { WarningCard } from './WarningCard';

interface Props {
  check: ExportCheck;
  /** Names the button that sends the text. Unlike an export, a copy needs no connection. */
  verb?: 'Export' | 'Copy';
  onExport: () => void;
  onCancel: () => void;
}

export function ExportCheckDialog({
  check,
  verb = 'Export',
  onExport,
  onCancel,
}: Props): ReactElement {
  const { document, editing, setDismissedWarnings } = check;
  const result = checkDocument(document, editing);
  const findingCount = countFindings(result);
  const isBlocked = blocksExport(result);

  const exportDocument = (): void => {
    if (findingCount > 0 && !editing.readOnly) setDismissedWarnings(result.dismissedWarnings);
    onExport();
  };

  return (
    <Dialog
      title="Before you send"
      onDismiss={onCancel}
      actions={
        <>
          <Button onPress={onCancel}>Cancel</Button>
          <Button
            mode={findingCount > 0 ? 'outlined' : 'contained'}
            disabled={isBlocked || (editing.readOnly && verb === 'Export')}
            onPress={exportDocument}
          >
            {findingCount > 0 ? `${verb} anyway` : verb}
          </Button>
        </>
      }
    >
      {findingCount > 0 ? (
        <Muted>
          {countOf(findingCount, 'thing')} to check.{' '}
          {isBlocked
            ? 'Fill in each empty place, or leave it out.'
            : `If you ${verb.toLowerCase()} anyway, you are not asked again.`}
        </Muted>
      ) : (
        <Notice tone="success" announce>
          Nothing is left to check.
        </Notice>
      )}
      <AcceptAllButton corrections={result.corrections} editing={editing} mode="contained-tonal" />
      {result.corrections.map((correction) => (
        <CorrectionCard key={correction.key} correction={correction} editing={editing} />
      ))}
      {result.warnings.map((warning) => (
        <WarningCard key={warning.key} warning={warning} editing={editing} />
      ))}
    </Dialog>
  );
}
