import { router, type Href } from 'expo-router';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Button } from '../controls/Button';
import { DocumentPreview } from '../documents/DocumentPreview';
import { ExportBar } from '../documents/ExportBar';
import { Panes } from '../layout/Panes';
import { Screen } from '../layout/Screen';

interface Props {
  /** What the user calls the document, such as "CV". */
  noun: string;
  subtitle: string;
  editorPath: Href;
  exportOptions: ComponentProps<typeof ExportBar>;
  /** The list of cards. */
  children: ReactNode;
}

/** The screen on which the suggestions for a CV or a letter are decided. */
export function ReviewLayout({
  noun,
  subtitle,
  editorPath,
  exportOptions,
  children,
}: Props): ReactElement {
  return (
    <Screen
      title="Suggestions"
      subtitle={subtitle}
      back={editorPath}
      actions={<Button onPress={() => router.dismissTo(editorPath)}>{`Edit ${noun}`}</Button>}
      width="full"
      scroll={false}
      footer={<ExportBar {...exportOptions} />}
    >
      <Panes
        main={{ key: 'review', label: 'Review', content: children }}
        beside={[
          {
            key: 'preview',
            label: 'Preview',
            content: <DocumentPreview snapshot={exportOptions.snapshot} />,
          },
        ]}
      />
    </Screen>
  );
}
