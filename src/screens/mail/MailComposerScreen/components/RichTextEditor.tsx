import { useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeviceViews } from '../../../../hooks';
import type { MailEditorViewHandle } from '../../../../services/device/mailViews';
import { sanitiseEditorHtml } from '../../../../services/html/editorHtml';
import { createStyles, useTheme } from '../../../../theme';
import { buildEditorDocument, editorEventSchema } from '../editorDocument';
import type { EditorCommand, Format } from '../editorDocument';
import { AddLinkSheet } from './AddLinkSheet';
import { FormatToolbar } from './FormatToolbar';

interface RichTextEditorProps {
  /** Read only when the web view mounts. */
  html: string;
  onChange(html: string): void;
  onFocusChange(isFocused: boolean): void;
  onAttach(): void;
  /** Shown between the text and the toolbar. */
  children: ReactNode;
}

export function RichTextEditor({
  html,
  onChange,
  onFocusChange,
  onAttach,
  children,
}: RichTextEditorProps): ReactElement {
  const { t } = useTranslation('mail');
  const styles = useStyles();
  const theme = useTheme();
  const { MailEditorView } = useDeviceViews();
  const viewRef = useRef<MailEditorViewHandle>(null);
  const [activeFormats, setActiveFormats] = useState<Format[]>([]);
  const [isAddingLink, setIsAddingLink] = useState(false);
  const buildCurrentDocument = (): string =>
    buildEditorDocument(theme, {
      html: sanitiseEditorHtml(html),
      label: t('composer.body'),
      placeholder: t('composer.placeholder'),
    });
  // Kept in state, because loading a document resets the caret and the undo history.
  const [view, setView] = useState(() => ({
    key: 0,
    html: buildCurrentDocument(),
  }));

  function runCommand(command: EditorCommand): void {
    viewRef.current?.postMessage(JSON.stringify(command));
  }

  function handleMessage(data: string): void {
    const event = editorEventSchema.parse(JSON.parse(data));
    switch (event.type) {
      case 'change':
        return onChange(event.html);
      case 'paste':
        return runCommand({
          name: 'insertHTML',
          value: sanitiseEditorHtml(event.html),
        });
      case 'formats':
        return setActiveFormats(event.formats);
      case 'focus':
        return onFocusChange(event.isFocused);
    }
  }

  return (
    <>
      <View style={styles.editor}>
        <MailEditorView
          key={view.key}
          ref={viewRef}
          accessibilityLabel={t('composer.body')}
          html={view.html}
          onTerminate={() =>
            setView({ key: view.key + 1, html: buildCurrentDocument() })
          }
          onMessage={handleMessage}
        />
      </View>
      <View style={styles.attachments}>{children}</View>
      <FormatToolbar
        activeFormats={activeFormats}
        onToggleFormat={name => runCommand({ name })}
        onAddLink={() => setIsAddingLink(true)}
        onAttach={onAttach}
      />
      <AddLinkSheet
        visible={isAddingLink}
        onAdd={value => runCommand({ name: 'createLink', value })}
        onClose={() => setIsAddingLink(false)}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  editor: { flex: 1, minHeight: 72 },
  attachments: { paddingHorizontal: spacing.md },
}));
