import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceViews } from '../../../../hooks';
import type { MailContent } from '../../../../modules/mail/types';
import { useActivePersona } from '../../../../modules/personas/hooks';
import { getTheme, useTheme } from '../../../../theme';
import { buildDocument } from '../../buildDocument';
import { LinkSheet } from './LinkSheet';

const OWN_COLOURS = /(color|background)\s*[:=]/i;
const IMAGE_CSS = `
  img { max-width: 100% !important; height: auto !important; }
  [data-missing-image]:not(:empty) { display: inline-block; padding: 2px 6px; border: 1px dashed; border-radius: 6px; font: 12px system-ui, sans-serif; }`;

export function MailBodyView({
  content,
}: {
  content: MailContent;
}): ReactElement {
  const { t } = useTranslation('mail');
  const { MailReaderView } = useDeviceViews();
  const { scheme } = useTheme();
  const { colour } = useActivePersona();
  const [link, setLink] = useState({ url: '', isVisible: false });
  const html = useMemo(() => {
    // Mail that sets any colour of its own assumes a white page.
    const theme = getTheme(
      OWN_COLOURS.test(content.html) ? 'light' : scheme,
      colour,
    );
    return buildDocument(theme, { body: content.html, css: IMAGE_CSS });
  }, [colour, content.html, scheme]);

  function showLink(placeholderUrl: string): void {
    const url = content.links.get(placeholderUrl);
    if (url) {
      setLink({ url, isVisible: true });
    }
  }

  return (
    <>
      <MailReaderView
        accessibilityLabel={t('reader.body')}
        html={html}
        onLinkPress={showLink}
      />
      <LinkSheet
        url={link.url}
        visible={link.isVisible}
        onClose={() => setLink({ ...link, isVisible: false })}
      />
    </>
  );
}
