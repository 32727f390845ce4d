import Link from 'lucide-react-native/icons/link';
import Users from 'lucide-react-native/icons/users';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DAY_MS } from '../../../common/clock';
import { AppError } from '../../../common/errors';
import {
  fitsOneText,
  MAX_MMS_RECIPIENTS,
  planText,
  TEXT_LINK_LIFETIME_MS,
} from '../../../common/texting';
import { ConfirmationSheet } from '../../components';
import { useServerInfo } from '../../modules/account/hooks';
import type { MediaFile } from '../../modules/media/types';
import type { Conversation } from '../../modules/messages/types';
import { useActivePersona } from '../../modules/personas/hooks';
import { showErrorToast } from '../../services/toast';
import { getErrorMessage } from '../../utils';

interface Draft {
  text: string;
  files: MediaFile[];
}

interface Fallback {
  usesLink: boolean;
  isSeparate: boolean;
  send(): void;
}

interface FallbackConfirmation {
  /** Calls `send` at once, after the user confirms a fallback, or never if the text is too long. */
  confirmSend(draft: Draft, send: () => void): void;
  confirmation: ReactElement | null;
}

export function useFallbackConfirmation(
  conversation: Conversation,
): FallbackConfirmation {
  const { t } = useTranslation('texts');
  const { number } = useActivePersona();
  const serverInfo = useServerInfo().data;
  const [fallback, setFallback] = useState<Fallback | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const hasAcceptedSeparateTexts = useRef(false);
  const hasMms = Boolean(
    number?.capabilities.mms && serverInfo?.features.outsideMms,
  );

  function confirmSend({ text, files }: Draft, send: () => void): void {
    if (conversation.transport === 'encrypted') {
      send();
      return;
    }
    const plans = (files.length > 0 ? files : [null]).map(file =>
      planText(hasMms, conversation.members.length, file),
    );
    if (
      conversation.transport === 'plain' &&
      plans.some(plan => plan.protocol === 'sms') &&
      !fitsOneText(text.trim())
    ) {
      showErrorToast(getErrorMessage(new AppError('TEXT_TOO_LONG')));
      return;
    }
    const usesLink = plans.some(plan => plan.usesLink);
    const isSeparate =
      plans.some(plan => plan.isSeparate) && !hasAcceptedSeparateTexts.current;
    if (usesLink || isSeparate) {
      setFallback({ usesLink, isSeparate, send });
      setIsVisible(true);
    } else {
      send();
    }
  }

  function describeFallback({ usesLink, isSeparate }: Fallback): string {
    const cause = hasMms ? 'overLimit' : 'noMms';
    return [
      conversation.transport === null && t('routeUnknown'),
      usesLink &&
        `${t(`link.${cause}`)} ${t('link.effect', { dayCount: TEXT_LINK_LIFETIME_MS / DAY_MS })}`,
      isSeparate &&
        `${t(`separate.${cause}`, { limit: MAX_MMS_RECIPIENTS })} ${t('separate.effect')}`,
    ]
      .filter(Boolean)
      .join('\n\n');
  }

  const subject = fallback?.usesLink ? 'link' : 'separate';
  return {
    confirmSend,
    confirmation: fallback && (
      <ConfirmationSheet
        visible={isVisible}
        icon={fallback.usesLink ? Link : Users}
        title={t(`${subject}.title`)}
        message={describeFallback(fallback)}
        confirmLabel={t(`${subject}.confirm`)}
        onClose={() => setIsVisible(false)}
        onConfirm={() => {
          hasAcceptedSeparateTexts.current ||= fallback.isSeparate;
          fallback.send();
        }}
      />
    ),
  };
}
